import {useEffect, useEffectEvent, useRef} from 'react';
import type {ReactNode} from 'react';
import {Animated} from 'react-native';
import type {ScrollView} from 'react-native';

import type {ScrollRequest} from '../hooks/useCalendarSelection';
import type {Column} from '../services/columnLayout';

interface ColumnScrollerProps {
  columns: Column[];
  columnWidth: number;
  scrollRequest: ScrollRequest;
  /** Receives the scroll offset, and 0 on unmount. */
  scrollX: Animated.Value;
  children: ReactNode;
}

/** Scrolls columns that do not fit the screen. */
export function ColumnScroller({
  columns,
  columnWidth,
  scrollRequest,
  scrollX,
  children,
}: ColumnScrollerProps) {
  const ref = useRef<ScrollView>(null);

  const revealColumn = useEffectEvent(({professionalId}: ScrollRequest) => {
    const index = columns.findIndex(
      column => column.professional.id === professionalId,
    );
    if (index !== -1) {
      ref.current?.scrollTo({
        x: Math.max(index - 1, 0) * columnWidth,
        animated: false,
      });
    }
  });

  useEffect(() => revealColumn(scrollRequest), [scrollRequest]);
  useEffect(() => () => scrollX.setValue(0), [scrollX]);

  return (
    <Animated.ScrollView
      ref={ref}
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
