import {useEffect, useMemo, useState} from 'react';
import {Animated, Easing, PanResponder} from 'react-native';

import {MOTION} from '@shared/constants';
import {useReducedMotion} from '@shared/theme';

const HIDDEN_OFFSET = 240;
const CLOSE_DRAG_DISTANCE = 80;

function animateOffset(
  offset: Animated.Value,
  toValue: number,
  duration: number,
): void {
  Animated.timing(offset, {
    toValue,
    duration,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: true,
  }).start();
}

/** Slides a sheet in and out, and calls `onClose` when it is dragged down by `dragHandlers`. */
export function useSheetMotion(isVisible: boolean, onClose: () => void) {
  const duration = useReducedMotion() ? 0 : MOTION.transitionDurationMs;
  const [offset] = useState(() => new Animated.Value(HIDDEN_OFFSET));

  useEffect(() => {
    if (isVisible) {
      animateOffset(offset, 0, duration);
      return () => animateOffset(offset, HIDDEN_OFFSET, duration);
    }
  }, [duration, isVisible, offset]);

  const {panHandlers} = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_event, {dy}) => offset.setValue(Math.max(dy, 0)),
        onPanResponderRelease: (_event, {dy}) => {
          // `onClose` may ask for confirmation and leave the sheet open.
          animateOffset(offset, 0, duration);
          if (dy > CLOSE_DRAG_DISTANCE) {
            onClose();
          }
        },
        onPanResponderTerminate: () => animateOffset(offset, 0, duration),
      }),
    [duration, offset, onClose],
  );

  return {offset, dragHandlers: panHandlers};
}
