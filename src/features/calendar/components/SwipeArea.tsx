import {useState} from 'react';
import type {ReactNode} from 'react';
import {Animated, Easing, StyleSheet, View} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';

import {MOTION} from '@shared/constants';
import {useReducedMotion} from '@shared/theme';

import type {PeriodOffset} from '../services/periods';

const ACTIVATION_DISTANCE = 16;
const COMMIT_DISTANCE = 64;
/** A release counts the distance that its velocity would cover in this time. */
const VELOCITY_PROJECTION_SECONDS = 0.1;
const ENTER_DISTANCE = 120;
const FADE_DISTANCE = 360;

interface SwipeAreaProps {
  /** Identifies the gesture in tests. */
  testID: string;
  style?: StyleProp<ViewStyle>;
  onSwipe: (offset: PeriodOffset) => void;
  children: ReactNode;
}

/** Follows a horizontal drag. A swipe to the left requests the next period, which slides in from the right. */
export function SwipeArea({testID, style, onSwipe, children}: SwipeAreaProps) {
  const isMotionReduced = useReducedMotion();
  const [translateX] = useState(() => new Animated.Value(0));
  const opacity = translateX.interpolate({
    inputRange: [-FADE_DISTANCE, 0, FADE_DISTANCE],
    outputRange: [0, 1, 0],
  });

  const gesture = usePanGesture({
    testID,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({translationX}) => translateX.setValue(translationX),
    onDeactivate: ({translationX, velocityX, canceled}) => {
      const distance = translationX + velocityX * VELOCITY_PROJECTION_SECONDS;
      if (!canceled && Math.abs(distance) >= COMMIT_DISTANCE) {
        const offset = distance < 0 ? 1 : -1;
        onSwipe(offset);
        translateX.setValue(offset * ENTER_DISTANCE);
      }
      Animated.timing(translateX, {
        toValue: 0,
        duration: isMotionReduced ? 0 : MOTION.transitionDurationMs,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: true,
      }).start();
    },
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={[styles.area, style]}>
        <Animated.View
          style={[styles.content, {opacity, transform: [{translateX}]}]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: {overflow: 'hidden'},
  content: {flexGrow: 1, flexShrink: 1},
});
