import type {Conversation} from '@core/api/generatedApi';
import {useRealtimeEvent} from '@core/realtime';
import {useAppSelector, useLiveQueryOptions} from '@shared/hooks';
import type {RootState} from '@shared/types';
import {getListedConversations} from '../services/conversationList';
import {conversationsApi} from '../services/conversationsApi';

function selectListedConversation(
  state: RootState,
  conversationId: string,
): Conversation | undefined {
  const {endpoints, util} = conversationsApi;
  return util
    .selectCachedArgsForQuery(state, 'getConversationList')
    .flatMap(
      args => endpoints.getConversationList.select(args)(state).data ?? [],
    )
    .flatMap(getListedConversations)
    .find(({id}) => id === conversationId);
}

/** Returns the conversation's row of a cached list until its own request succeeds. */
export function useConversation(conversationId: string) {
  const {currentData, error, isError, refetch} =
    conversationsApi.useGetConversationQuery(
      {conversationId},
      useLiveQueryOptions(),
    );
  const conversation: Conversation | undefined = useAppSelector(
    state => currentData ?? selectListedConversation(state, conversationId),
  );

  // Only the server can compute `nextBookingStart`.
  useRealtimeEvent('booking.updated', booking => {
    if (booking.clientId === conversation?.clientId) {
      refetch();
    }
  });

  return {
    conversation,
    nextBookingStart: currentData?.nextBookingStart ?? null,
    error: isError ? error : undefined,
    refetch,
  };
}
