import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BottomSheet, PillButton, TextField} from '@shared/components';
import {useIsOffline} from '@shared/hooks';
import type {ActionResult} from '../hooks/useHandover';
import {OfflineHint} from './OfflineHint';

export interface ConversationOverlayProps {
  conversationId: string;
  isVisible: boolean;
  onClose: () => void;
}

interface TextPromptSheetProps extends Omit<
  ConversationOverlayProps,
  'conversationId'
> {
  /** The group of translations that the sheet shows. */
  prompt: 'note' | 'instruction';
  maxLength: number;
  isSubmitting: boolean;
  onSubmit: (text: string) => Promise<ActionResult>;
}

/** Keeps its text until a submission succeeds, also while it is closed. */
export function TextPromptSheet({
  prompt,
  maxLength,
  isVisible,
  isSubmitting,
  onSubmit,
  onClose,
}: TextPromptSheetProps) {
  const {t} = useTranslation('conversations');
  const isOffline = useIsOffline();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  const handleChangeText = (newText: string) => {
    setText(newText);
    setError(undefined);
  };

  const handleSubmit = async () => {
    if (text.trim() === '') {
      setError(t(`${prompt}.required`));
      return;
    }
    const {errorMessage} = await onSubmit(text.trim());
    setError(errorMessage);
    if (!errorMessage) {
      setText('');
      onClose();
    }
  };

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t(`${prompt}.title`)}
      footer={
        <>
          {isOffline && <OfflineHint />}
          <PillButton
            label={t(`${prompt}.submit`)}
            disabled={isOffline}
            isLoading={isSubmitting}
            onPress={handleSubmit}
          />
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
