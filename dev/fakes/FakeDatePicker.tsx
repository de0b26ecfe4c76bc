import {Platform, TextInput} from 'react-native';
import type {DatePickerProps} from '@core/datePicker/DatePicker';

/** A test chooses a value with `fireEvent.changeText`. */
export function FakeDatePicker({
  value,
  accessibilityLabel,
  onChange,
  onClose,
}: DatePickerProps) {
  const handleChangeText = (text: string) => {
    onChange(text);
    if (Platform.OS === 'android') {
      onClose();
    }
  };

  return (
    <TextInput
      value={value}
      accessibilityLabel={accessibilityLabel}
      onChangeText={handleChangeText}
    />
  );
}
