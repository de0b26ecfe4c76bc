import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  BottomSheet,
  PillButton,
  TextButton,
  TextField,
} from '@shared/components';
import {SPACING_SCALE} from '@shared/constants';
import {useAppDispatch, useAppSelector, useIsOffline} from '@shared/hooks';
import type {ActionResult} from '../hooks/useHandover';
import {
  promptDraftChanged,
  selectPromptDraft,
  type TextPrompt,
} from '../services/promptDraftsSlice';
import {OfflineHint} from './OfflineHint';

export interface ConversationOverlayProps {
  conversationId: string;
  isVisible: boolean;
  onClose: () => void;
}

interface TextPromptSheetProps extends ConversationOverlayProps {
  /** Selects the sheet's translations and its draft. */
  prompt: TextPrompt;
  maxLength: number;
  isSubmitting: boolean;
  onSubmit: (text: string) => Promise<ActionResult>;
}

/** Keeps a draft per conversation until it is submitted or discarded. Closing the sheet keeps it. */
export function TextPromptSheet({
  conversationId,
  prompt,
  maxLength,
  isVisible,
  isSubmitting,
  onSubmit,
  onClose,
}: TextPromptSheetProps) {
  const {t} = useTranslation('conversations');
  const isOffline = useIsOffline();
  const dispatch = useAppDispatch();
  const text = useAppSelector(state =>
    selectPromptDraft(state, prompt, conversationId),
  );
  const [error, setError] = useState<string>();

  const handleChangeText = (newText: string) => {
    dispatch(promptDraftChanged({prompt, conversationId, text: newText}));
    setError(undefined);
  };

  const clearDraftAndClose = () => {
    handleChangeText('');
    onClose();
  };

  const handleSubmit = async () => {
    if (text.trim() === '') {
      setError(t(`${prompt}.required`));
      return;
    }
    const {errorMessage} = await onSubmit(text.trim());
    setError(errorMessage);
    if (!errorMessage) {
      clearDraftAndClose();
    }
  };

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t(`${prompt}.title`)}
      footer={
        <>
          {isOffline && <OfflineHint />}
          <View style={styles.actions}>
            <TextButton
              label={t(`${prompt}.discard`)}
              color="textSecondary"
              disabled={isSubmitting}
              style={styles.discard}
              onPress={clearDraftAndClose}
            />
            <PillButton
              label={t(`${prompt}.submit`)}
              disabled={isOffline}
              isLoading={isSubmitting}
              style={styles.submit}
              onPress={handleSubmit}
            />
          </View>
        </>
      }
      onClose={onClose}>
      <TextField
        autoFocus
        multiline
        label={t(`${prompt}.label`)}
        placeholder={t(`${prompt}.placeholder`)}
        hint={t(`${prompt}.hint`)}
        error={error}
        maxLength={maxLength}
        value={text}
        onChangeText={handleChangeText}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', gap: SPACING_SCALE.sm},
  discard: {paddingHorizontal: SPACING_SCALE.xs},
  submit: {flex: 1},
});
