import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {SavedReply} from '@core/api/generatedApi';
import {
  Card,
  EmptyPlaceholder,
  ErrorPlaceholder,
  SkeletonRows,
} from '@shared/components';
import type {SavedRepliesQuery} from '../hooks/useSavedReplies';
import {searchSavedReplies} from '../services/searchSavedReplies';

interface SavedReplyResultsProps {
  query: SavedRepliesQuery;
  search: string;
  /** Renders the matches, if there are any. */
  children: (matches: SavedReply[]) => ReactNode;
}

export function SavedReplyResults({
  query,
  search,
  children,
}: SavedReplyResultsProps) {
  const {t} = useTranslation('savedReplies');
  const {savedReplies, hasFailed, refetch} = query;

  if (!savedReplies) {
    return hasFailed ? (
      <ErrorPlaceholder title={t('loadFailed')} onRetry={refetch} />
    ) : (
      <Card isPadded={false}>
        <SkeletonRows rowCount={3} hasAvatars={false} />
      </Card>
    );
  }
  if (savedReplies.length === 0) {
    return (
      <EmptyPlaceholder
        icon="lightning-bolt-outline"
        title={t('empty.title')}
        message={t('empty.message')}
      />
    );
  }

  const matches = searchSavedReplies(savedReplies, search);
  if (matches.length === 0) {
    return (
      <EmptyPlaceholder
        icon="magnify"
        tone="neutral"
        title={t('noResults.title')}
        message={t('noResults.message')}
      />
    );
  }
  return children(matches);
}
