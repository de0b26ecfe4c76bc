import {current} from '@reduxjs/toolkit';
import {
  generatedApi,
  type ConversationPage,
  type Message,
  type MessagePage,
} from '@core/api/generatedApi';
import type {AppDependencies} from '@core/dependencies';
import {collectEvents} from '@core/realtime';
import type {AppDispatch} from '@shared/types';
import {applyConversation, type ConversationListArgs} from './conversationList';
import {isOutdated} from './instants';
import {
  createThread,
  isInLoadedRange,
  mergeLatestPage,
  prependPage,
  removeOmittedMessages,
  type Thread,
} from './thread';

/** Resolves with undefined if the request fails. */
export async function fetchMessagePage(
  dispatch: AppDispatch,
  conversationId: string,
  cursor: string,
): Promise<MessagePage | undefined> {
  const {data, isError} = await dispatch(
    generatedApi.endpoints.listMessages.initiate(
      {conversationId, cursor},
      {forceRefetch: true, subscribe: false},
    ),
  );
  return isError ? undefined : data;
}

/** Extends `thread` with older pages until its range includes `message` or a request fails. */
async function fetchPagesUntil(
  dispatch: AppDispatch,
  thread: Thread,
  message: Message,
): Promise<Thread> {
  const cursor = thread.nextCursor;
  if (cursor === null || isInLoadedRange(thread, message)) {
    return thread;
  }
  const page = await fetchMessagePage(dispatch, message.conversationId, cursor);
  return page
    ? fetchPagesUntil(dispatch, prependPage(thread, cursor, page), message)
    : thread;
}

/** Adds the two paged caches, which the code generator cannot express. */
export const conversationsApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getConversation: {
        merge: (cached, fetched) =>
          isOutdated(fetched, cached)
            ? {...cached, nextBookingStart: fetched.nextBookingStart}
            : fetched,
      },
      // Its pages are copied into `getThread`.
      listMessages: {keepUnusedDataFor: 0},
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      getConversationList: build.infiniteQuery<
        ConversationPage,
        ConversationListArgs,
        string | null
      >({
        query: ({queryArg, pageParam}) => ({
          url: '/api/v1/conversations',
          params: {...queryArg, cursor: pageParam ?? undefined},
        }),
        infiniteQueryOptions: {
          initialPageParam: null,
          getNextPageParam: page => page.nextCursor,
        },
        async onQueryStarted(args, {extra, queryFulfilled, updateCachedData}) {
          const {realtimeClient} = extra as AppDependencies;
          const updates = await collectEvents(
            realtimeClient,
            'conversation.updated',
            queryFulfilled,
          );
          for (const update of updates) {
            updateCachedData(list =>
              applyConversation(current(list), args, update),
            );
          }
        },
      }),
      // Not an infinite query, which would refetch every loaded page on each poll.
      getThread: build.query<Thread, string>({
        query: conversationId => ({
          url: `/api/v1/conversations/${encodeURIComponent(conversationId)}/messages`,
        }),
        transformResponse: createThread,
        merge: (cached, fetched) => mergeLatestPage(current(cached), fetched),
        // The server deletes a failed message's row, so only its absence reveals a missed event.
        async onQueryStarted(
          _conversationId,
          {dispatch, getCacheEntry, queryFulfilled, updateCachedData},
        ) {
          const previousMessages = getCacheEntry().data?.messages;
          const response = await queryFulfilled.catch(() => undefined);
          if (!previousMessages || !response) {
            return;
          }
          const oldestFailure = getCacheEntry().data?.messages.find(
            ({deliveryState}) => deliveryState === 'failed',
          );
          const fetched = oldestFailure
            ? await fetchPagesUntil(dispatch, response.data, oldestFailure)
            : response.data;
          updateCachedData(thread =>
            removeOmittedMessages(current(thread), previousMessages, fetched),
          );
        },
      }),
    }),
  });
