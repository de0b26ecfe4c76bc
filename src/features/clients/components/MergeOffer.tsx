import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {ClientRecord, ClientSummary} from '@core/api/generatedApi';
import {
  ConfirmationDialog,
  InlineNotice,
  PillButton,
  ThemedText,
  useNestedConfirmation,
} from '@shared/components';
import {useErrorMessage, useIsOffline} from '@shared/hooks';

import {useClientMerge} from '../hooks/useClientMerge';

interface MergeOfferProps {
  /** The client that the merge deletes. */
  duplicate: ClientSummary;
  /** The client who has the typed phone. */
  target: ClientSummary;
  /** Says what happens without a merge. */
  message: string;
  unsavedNote?: string;
  onMerged: (client: ClientRecord) => void;
}

export function MergeOffer({
  duplicate,
  target,
  message,
  unsavedNote,
  onMerged,
}: MergeOfferProps) {
  const {t} = useTranslation('clients');
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const {mergeClients, isMerging, error} = useClientMerge(
    duplicate.id,
    target.id,
  );

  const {requestConfirmation, dialogProps} = useNestedConfirmation(async () => {
    const mergedClient = await mergeClients(unsavedNote);
    if (mergedClient) {
      onMerged(mergedClient);
    }
  });

  return (
    <InlineNotice
      icon="account-multiple-outline"
      title={t('merge.offer', {name: target.name})}
      message={message}>
      {error && (
        <ThemedText role="alert" variant="small" color="error">
          {getErrorMessage(error)}
        </ThemedText>
      )}
      <PillButton
        size="small"
        icon="call-merge"
        label={t('merge.start')}
        disabled={isOffline}
        isLoading={isMerging}
        style={styles.button}
        onPress={requestConfirmation}
      />
      <ConfirmationDialog
        {...dialogProps}
        title={t('merge.title')}
        message={t('merge.message', {
          duplicateName: duplicate.name,
          targetName: target.name,
        })}
        confirmLabel={t('merge.confirm')}
      />
    </InlineNotice>
  );
}

const styles = StyleSheet.create({
  button: {alignSelf: 'flex-start'},
});
