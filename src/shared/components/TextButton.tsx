import {StyleSheet} from 'react-native';

import {CONTROL_SIZES, MOTION} from '@shared/constants';
import type {ColorName, TextVariant, Tone} from '@shared/constants';

import {FeedbackPressable} from './FeedbackPressable';
import type {FeedbackPressableProps} from './FeedbackPressable';
import {ThemedText} from './ThemedText';

interface TextButtonProps extends Omit<FeedbackPressableProps, 'children'> {
  label: string;
  textVariant?: TextVariant;
  color?: ColorName;
  tone?: Tone;
}

export function TextButton({
  label,
  textVariant = 'body',
  color = 'link',
  tone,
  style,
  ...pressableProps
}: TextButtonProps) {
  return (
    <FeedbackPressable
      {...pressableProps}
      style={[
        styles.button,
        pressableProps.disabled && styles.disabled,
        style,
      ]}>
      <ThemedText
        variant={textVariant}
        weight="semibold"
        color={color}
        tone={tone}>
        {label}
      </ThemedText>
    </FeedbackPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: CONTROL_SIZES.touchTarget,
    minHeight: CONTROL_SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: {opacity: MOTION.disabledOpacity},
});
