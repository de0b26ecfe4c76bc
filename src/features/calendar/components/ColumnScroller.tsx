import {useEffect} from 'react';
import type {ReactNode} from 'react';
import {Animated} from 'react-native';

interface ColumnScrollerProps {
  columnWidth: number;
  /** Receives the scroll offset, and 0 on unmount. */
  scrollX: Animated.Value;
  children: ReactNode;
}

/** Scrolls columns that do not fit the screen. */
export function ColumnScroller({
  columnWidth,
  scrollX,
  children,
}: ColumnScrollerProps) {
  useEffect(() => () => scrollX.setValue(0), [scrollX]);
  return (
    <Animated.ScrollView
      horizontal
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      snapToInterval={columnWidth}
      scrollEventThrottle={16}
      onScroll={Animated.event([{nativeEvent: {contentOffset: {x: scrollX}}}], {
        useNativeDriver: true,
      })}>
      {children}
    </Animated.ScrollView>
  );
}
