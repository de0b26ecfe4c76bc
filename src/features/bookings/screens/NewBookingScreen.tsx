import {skipToken} from '@reduxjs/toolkit/query';
import {useTranslation} from 'react-i18next';

import {
  useGetClientQuery,
  useListProfessionalsQuery,
} from '@core/api/generatedApi';
import {useMergeRedirect} from '@features/clients';
import {
  EmptyPlaceholder,
  ErrorPlaceholder,
  ScreenContainer,
  StackHeader,
} from '@shared/components';
import {REFETCH_OPTIONS, useErrorMessage} from '@shared/hooks';
import type {StackScreenProps} from '@shared/types';

import {NewBookingForm} from '../components/NewBookingForm';
import {NewBookingSkeleton} from '../components/NewBookingSkeleton';

export function NewBookingScreen({route}: StackScreenProps<'NewBooking'>) {
  const {t} = useTranslation(['bookings', 'calendar']);
  const getErrorMessage = useErrorMessage();
  const {clientId} = route.params;
  const professionalsQuery = useListProfessionalsQuery(
    undefined,
    REFETCH_OPTIONS,
  );
  const clientQuery = useGetClientQuery(
    clientId ? {clientId} : skipToken,
    REFETCH_OPTIONS,
  );
  useMergeRedirect(clientId);
  const header = <StackHeader isModal title={t('newBooking.title')} />;

  if (!professionalsQuery.data || (clientId && !clientQuery.data)) {
    const failedQuery = [professionalsQuery, clientQuery].find(
      query => query.isError && !query.data,
    );
    return (
      <ScreenContainer header={header}>
        {failedQuery ? (
          <ErrorPlaceholder
            title={t('newBooking.loadFailed')}
            message={getErrorMessage(failedQuery.error)}
            onRetry={failedQuery.refetch}
          />
        ) : (
          <NewBookingSkeleton />
        )}
      </ScreenContainer>
    );
  }

  const professionals = professionalsQuery.data.items.filter(
    ({active}) => active,
  );
  if (professionals.length === 0) {
    return (
      <ScreenContainer header={header}>
        <EmptyPlaceholder
          icon="account-multiple-outline"
          title={t('calendar:noProfessionals.title')}
          message={t('calendar:noProfessionals.message')}
        />
      </ScreenContainer>
    );
  }
  return (
    <NewBookingForm
      header={header}
      prefill={route.params}
      professionals={professionals}
      client={clientQuery.data}
    />
  );
}
