import {useMemo} from 'react';
import {useAppDispatch, useLiveQueryOptions} from '@shared/hooks';
import {
  getListedConversations,
  type ConversationListArgs,
} from '../services/conversationList';
import {conversationsApi} from '../services/conversationsApi';

export function useConversationList(args: ConversationListArgs) {
  const query = conversationsApi.useGetConversationListInfiniteQuery(
    args,
    useLiveQueryOptions(),
  );
  const {currentData, hasNextPage, fetchNextPage} = query;
  const conversations = useMemo(
    () => currentData && getListedConversations(currentData),
    [currentData],
  );
  const dispatch = useAppDispatch();

  const loadNextPage = async () => {
    if (!hasNextPage || query.isFetchingNextPage) {
      return;
    }
    // RTK Query ignores `fetchNextPage` during a refetch.
    await dispatch(
      conversationsApi.util.getRunningQueryThunk('getConversationList', args),
    );
    await fetchNextPage();
  };

  return {
    conversations,
    hasNextPage,
    hasFailed: query.isError,
    loadNextPage,
    refetch: query.refetch,
  };
}
