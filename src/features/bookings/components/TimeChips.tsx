import {Chip, ChipRow, useChipScroll} from '@shared/components';

interface TimeChipsProps {
  times: string[];
  selectedTime: string | null;
  onSelect: (time: string) => void;
}

/** Scrolls to `selectedTime`, or to the next time after it. */
export function TimeChips({times, selectedTime, onSelect}: TimeChipsProps) {
  const anchorTime = times.find(time => time >= (selectedTime ?? ''));
  const {rowRef, recordChipOffset} = useChipScroll(anchorTime);

  return (
    <ChipRow ref={rowRef}>
      {times.map(time => (
        <Chip
          key={time}
          label={time}
          isSelected={time === selectedTime}
          onLayout={event => recordChipOffset(time, event)}
          onPress={() => onSelect(time)}
        />
      ))}
    </ChipRow>
  );
}
