import {useEffect, useRef, useState} from 'react';
import type {LayoutChangeEvent, ScrollView} from 'react-native';

import {useReducedMotion} from '@shared/theme';

/** Keeps the chip before the anchor in view. */
const ANCHOR_CHIP_INSET = 86;

/** Scrolls a ChipRow to the chip whose offset is recorded under `anchorKey`. */
export function useChipScroll(anchorKey: string | undefined) {
  const isMotionReduced = useReducedMotion();
  const rowRef = useRef<ScrollView>(null);
  const [chipOffsets, setChipOffsets] = useState<Record<string, number>>({});
  const anchorOffset = anchorKey ? chipOffsets[anchorKey] : undefined;

  useEffect(() => {
    if (anchorOffset !== undefined) {
      rowRef.current?.scrollTo({
        x: Math.max(anchorOffset - ANCHOR_CHIP_INSET, 0),
        animated: !isMotionReduced,
      });
    }
  }, [anchorOffset, isMotionReduced]);

  const recordChipOffset = (
    key: string,
    {nativeEvent: {layout}}: LayoutChangeEvent,
  ) => setChipOffsets(offsets => ({...offsets, [key]: layout.x}));

  return {rowRef, recordChipOffset};
}
