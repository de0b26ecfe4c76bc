/**
 * Mount the picker only while the user is choosing. iOS draws it inline;
 * Android opens the system dialog and calls `onClose` when that closes.
 */
export interface DatePickerProps {
  mode: 'date' | 'time';
  /** `yyyy-MM-dd` in date mode and `HH:mm` in time mode, with no timezone. */
  value: string;
  /** `yyyy-MM-dd`. */
  minimumDate?: string;
  minuteInterval?: 1 | 5 | 10 | 15 | 30;
  language?: string;
  colorScheme?: 'light' | 'dark';
  accessibilityLabel: string;
  onChange(value: string): void;
  onClose(): void;
}
