import type {ReactNode, Ref} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {CONTROL_SIZES, SPACING_SCALE} from '@shared/constants';

interface ChipRowProps {
  /** Horizontal padding of the parent. The row cancels it so that chips scroll to the parent's edge. */
  parentPadding?: number;
  children: ReactNode;
  ref?: Ref<ScrollView>;
}

export function ChipRow({
  parentPadding = SPACING_SCALE.lg,
  children,
  ref,
}: ChipRowProps) {
  return (
    <ScrollView
      ref={ref}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.row, {marginHorizontal: -parentPadding}]}
      contentContainerStyle={[
        styles.content,
        {paddingHorizontal: parentPadding},
      ]}>
      {children}
    </ScrollView>
  );
}

// A hitSlop ends at the parent's bounds, so the row is taller than its chips.
const styles = StyleSheet.create({
  row: {flexGrow: 0, flexShrink: 0, marginVertical: -CONTROL_SIZES.chipHitSlop},
  content: {gap: 6, paddingVertical: CONTROL_SIZES.chipHitSlop},
});
