import {useLiveQueryOptions} from '@shared/hooks';
import {countWaitingConversations} from '../services/conversationList';
import {conversationsApi} from '../services/conversationsApi';

export function useWaitingCount(): number {
  const {waitingCount} = conversationsApi.useGetConversationListInfiniteQuery(
    {filter: 'waiting', search: ''},
    {
      ...useLiveQueryOptions(),
      selectFromResult: ({data}) => ({
        waitingCount: data ? countWaitingConversations(data) : 0,
      }),
    },
  );
  return waitingCount;
}
