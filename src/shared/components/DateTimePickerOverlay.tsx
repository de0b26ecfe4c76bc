import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';

import type {DatePickerProps} from '@core/datePicker/DatePicker';
import {useDependencies} from '@core/dependencies';
import {useTheme} from '@shared/theme';

import {BottomSheet} from './BottomSheet';
import {PillButton} from './PillButton';

interface DateTimePickerOverlayProps extends Pick<
  DatePickerProps,
  'mode' | 'value' | 'minimumDate' | 'minuteInterval' | 'onChange' | 'onClose'
> {
  label: string;
}

/** Mount while the user is choosing. `onChange` is called once, on confirmation. */
export function DateTimePickerOverlay({
  label,
  value,
  onChange,
  onClose,
  ...options
}: DateTimePickerOverlayProps) {
  const {DatePicker} = useDependencies();
  const {scheme} = useTheme();
  const {t, i18n} = useTranslation('components');
  const [draftValue, setDraftValue] = useState(value);
  const pickerProps = {
    ...options,
    language: i18n.language,
    colorScheme: scheme,
    accessibilityLabel: t(`picker.${options.mode}`),
    onClose,
  };

  const handleDone = () => {
    onChange(draftValue);
    onClose();
  };

  // Android's picker is a dialog with its own buttons.
  if (Platform.OS === 'android') {
    return <DatePicker {...pickerProps} value={value} onChange={onChange} />;
  }
  return (
    <BottomSheet
      isVisible
      title={label}
      footer={<PillButton label={t('done')} onPress={handleDone} />}
      onClose={onClose}>
      <View style={styles.picker}>
        <DatePicker
          {...pickerProps}
          value={draftValue}
          onChange={setDraftValue}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  picker: {alignItems: 'center'},
});
