import {CONTROL_SIZES, ELEVATIONS, MOTION, RADII} from '@shared/constants';
import type {ColorName} from '@shared/constants';
import {createStylesHook} from '@shared/theme';

import {FeedbackPressable} from './FeedbackPressable';
import type {FeedbackPressableProps} from './FeedbackPressable';
import {MaterialIcon} from './MaterialIcon';
import type {MaterialIconName} from './MaterialIcon';

const ICON_COLORS = {
  plain: 'text',
  tinted: 'link',
  filled: 'onPrimary',
} as const;

interface IconButtonProps extends Omit<FeedbackPressableProps, 'children'> {
  icon: MaterialIconName;
  /** Read by screen readers. */
  label: string;
  variant?: keyof typeof ICON_COLORS;
  color?: ColorName;
  iconSize?: number;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color = ICON_COLORS[variant],
  iconSize = 24,
  style,
  ...pressableProps
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <FeedbackPressable
      {...pressableProps}
      aria-label={label}
      style={[
        styles.button,
        variant !== 'plain' && styles[variant],
        pressableProps.disabled && styles.disabled,
        style,
      ]}>
      <MaterialIcon name={icon} size={iconSize} color={color} />
    </FeedbackPressable>
  );
}

const useStyles = createStylesHook(({colors, tones}) => ({
  button: {
    width: CONTROL_SIZES.touchTarget,
    height: CONTROL_SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tinted: {borderRadius: RADII.input, backgroundColor: tones.info.background},
  filled: {
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
    ...ELEVATIONS.primaryButton,
  },
  disabled: {opacity: MOTION.disabledOpacity},
}));
