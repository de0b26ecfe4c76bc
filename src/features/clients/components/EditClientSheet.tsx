import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, type TextInput} from 'react-native';

import type {ClientRecord} from '@core/api/generatedApi';
import {
  BottomSheet,
  ConfirmationDialog,
  PillButton,
  RequestNotice,
  TextField,
  useNestedConfirmation,
  useToast,
} from '@shared/components';
import {useIsOffline} from '@shared/hooks';

import {CLIENT_LIMITS} from '../clients.config';
import {useClientForm} from '../hooks/useClientForm';
import type {ClientFormValues} from '../services/clientUpdate';
import {MergeOffer} from './MergeOffer';

interface EditClientSheetProps {
  client: ClientRecord;
  focusedField: keyof ClientFormValues;
  onClose: () => void;
}

/** Instagram and Messenger give no phone, so their clients can be duplicates of another record. */
function isMergeCandidate({phone, channelIds}: ClientRecord): boolean {
  return (
    phone === null || channelIds.some(({channel}) => channel !== 'whatsapp')
  );
}

export function EditClientSheet({
  client,
  focusedField,
  onClose,
}: EditClientSheetProps) {
  const {t} = useTranslation('clients');
  const showToast = useToast();
  const isOffline = useIsOffline();
  const phoneInputRef = useRef<TextInput>(null);
  const discard = useNestedConfirmation(onClose);

  const closeWithToast = (message: string) => {
    showToast(message);
    onClose();
  };
  const form = useClientForm(client, () => closeWithToast(t('edit.saved')));

  const handleClose = () => {
    if (Object.keys(form.update).length > 0) {
      discard.requestConfirmation();
    } else {
      onClose();
    }
  };

  const handleSave = () => {
    Keyboard.dismiss();
    form.saveClient();
  };

  return (
    <BottomSheet
      isVisible
      title={t('edit.title')}
      footer={
        <>
          <RequestNotice
            error={form.saveError}
            offlineMessage={t('edit.offline')}
          />
          <PillButton
            label={t('edit.save')}
            disabled={isOffline}
            isLoading={form.isSaving}
            onPress={handleSave}
          />
        </>
      }
      onClose={handleClose}>
      <TextField
        label={t('edit.name')}
        value={form.values.name}
        error={form.fieldErrors.name}
        autoFocus={focusedField === 'name'}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={name => form.changeValues({name})}
        onSubmitEditing={() => phoneInputRef.current?.focus()}
      />
      <TextField
        ref={phoneInputRef}
        label={t('edit.phone')}
        placeholder={t('edit.phonePlaceholder')}
        value={form.values.phone}
        error={form.fieldErrors.phone}
        autoFocus={focusedField === 'phone'}
        autoComplete="off"
        inputMode="tel"
        onChangeText={phone => form.changeValues({phone})}
      />
      {form.phoneOwner && isMergeCandidate(client) && (
        <MergeOffer
          duplicate={client}
          target={form.phoneOwner}
          message={t('edit.mergeHint')}
          unsavedNote={form.update.note ?? undefined}
          onMerged={() => closeWithToast(t('merge.done'))}
        />
      )}
      <TextField
        multiline
        label={t('note.title')}
        placeholder={t('note.placeholder')}
        hint={t('note.hint')}
        value={form.values.note}
        maxLength={CLIENT_LIMITS.maxNoteLength}
        autoFocus={focusedField === 'note'}
        onChangeText={note => form.changeValues({note})}
      />
      <ConfirmationDialog
        {...discard.dialogProps}
        isDestructive
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
        cancelLabel={t('discard.cancel')}
      />
    </BottomSheet>
  );
}
