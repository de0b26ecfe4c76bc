import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';
import type {TextInputProps} from 'react-native';

import {
  CONTROL_SIZES,
  INPUT_TEXT_STYLE,
  RADII,
  SPACING_SCALE,
} from '@shared/constants';
import {createStylesHook, useTheme} from '@shared/theme';

import {IconButton} from './IconButton';
import {MaterialIcon} from './MaterialIcon';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  value: string;
  /** Also the accessibility label. */
  placeholder: string;
  onChangeText: (text: string) => void;
}

export function SearchField(inputProps: SearchFieldProps) {
  const styles = useStyles();
  const {colors, scheme} = useTheme();
  const {t} = useTranslation('components');
  return (
    <View style={styles.field}>
      <MaterialIcon name="magnify" size={20} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={scheme}
        placeholderTextColor={colors.textSecondary}
        {...inputProps}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          iconSize={18}
          color="textSecondary"
          label={t('clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING_SCALE.md,
    borderRadius: RADII.input,
    backgroundColor: colors.inputFill,
  },
  input: {
    ...INPUT_TEXT_STYLE,
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_SIZES.touchTarget,
    paddingHorizontal: SPACING_SCALE.sm,
    paddingVertical: 0,
    color: colors.text,
  },
}));
