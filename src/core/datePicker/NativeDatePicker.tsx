import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {format, parse, parseISO} from 'date-fns';
import {useEffect, useEffectEvent} from 'react';
import {Platform} from 'react-native';
import type {DatePickerProps} from './DatePicker';

const VALUE_FORMATS = {date: 'yyyy-MM-dd', time: 'HH:mm'};
// A day without a daylight saving transition, so every `HH:mm` exists on the device.
const REFERENCE_DATE = new Date(2024, 0, 10);

function buildPickerOptions({
  mode,
  value,
  minimumDate,
  minuteInterval,
}: DatePickerProps) {
  return {
    mode,
    value: parse(value, VALUE_FORMATS[mode], REFERENCE_DATE),
    minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
    minuteInterval,
  };
}

function IosDatePicker(props: DatePickerProps) {
  const {mode, language, colorScheme, accessibilityLabel, onChange} = props;
  return (
    <DateTimePicker
      {...buildPickerOptions(props)}
      display={mode === 'date' ? 'inline' : 'spinner'}
      locale={language}
      themeVariant={colorScheme}
      accessibilityLabel={accessibilityLabel}
      onValueChange={(_event, date) =>
        onChange(format(date, VALUE_FORMATS[mode]))
      }
    />
  );
}

/** Opens the dialog once. The library's component resets the selection whenever a callback changes. */
function AndroidDatePicker(props: DatePickerProps) {
  const {mode, onChange, onClose} = props;
  const getPickerOptions = useEffectEvent(() => buildPickerOptions(props));
  const handleDismiss = useEffectEvent(onClose);
  const handleConfirm = useEffectEvent((date: Date) => {
    onChange(format(date, VALUE_FORMATS[mode]));
    onClose();
  });

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getPickerOptions(),
      is24Hour: true,
      onValueChange: (_event, date) => handleConfirm(date),
      onDismiss: () => handleDismiss(),
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

export const NativeDatePicker =
  Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;
