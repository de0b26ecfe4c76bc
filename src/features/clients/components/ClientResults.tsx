import {FlashList} from '@shopify/flash-list';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';

import {
  Divider,
  EmptyPlaceholder,
  ErrorPlaceholder,
  PageLoader,
  ScreenScrollView,
  SkeletonRows,
} from '@shared/components';

import {useClientSearch} from '../hooks/useClientSearch';
import {ClientResultRow} from './ClientResultRow';

interface ClientResultsProps {
  search: string;
}

export const ClientResults = memo(({search}: ClientResultsProps) => {
  const {t} = useTranslation('clients');
  const {clients, error, hasNextPage, loadNextPage, refetch} =
    useClientSearch(search);

  if (!clients) {
    return error ? (
      <ScreenScrollView>
        <ErrorPlaceholder title={t('search.loadFailed')} onRetry={refetch} />
      </ScreenScrollView>
    ) : (
      <SkeletonRows rowCount={6} />
    );
  }
  if (clients.length === 0) {
    const emptyState = search ? 'noResults' : 'noClients';
    return (
      <ScreenScrollView>
        <EmptyPlaceholder
          icon={search ? 'account-search-outline' : 'account-multiple-outline'}
          tone={search ? 'neutral' : 'info'}
          title={t(`search.${emptyState}.title`)}
          message={t(`search.${emptyState}.message`)}
        />
      </ScreenScrollView>
    );
  }
  return (
    <FlashList
      key={search}
      testID="client-list"
      data={clients}
      keyExtractor={client => client.id}
      renderItem={({item}) => <ClientResultRow client={item} />}
      ItemSeparatorComponent={Divider}
      ListFooterComponent={
        hasNextPage ? (
          <PageLoader hasFailed={Boolean(error)} onRetry={loadNextPage} />
        ) : null
      }
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onEndReached={loadNextPage}
    />
  );
});
