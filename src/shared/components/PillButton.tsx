import {ActivityIndicator} from 'react-native';

import {
  CONTROL_SIZES,
  ELEVATIONS,
  MOTION,
  RADII,
  SPACING_SCALE,
} from '@shared/constants';
import type {Theme, Tone} from '@shared/constants';
import {createStylesHook, useTheme} from '@shared/theme';

import {FeedbackPressable} from './FeedbackPressable';
import type {FeedbackPressableProps} from './FeedbackPressable';
import {MaterialIcon} from './MaterialIcon';
import type {MaterialIconName} from './MaterialIcon';
import {ThemedText} from './ThemedText';

/** `primary` and `destructive` are solid. A tone name gives a tinted button. */
export type PillButtonVariant = 'primary' | 'destructive' | 'outline' | Tone;

interface PillButtonProps extends Omit<FeedbackPressableProps, 'children'> {
  label: string;
  variant?: PillButtonVariant;
  size?: 'regular' | 'small';
  icon?: MaterialIconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
}

function getVariantColors({colors, tones}: Theme, variant: PillButtonVariant) {
  switch (variant) {
    case 'primary':
    case 'destructive':
      return {foreground: colors.onPrimary, background: colors[variant]};
    case 'outline':
      return {foreground: colors.link, background: colors.card};
    default:
      return tones[variant];
  }
}

export function PillButton({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  disabled,
  style,
  ...pressableProps
}: PillButtonProps) {
  const styles = useStyles();
  const {foreground, background} = getVariantColors(useTheme(), variant);
  const isSmall = size === 'small';
  return (
    <FeedbackPressable
      aria-label={label}
      aria-busy={isLoading}
      hitSlop={isSmall ? CONTROL_SIZES.chipHitSlop : undefined}
      {...pressableProps}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        styles[size],
        {backgroundColor: background},
        variant === 'outline' && styles.outline,
        variant === 'primary' && !disabled && ELEVATIONS.primaryButton,
        disabled && styles.disabled,
        style,
      ]}>
      {isLoading && <ActivityIndicator color={foreground} />}
      {icon && !isLoading && (
        <MaterialIcon
          name={icon}
          size={isSmall ? 16 : 20}
          style={{color: foreground}}
        />
      )}
      <ThemedText
        variant={isSmall ? 'small' : 'title'}
        weight="semibold"
        align="center"
        style={[styles.label, {color: foreground}]}>
        {label}
      </ThemedText>
    </FeedbackPressable>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING_SCALE.xs,
    borderRadius: RADII.pill,
  },
  regular: {
    minHeight: CONTROL_SIZES.button,
    gap: SPACING_SCALE.sm,
    paddingHorizontal: SPACING_SCALE.lg,
  },
  small: {
    minHeight: CONTROL_SIZES.chip,
    gap: SPACING_SCALE.xs,
    paddingHorizontal: SPACING_SCALE.md,
  },
  outline: {borderWidth: 1, borderColor: colors.border},
  disabled: {opacity: MOTION.disabledOpacity},
  label: {flexShrink: 1},
}));
