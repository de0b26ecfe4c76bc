import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {RefreshControl} from 'react-native';

import {
  EdgeToEdgeScrollView,
  ScreenContainer,
  StackHeader,
  TextButton,
} from '@shared/components';
import {usePullToRefresh} from '@shared/hooks';
import type {StackScreenProps} from '@shared/types';

import {ChannelsSection} from '../components/ChannelsSection';
import {ClientBookingsSection} from '../components/ClientBookingsSection';
import {ClientLoadError} from '../components/ClientLoadError';
import {ClientProfileCard} from '../components/ClientProfileCard';
import {ClientSkeleton} from '../components/ClientSkeleton';
import {EditClientSheet} from '../components/EditClientSheet';
import {ReminderSwitch} from '../components/ReminderSwitch';
import {TeamNoteSection} from '../components/TeamNoteSection';
import {useClientRecord} from '../hooks/useClientRecord';
import {useMergeRedirect} from '../hooks/useMergeRedirect';
import type {ClientFormValues} from '../services/clientUpdate';

export function ClientScreen({route}: StackScreenProps<'Client'>) {
  const {t} = useTranslation('clients');
  const {client, error, refetch} = useClientRecord(route.params.clientId);
  const refreshProps = usePullToRefresh(refetch);
  const [editedField, setEditedField] = useState<keyof ClientFormValues>();
  useMergeRedirect(route.params.clientId);

  if (!client) {
    return (
      <ScreenContainer header={<StackHeader title={t('record.title')} />}>
        {error ? (
          <ClientLoadError error={error} onRetry={refetch} />
        ) : (
          <ClientSkeleton />
        )}
      </ScreenContainer>
    );
  }
  return (
    <ScreenContainer
      header={
        <StackHeader
          title={t('record.title')}
          trailing={
            <TextButton
              label={t('record.edit')}
              onPress={() => setEditedField('name')}
            />
          }
        />
      }>
      <EdgeToEdgeScrollView
        refreshControl={<RefreshControl {...refreshProps} />}>
        <ClientProfileCard
          client={client}
          onAddPhone={() => setEditedField('phone')}
        />
        <TeamNoteSection
          note={client.note}
          onEdit={() => setEditedField('note')}
        />
        <ClientBookingsSection client={client} />
        <ChannelsSection conversations={client.conversations} />
        <ReminderSwitch client={client} />
      </EdgeToEdgeScrollView>
      {editedField && (
        <EditClientSheet
          client={client}
          focusedField={editedField}
          onClose={() => setEditedField(undefined)}
        />
      )}
    </ScreenContainer>
  );
}
