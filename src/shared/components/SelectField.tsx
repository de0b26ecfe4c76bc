import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';
import PickerSelect from 'react-native-picker-select';

import {CONTROL_SIZES} from '@shared/constants';
import {createStylesHook, useTheme} from '@shared/theme';

import {FieldFrame} from './FieldFrame';
import type {FieldProps} from './FieldFrame';
import {PickerBox} from './PickerBox';
import {usePickerModal} from './usePickerModal';

const PLACEHOLDER_VALUE = '';

interface SelectFieldProps<Value extends string> extends FieldProps {
  options: readonly {value: Value; label: string}[];
  value: Value | null;
  /** Label of a first option that clears the value. */
  placeholder?: string;
  disabled?: boolean;
  onChange: (value: Value | null) => void;
}

export function SelectField<Value extends string>({
  options,
  value,
  placeholder,
  disabled,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>) {
  const pickerStyles = usePickerStyles();
  const pickerModalProps = usePickerModal();
  const {scheme} = useTheme();
  const {t} = useTranslation('components');
  const selectedOption = options.find(option => option.value === value);
  const placeholderLabel = placeholder ?? t('select');
  const text = selectedOption?.label ?? placeholderLabel;
  const hasPlaceholderItem = placeholder !== undefined || !selectedOption;

  // The library also calls this when its `value` or `items` prop changes.
  const handleValueChange = (itemValue: string) => {
    const nextOption = options.find(option => option.value === itemValue);
    if (nextOption !== selectedOption) {
      onChange(nextOption?.value ?? null);
    }
  };

  return (
    <FieldFrame {...fieldProps}>
      <View>
        <View aria-hidden>
          <PickerBox
            text={text}
            isPlaceholder={!selectedOption}
            icon="chevron-down"
            hasError={Boolean(fieldProps.error)}
            disabled={disabled}
          />
        </View>
        {/* The platform's picker is a transparent touch target over the box. */}
        <View style={StyleSheet.absoluteFill}>
          <PickerSelect
            {...pickerModalProps}
            items={options.map(option => ({...option, key: option.value}))}
            value={selectedOption?.value ?? PLACEHOLDER_VALUE}
            placeholder={
              hasPlaceholderItem
                ? {label: placeholderLabel, value: PLACEHOLDER_VALUE}
                : {}
            }
            disabled={disabled}
            darkTheme={scheme === 'dark'}
            doneText={t('done')}
            fixAndroidTouchableBug
            style={pickerStyles}
            // On Android the wrapper is the labelled element, and `prompt` is the dialog's title.
            pickerProps={
              Platform.OS === 'android'
                ? {prompt: fieldProps.label}
                : {accessibilityLabel: fieldProps.label}
            }
            touchableWrapperProps={{
              accessible: true,
              accessibilityRole: 'combobox',
              accessibilityLabel: fieldProps.label,
              accessibilityValue: {text},
            }}
            onValueChange={handleValueChange}>
            <View />
          </PickerSelect>
        </View>
      </View>
    </FieldFrame>
  );
}

const usePickerStyles = createStylesHook(({colors}) => ({
  inputIOSContainer: {height: CONTROL_SIZES.input},
  inputAndroidContainer: {height: CONTROL_SIZES.input},
  inputWeb: {height: CONTROL_SIZES.input, opacity: 0},
  chevronContainer: {opacity: 0},
  done: {color: colors.link},
  doneDark: {color: colors.link},
  modalViewMiddle: {
    borderTopColor: colors.border,
    backgroundColor: colors.inputFill,
  },
  modalViewMiddleDark: {
    borderTopColor: colors.border,
    backgroundColor: colors.inputFill,
  },
  modalViewBottom: {backgroundColor: colors.card},
  modalViewBottomDark: {backgroundColor: colors.card},
}));
