import type {DatePickerProps} from '@core/datePicker/DatePicker';

const INPUT_STYLE = {
  height: 46,
  padding: '0 12px',
  border: '1px solid #8884',
  borderRadius: 12,
  background: 'transparent',
  font: '16px Inter-Regular',
};

export function HtmlDatePicker({
  mode,
  value,
  minimumDate,
  colorScheme,
  accessibilityLabel,
  onChange,
}: DatePickerProps) {
  return (
    <input
      type={mode}
      defaultValue={value}
      min={minimumDate}
      aria-label={accessibilityLabel}
      style={{...INPUT_STYLE, colorScheme}}
      // The value is empty while the input is incomplete.
      onChange={({target}) => target.value && onChange(target.value)}
    />
  );
}
