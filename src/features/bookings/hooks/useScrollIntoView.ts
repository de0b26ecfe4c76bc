import {useRef} from 'react';
import type {LayoutChangeEvent, ScrollView} from 'react-native';

import {SPACING_SCALE} from '@shared/constants';
import {useReducedMotion} from '@shared/theme';

/** `scrollIntoView` takes the layout event of a direct child of the ScrollView that has `scrollViewProps`. */
export function useScrollIntoView() {
  const isMotionReduced = useReducedMotion();
  const ref = useRef<ScrollView>(null);
  const viewportHeight = useRef(0);

  const onLayout = ({nativeEvent: {layout}}: LayoutChangeEvent) => {
    viewportHeight.current = layout.height;
  };

  const scrollIntoView = ({nativeEvent: {layout}}: LayoutChangeEvent) => {
    // A child can be laid out before the ScrollView is.
    if (viewportHeight.current === 0) {
      return;
    }
    const bottom = layout.y + layout.height + SPACING_SCALE.md;
    ref.current?.scrollTo({
      y: Math.max(bottom - viewportHeight.current, 0),
      animated: !isMotionReduced,
    });
  };

  return {scrollViewProps: {ref, onLayout}, scrollIntoView};
}
