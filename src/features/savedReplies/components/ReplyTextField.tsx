import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Chip, TextField} from '@shared/components';
import {FIRST_NAME_VARIABLE, MAX_TEXT_LENGTH} from '../savedReplies.config';

interface ReplyTextFieldProps {
  value: string;
  error?: string;
  onChangeText: (text: string) => void;
}

export function ReplyTextField({
  value,
  error,
  onChangeText,
}: ReplyTextFieldProps) {
  const {t} = useTranslation('savedReplies');
  const selection = useRef<{start: number; end: number} | null>(null);

  const handleInsertVariable = () => {
    const {start, end} = selection.current ?? {
      start: value.length,
      end: value.length,
    };
    onChangeText(
      value.slice(0, start) + FIRST_NAME_VARIABLE + value.slice(end),
    );
  };

  return (
    <>
      <TextField
        multiline
        label={t('editor.text')}
        hint={t('editor.variableHint', {variable: FIRST_NAME_VARIABLE})}
        error={error}
        maxLength={MAX_TEXT_LENGTH}
        value={value}
        onChangeText={onChangeText}
        onSelectionChange={event => {
          selection.current = event.nativeEvent.selection;
        }}
      />
      <Chip
        icon="account-plus-outline"
        label={t('editor.insertFirstName')}
        style={styles.chip}
        onPress={handleInsertVariable}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chip: {alignSelf: 'flex-start'},
});
