import {useFormatters} from '@shared/hooks';

import {DateTimeField} from './DateTimeField';
import type {DateTimeFieldProps} from './DateTimeField';

interface DateFieldProps extends Omit<
  DateTimeFieldProps,
  'mode' | 'text' | 'pickerValue' | 'minuteInterval'
> {
  /** Business-local `yyyy-MM-dd`. */
  value: string;
}

export function DateField({value, ...fieldProps}: DateFieldProps) {
  const {formatDate} = useFormatters();
  return (
    <DateTimeField
      {...fieldProps}
      mode="date"
      text={formatDate(value)}
      pickerValue={value}
    />
  );
}
