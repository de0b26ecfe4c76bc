import {Pressable, StyleSheet} from 'react-native';
import type {PressableProps, StyleProp, ViewStyle} from 'react-native';

import {MOTION} from '@shared/constants';
import {useReducedMotion} from '@shared/theme';

export interface FeedbackPressableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A button that dims while pressed, and also scales unless motion is reduced. */
export function FeedbackPressable({
  role = 'button',
  style,
  ...pressableProps
}: FeedbackPressableProps) {
  const isMotionReduced = useReducedMotion();
  return (
    <Pressable
      {...pressableProps}
      role={role}
      style={({pressed}) => [
        style,
        pressed && styles.dimmed,
        pressed && !isMotionReduced && styles.scaled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: {opacity: MOTION.pressedOpacity},
  scaled: {transform: [{scale: MOTION.pressedScale}]},
});
