import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import type {DatePickerProps} from '@core/datePicker/DatePicker';

import {DateTimePickerOverlay} from './DateTimePickerOverlay';
import {FeedbackPressable} from './FeedbackPressable';
import {FieldFrame} from './FieldFrame';
import type {FieldProps} from './FieldFrame';
import {PickerBox} from './PickerBox';

const MODE_ICONS = {
  date: 'calendar-blank-outline',
  time: 'clock-outline',
} as const;

export interface DateTimeFieldProps
  extends
    FieldProps,
    Pick<
      DatePickerProps,
      'mode' | 'minimumDate' | 'minuteInterval' | 'onChange'
    > {
  /** The formatted value, or null while there is none. */
  text: string | null;
  /** The value that the picker opens on. */
  pickerValue: string;
  disabled?: boolean;
}

/** The implementation shared by DateField and TimeField. */
export function DateTimeField({
  mode,
  text,
  pickerValue,
  minimumDate,
  minuteInterval,
  disabled,
  onChange,
  ...fieldProps
}: DateTimeFieldProps) {
  const {t} = useTranslation('components');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const displayedText = text ?? t('select');

  const handlePress = () => {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  };

  return (
    <FieldFrame {...fieldProps}>
      <FeedbackPressable
        aria-label={fieldProps.label}
        aria-valuetext={displayedText}
        disabled={disabled}
        onPress={handlePress}>
        <PickerBox
          text={displayedText}
          isPlaceholder={text === null}
          icon={MODE_ICONS[mode]}
          hasError={Boolean(fieldProps.error)}
          disabled={disabled}
        />
      </FeedbackPressable>
      {isPickerOpen && (
        <DateTimePickerOverlay
          mode={mode}
          label={fieldProps.label}
          value={pickerValue}
          minimumDate={minimumDate}
          minuteInterval={minuteInterval}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
