import {TextInput} from 'react-native';
import type {DatePickerProps} from '@core/datePicker/DatePicker';

/** A test chooses a value with `fireEvent.changeText`. */
export function FakeDatePicker({
  value,
  accessibilityLabel,
  onChange,
}: DatePickerProps) {
  return (
    <TextInput
      value={value}
      accessibilityLabel={accessibilityLabel}
      onChangeText={onChange}
    />
  );
}
