import DateTimePicker from '@react-native-community/datetimepicker';
import {format, parse, parseISO} from 'date-fns';
import {Platform} from 'react-native';
import type {DatePickerProps} from './DatePicker';

const VALUE_FORMATS = {date: 'yyyy-MM-dd', time: 'HH:mm'};
// A day without a daylight saving transition, so every `HH:mm` exists on the device.
const REFERENCE_DATE = new Date(2024, 0, 10);

export function NativeDatePicker({
  mode,
  value,
  minimumDate,
  minuteInterval,
  language,
  colorScheme,
  accessibilityLabel,
  onChange,
  onClose,
}: DatePickerProps) {
  const iosDisplay = mode === 'date' ? 'inline' : 'spinner';

  const handleValueChange = (_event: unknown, date: Date) => {
    onChange(format(date, VALUE_FORMATS[mode]));
    if (Platform.OS === 'android') {
      onClose();
    }
  };

  return (
    <DateTimePicker
      mode={mode}
      display={Platform.OS === 'ios' ? iosDisplay : 'default'}
      value={parse(value, VALUE_FORMATS[mode], REFERENCE_DATE)}
      minimumDate={minimumDate ? parseISO(minimumDate) : undefined}
      minuteInterval={minuteInterval}
      locale={language}
      themeVariant={colorScheme}
      is24Hour
      accessibilityLabel={accessibilityLabel}
      onValueChange={handleValueChange}
      onDismiss={onClose}
    />
  );
}
