import {current} from '@reduxjs/toolkit';
import {generatedApi, type ConversationPage} from '@core/api/generatedApi';
import type {AppDependencies} from '@core/dependencies';
import {collectEvents} from '@core/realtime';
import {applyConversation, type ConversationListArgs} from './conversationList';
import {isOutdated} from './instants';
import {createThread, mergeLatestPage, type Thread} from './thread';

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
      }),
    }),
  });
