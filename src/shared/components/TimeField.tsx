import {DateTimeField} from './DateTimeField';
import type {DateTimeFieldProps} from './DateTimeField';

const DEFAULT_PICKER_TIME = '09:00';

interface TimeFieldProps extends Omit<
  DateTimeFieldProps,
  'mode' | 'text' | 'pickerValue' | 'minimumDate'
> {
  /** Business-local `HH:mm`. */
  value: string | null;
}

export function TimeField({value, ...fieldProps}: TimeFieldProps) {
  return (
    <DateTimeField
      minuteInterval={5}
      {...fieldProps}
      mode="time"
      text={value}
      pickerValue={value ?? DEFAULT_PICKER_TIME}
    />
  );
}
