import {CONTROL_SIZES, MOTION, RADII, SPACING_SCALE} from '@shared/constants';
import {createStylesHook} from '@shared/theme';

import {FeedbackPressable} from './FeedbackPressable';
import type {FeedbackPressableProps} from './FeedbackPressable';
import {MaterialIcon} from './MaterialIcon';
import type {MaterialIconName} from './MaterialIcon';
import {ThemedText} from './ThemedText';

const HIT_SLOP = {
  top: CONTROL_SIZES.chipHitSlop,
  bottom: CONTROL_SIZES.chipHitSlop,
};

interface ChipProps extends Omit<FeedbackPressableProps, 'children'> {
  label: string;
  /** Omit for a chip that is an action and not a choice. */
  isSelected?: boolean;
  icon?: MaterialIconName;
  trailingIcon?: MaterialIconName;
}

export function Chip({
  label,
  isSelected,
  icon,
  trailingIcon,
  style,
  ...pressableProps
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <FeedbackPressable
      aria-label={label}
      aria-selected={isSelected}
      hitSlop={HIT_SLOP}
      {...pressableProps}
      style={[
        styles.chip,
        isSelected && styles.selected,
        pressableProps.disabled && styles.disabled,
        style,
      ]}>
      {icon && <MaterialIcon name={icon} size={16} color={color} />}
      <ThemedText
        variant="label"
        color={color}
        numberOfLines={1}
        style={styles.label}>
        {label}
      </ThemedText>
      {trailingIcon && (
        <MaterialIcon name={trailingIcon} size={16} color={color} />
      )}
    </FeedbackPressable>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  chip: {
    minWidth: CONTROL_SIZES.touchTarget,
    minHeight: CONTROL_SIZES.chip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING_SCALE.xs,
    paddingHorizontal: SPACING_SCALE.md,
    borderWidth: 1,
    borderRadius: RADII.pill,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: {borderColor: colors.primary, backgroundColor: colors.primary},
  disabled: {opacity: MOTION.disabledOpacity},
  label: {flexShrink: 1},
}));
