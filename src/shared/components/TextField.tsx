import {useState} from 'react';
import type {ReactNode, Ref} from 'react';
import {TextInput} from 'react-native';
import type {TextInputProps} from 'react-native';

import {
  CONTROL_SIZES,
  INPUT_TEXT_STYLE,
  SPACING_SCALE,
} from '@shared/constants';
import {createStylesHook, useTheme} from '@shared/theme';

import {FieldFrame} from './FieldFrame';
import type {FieldProps} from './FieldFrame';
import {InputBox} from './InputBox';

interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  /** Rendered inside the box after the text, such as an IconButton. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  style,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const {colors, scheme} = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  const handleFocus: TextInputProps['onFocus'] = event => {
    setIsFocused(true);
    onFocus?.(event);
  };

  const handleBlur: TextInputProps['onBlur'] = event => {
    setIsFocused(false);
    onBlur?.(event);
  };

  return (
    <FieldFrame label={label} error={error} hint={hint} style={style}>
      <InputBox hasError={Boolean(error)} isFocused={isFocused}>
        <TextInput
          aria-label={label}
          keyboardAppearance={scheme}
          placeholderTextColor={colors.textSecondary}
          {...inputProps}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          onFocus={handleFocus}
          onBlur={handleBlur}
        />
        {trailing}
      </InputBox>
    </FieldFrame>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  input: {
    ...INPUT_TEXT_STYLE,
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_SIZES.touchTarget,
    paddingHorizontal: SPACING_SCALE.md,
    paddingVertical: 0,
    color: colors.text,
  },
  multiline: {
    minHeight: 92,
    maxHeight: 180,
    paddingTop: SPACING_SCALE.md,
    paddingBottom: SPACING_SCALE.md,
    textAlignVertical: 'top',
  },
}));
