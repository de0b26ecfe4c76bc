import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';
import {IconButton, ThemedText} from '@shared/components';
import {
  CONTROL_SIZES,
  INPUT_TEXT_STYLE,
  RADII,
  SPACING_SCALE,
} from '@shared/constants';
import {createStylesHook, useTheme} from '@shared/theme';
import {MAX_QUESTION_LENGTH} from '../analyst.config';
import type {BlockReason} from '../hooks/useAnalyst';

interface QuestionFormProps {
  canAsk: boolean;
  blockReason?: BlockReason;
  onAsk: (question: string) => void;
}

export function QuestionForm({canAsk, blockReason, onAsk}: QuestionFormProps) {
  const styles = useStyles();
  const {t} = useTranslation('analyst');
  const {colors, scheme} = useTheme();
  const [text, setText] = useState('');
  const question = text.trim();
  const isTooLong = question.length > MAX_QUESTION_LENGTH;
  const canSubmit = canAsk && question !== '' && !isTooLong;

  const handleSubmit = () => {
    if (canSubmit) {
      onAsk(question);
      setText('');
    }
  };

  return (
    <View style={styles.form}>
      {blockReason && (
        <ThemedText
          role="status"
          variant="small"
          color="textSecondary"
          align="center">
          {t(`form.${blockReason}`)}
        </ThemedText>
      )}
      <View style={styles.row}>
        <TextInput
          aria-label={t('form.label')}
          placeholder={t('form.label')}
          placeholderTextColor={colors.textSecondary}
          keyboardAppearance={scheme}
          enterKeyHint="send"
          enablesReturnKeyAutomatically
          value={text}
          style={styles.input}
          onChangeText={setText}
          onSubmitEditing={handleSubmit}
        />
        <IconButton
          variant="filled"
          icon="arrow-up"
          label={t('form.submit')}
          disabled={!canSubmit}
          onPress={handleSubmit}
        />
      </View>
      {isTooLong && (
        <ThemedText role="alert" variant="small" color="error">
          {t('form.tooLong', {maxLength: MAX_QUESTION_LENGTH})}
        </ThemedText>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  form: {gap: SPACING_SCALE.sm},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING_SCALE.sm},
  input: {
    ...INPUT_TEXT_STYLE,
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_SIZES.input,
    paddingHorizontal: SPACING_SCALE.lg,
    borderRadius: RADII.pill,
    color: colors.text,
    backgroundColor: colors.inputFill,
  },
}));
