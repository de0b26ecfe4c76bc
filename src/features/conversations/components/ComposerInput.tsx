import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  StyleSheet,
  Text,
  TextInput,
  View,
  type TextInputProps,
} from 'react-native';
import {
  CONTROL_SIZES,
  INPUT_TEXT_STYLE,
  SPACING_SCALE,
  TYPOGRAPHY,
} from '@shared/constants';
import {createStylesHook, useTheme} from '@shared/theme';

const MAX_VISIBLE_LINE_COUNT = 5;

interface ComposerInputProps extends Omit<TextInputProps, 'style'> {
  value: string;
  /** Buttons inside the field, after the text. */
  children?: ReactNode;
}

export function ComposerInput({children, ...inputProps}: ComposerInputProps) {
  const styles = useStyles();
  const {t} = useTranslation('conversations');
  const {colors, scheme} = useTheme();

  return (
    <View style={styles.field}>
      <View style={styles.textArea}>
        {/* An invisible copy sets the height, also when a draft or saved reply replaces the text. */}
        <Text aria-hidden style={[styles.text, styles.invisible]}>
          {`${inputProps.value}\u200B`}
        </Text>
        <TextInput
          multiline
          aria-label={t('composer.message')}
          placeholder={t('composer.message')}
          placeholderTextColor={colors.textSecondary}
          keyboardAppearance={scheme}
          {...inputProps}
          style={[styles.text, StyleSheet.absoluteFill]}
        />
      </View>
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  field: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderRadius: CONTROL_SIZES.touchTarget / 2,
    backgroundColor: colors.inputFill,
    overflow: 'hidden',
  },
  textArea: {
    flex: 1,
    maxHeight:
      MAX_VISIBLE_LINE_COUNT * TYPOGRAPHY.body.lineHeight +
      2 * SPACING_SCALE.md,
    overflow: 'hidden',
  },
  text: {
    ...INPUT_TEXT_STYLE,
    lineHeight: TYPOGRAPHY.body.lineHeight,
    paddingTop: SPACING_SCALE.md,
    paddingBottom: SPACING_SCALE.md,
    paddingLeft: SPACING_SCALE.lg,
    paddingRight: 0,
    color: colors.text,
    textAlignVertical: 'top',
  },
  invisible: {opacity: 0},
}));
