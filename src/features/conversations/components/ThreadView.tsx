import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {
  EmptyPlaceholder,
  ErrorPlaceholder,
  PageLoader,
  ScreenScrollView,
} from '@shared/components';
import {useThread} from '../hooks/useThread';
import {ThreadList} from './ThreadList';
import {ThreadSkeleton} from './ThreadSkeleton';

interface ThreadViewProps {
  conversationId: string;
}

export const ThreadView = memo(({conversationId}: ThreadViewProps) => {
  const {t} = useTranslation('conversations');
  const thread = useThread(conversationId);

  if (thread.items.length > 0) {
    return (
      <ThreadList
        items={thread.items}
        lastQueuedKey={thread.lastQueuedKey}
        loadMessage={thread.loadMessage}
        onStartReached={thread.loadOlderPage}>
        {/* Queued messages are listed even if the history has not loaded. */}
        {!thread.isLoaded && (
          <PageLoader hasFailed={thread.hasFailed} onRetry={thread.refetch} />
        )}
        {thread.hasOlderPage && (
          <PageLoader
            hasFailed={thread.hasOlderPageFailed}
            onRetry={thread.loadOlderPage}
          />
        )}
      </ThreadList>
    );
  }
  if (!thread.isLoaded && !thread.hasFailed) {
    return <ThreadSkeleton />;
  }
  return (
    <ScreenScrollView>
      {thread.isLoaded ? (
        <EmptyPlaceholder
          icon="message-outline"
          title={t('thread.empty.title')}
          message={t('thread.empty.message')}
        />
      ) : (
        <ErrorPlaceholder
          title={t('thread.loadFailed')}
          onRetry={thread.refetch}
        />
      )}
    </ScreenScrollView>
  );
});
