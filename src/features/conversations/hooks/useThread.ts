import {useEffect, useMemo} from 'react';
import {
  useAppDispatch,
  useAppSelector,
  useBusiness,
  useLiveQueryOptions,
} from '@shared/hooks';
import {updateThread} from '../services/cacheUpdates';
import {conversationsApi} from '../services/conversationsApi';
import {selectQueuedMessages} from '../services/sendQueueSlice';
import {dropOlderPages, prependPage} from '../services/thread';
import {buildThreadItems} from '../services/threadItems';

export function useThread(conversationId: string) {
  const dispatch = useAppDispatch();
  const {timezone} = useBusiness();
  const {
    currentData: thread,
    isError,
    refetch,
  } = conversationsApi.useGetThreadQuery(conversationId, useLiveQueryOptions());
  const [fetchPage, pageRequest] =
    conversationsApi.endpoints.listMessages.useLazyQuery();
  const queuedMessages = useAppSelector(state =>
    selectQueuedMessages(state, conversationId),
  );
  const items = useMemo(
    () => buildThreadItems(thread, queuedMessages, timezone),
    [thread, queuedMessages, timezone],
  );

  // A closed thread keeps only its latest page, which bounds the offline cache.
  useEffect(
    () => () => dispatch(updateThread(conversationId, dropOlderPages)),
    [dispatch, conversationId],
  );

  const loadOlderPage = async () => {
    const cursor = thread?.nextCursor;
    if (!cursor || pageRequest.isFetching) {
      return;
    }
    const {data: page} = await fetchPage({conversationId, cursor});
    if (page) {
      dispatch(
        updateThread(conversationId, cached =>
          prependPage(cached, cursor, page),
        ),
      );
    }
  };

  return {
    items,
    isLoaded: thread !== undefined,
    hasFailed: isError,
    refetch,
    hasOlderPage: Boolean(thread?.nextCursor),
    hasOlderPageFailed: pageRequest.isError,
    loadOlderPage,
    lastQueuedKey: queuedMessages.at(-1)?.idempotencyKey,
  };
}
