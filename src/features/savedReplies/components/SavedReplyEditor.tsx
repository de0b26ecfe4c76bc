import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {SavedReply} from '@core/api/generatedApi';
import {
  BottomSheet,
  ConfirmationDialog,
  InlineNotice,
  PillButton,
  TextField,
} from '@shared/components';
import {useIsOffline} from '@shared/hooks';
import {useSavedReplyForm} from '../hooks/useSavedReplyForm';
import {MAX_TITLE_LENGTH} from '../savedReplies.config';
import {ReplyTextField} from './ReplyTextField';

type Confirmation = 'discard' | 'delete';

interface SavedReplyEditorProps {
  isVisible: boolean;
  /** Omit to create a reply. */
  savedReply?: SavedReply;
  onClose: () => void;
}

export function SavedReplyEditor({
  isVisible,
  savedReply,
  onClose,
}: SavedReplyEditorProps) {
  const {t} = useTranslation('savedReplies');
  const isOffline = useIsOffline();
  const form = useSavedReplyForm(savedReply, onClose);
  const [confirmation, setConfirmation] = useState<Confirmation>('discard');
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const isConfirmed = useRef(false);

  const openDialog = (kind: Confirmation) => {
    isConfirmed.current = false;
    setConfirmation(kind);
    setIsDialogVisible(true);
  };

  const handleConfirm = () => {
    isConfirmed.current = true;
    setIsDialogVisible(false);
  };

  // iOS cannot dismiss the sheet while the dialog is presented over it.
  const handleDialogHidden = () => {
    if (!isConfirmed.current) {
      return;
    }
    if (confirmation === 'delete' && savedReply) {
      form.submitDeletion(savedReply.id);
    } else {
      onClose();
    }
  };

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t(savedReply ? 'editor.editTitle' : 'add')}
      footer={
        <>
          {isOffline && (
            <InlineNotice
              tone="neutral"
              icon="cloud-off-outline"
              title={t('editor.offline')}
            />
          )}
          {!isOffline && form.requestError !== undefined && (
            <InlineNotice tone="danger" title={form.requestError} />
          )}
          <View style={styles.buttons}>
            {savedReply && (
              <PillButton
                variant="danger"
                label={t('delete.confirm')}
                disabled={isOffline}
                isLoading={form.isDeleting}
                style={styles.button}
                onPress={() => openDialog('delete')}
              />
            )}
            <PillButton
              label={t('editor.save')}
              disabled={isOffline}
              isLoading={form.isSaving}
              style={styles.button}
              onPress={form.submitForm}
            />
          </View>
        </>
      }
      onClose={form.isDirty ? () => openDialog('discard') : onClose}>
      <TextField
        label={t('editor.title')}
        placeholder={t('editor.titlePlaceholder')}
        error={form.titleError}
        maxLength={MAX_TITLE_LENGTH}
        enterKeyHint="done"
        value={form.title}
        onChangeText={form.setTitle}
      />
      <ReplyTextField
        value={form.text}
        error={form.textError}
        onChangeText={form.setText}
      />
      <ConfirmationDialog
        isDestructive
        isVisible={isDialogVisible}
        title={t(`${confirmation}.title`)}
        message={t(`${confirmation}.message`)}
        confirmLabel={t(`${confirmation}.confirm`)}
        onConfirm={handleConfirm}
        onCancel={() => setIsDialogVisible(false)}
        onHidden={handleDialogHidden}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', gap: 10},
  button: {flex: 1},
});
