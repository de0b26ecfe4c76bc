import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {SavedReply} from '@core/api/generatedApi';
import {
  BottomSheet,
  ConfirmationDialog,
  PillButton,
  RequestNotice,
  TextField,
  useNestedConfirmation,
} from '@shared/components';
import {useIsOffline} from '@shared/hooks';
import {useSavedReplyForm} from '../hooks/useSavedReplyForm';
import {MAX_TITLE_LENGTH} from '../savedReplies.config';
import {ReplyTextField} from './ReplyTextField';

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
  const discard = useNestedConfirmation(onClose);
  const deletion = useNestedConfirmation(
    () => savedReply && form.submitDeletion(savedReply.id),
  );

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t(savedReply ? 'editor.editTitle' : 'add')}
      footer={
        <>
          <RequestNotice
            error={form.requestError}
            offlineMessage={t('editor.offline')}
          />
          <View style={styles.buttons}>
            {savedReply && (
              <PillButton
                variant="danger"
                label={t('delete.confirm')}
                disabled={isOffline}
                isLoading={form.isDeleting}
                style={styles.button}
                onPress={deletion.requestConfirmation}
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
      onClose={form.isDirty ? discard.requestConfirmation : onClose}>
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
        {...discard.dialogProps}
        isDestructive
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
      />
      <ConfirmationDialog
        {...deletion.dialogProps}
        isDestructive
        title={t('delete.title')}
        message={t('delete.message')}
        confirmLabel={t('delete.confirm')}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', gap: 10},
  button: {flex: 1},
});
