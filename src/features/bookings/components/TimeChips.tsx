import {useEffect, useRef, useState} from 'react';
import type {ScrollView} from 'react-native';

import {Chip, ChipRow} from '@shared/components';
import {useReducedMotion} from '@shared/theme';

/** Keeps the chip before the selected one in view. */
const SELECTED_CHIP_INSET = 86;

interface TimeChipsProps {
  times: string[];
  selectedTime: string | null;
  onSelect: (time: string) => void;
}

/** Scrolls to `selectedTime`, or to the next time after it. */
export function TimeChips({times, selectedTime, onSelect}: TimeChipsProps) {
  const isMotionReduced = useReducedMotion();
  const rowRef = useRef<ScrollView>(null);
  const [chipOffsets, setChipOffsets] = useState<Record<string, number>>({});
  const anchorTime = times.find(time => time >= (selectedTime ?? ''));
  const anchorOffset = anchorTime ? chipOffsets[anchorTime] : undefined;

  useEffect(() => {
    if (anchorOffset !== undefined) {
      rowRef.current?.scrollTo({
        x: Math.max(anchorOffset - SELECTED_CHIP_INSET, 0),
        animated: !isMotionReduced,
      });
    }
  }, [anchorOffset, isMotionReduced]);

  return (
    <ChipRow ref={rowRef}>
      {times.map(time => (
        <Chip
          key={time}
          label={time}
          isSelected={time === selectedTime}
          onLayout={({nativeEvent: {layout}}) =>
            setChipOffsets(offsets => ({...offsets, [time]: layout.x}))
          }
          onPress={() => onSelect(time)}
        />
      ))}
    </ChipRow>
  );
}
