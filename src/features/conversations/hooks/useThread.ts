import {useEffect, useMemo} from 'react';
import type {MessagePage} from '@core/api/generatedApi';
import {
  useAppDispatch,
  useAppSelector,
  useBusiness,
  useLiveQueryOptions,
} from '@shared/hooks';
import {QUOTE_NAVIGATION} from '../conversations.config';
import {updateThread} from '../services/cacheUpdates';
import {conversationsApi, fetchMessagePage} from '../services/conversationsApi';
import {selectQueuedMessages} from '../services/sendQueueSlice';
import {dropOlderPages, prependPage} from '../services/thread';
import {buildThreadItems} from '../services/threadItems';

export type MessageLoadResult = 'loaded' | 'requestFailed' | 'tooOld';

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

  const isPrefetched = thread?.isPrefetched;
  useEffect(() => {
    if (isPrefetched) {
      dispatch(
        updateThread(conversationId, cached => ({
          ...cached,
          isPrefetched: false,
        })),
      );
    }
  }, [dispatch, conversationId, isPrefetched]);

  // A closed thread keeps only its latest page, which bounds the offline cache.
  useEffect(
    () => () => dispatch(updateThread(conversationId, dropOlderPages)),
    [dispatch, conversationId],
  );

  const cachePage = (cursor: string, page: MessagePage) =>
    dispatch(
      updateThread(conversationId, cached => prependPage(cached, cursor, page)),
    );

  const loadOlderPage = async () => {
    const cursor = thread?.nextCursor;
    if (!cursor || pageRequest.isFetching) {
      return;
    }
    const {data: page} = await fetchPage({conversationId, cursor});
    if (page) {
      cachePage(cursor, page);
    }
  };

  /** Loads older pages until one contains `messageId`. */
  const loadMessage = async (messageId: string): Promise<MessageLoadResult> => {
    let cursor = thread?.nextCursor;
    for (
      let pageCount = 0;
      cursor && pageCount < QUOTE_NAVIGATION.maxPageCount;
      pageCount++
    ) {
      const page = await fetchMessagePage(dispatch, conversationId, cursor);
      if (!page) {
        return 'requestFailed';
      }
      cachePage(cursor, page);
      if (page.items.some(({id}) => id === messageId)) {
        return 'loaded';
      }
      cursor = page.nextCursor;
    }
    return 'tooOld';
  };

  return {
    items,
    isLoaded: thread !== undefined,
    hasFailed: isError,
    refetch,
    hasOlderPage: Boolean(thread?.nextCursor),
    hasOlderPageFailed: pageRequest.isError,
    loadOlderPage,
    loadMessage,
    lastQueuedKey: queuedMessages.at(-1)?.idempotencyKey,
  };
}
