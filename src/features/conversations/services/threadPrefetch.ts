/** Caches the threads that the user is most likely to need offline. Socket events then update them. */

import type {Conversation, ConversationFilter} from '@core/api/generatedApi';
import {selectIsSignedIn} from '@core/session';
import type {AppThunk, RootState} from '@shared/types';
import {THREAD_PREFETCH} from '../conversations.config';
import {updateThread} from './cacheUpdates';
import {getListedConversations} from './conversationList';
import {conversationsApi} from './conversationsApi';
import {compareInstants} from './instants';
import {dropOlderPages} from './thread';

const {endpoints, util} = conversationsApi;

function selectConversations(
  state: RootState,
  filter: ConversationFilter,
): Conversation[] {
  const {data} = endpoints.getConversationList.select({filter, search: ''})(
    state,
  );
  return data ? getListedConversations(data) : [];
}

function compareLongestWaitFirst(
  first: Conversation,
  second: Conversation,
): number {
  return compareInstants(
    first.waitingSince ?? first.lastMessageAt,
    second.waitingSince ?? second.lastMessageAt,
  );
}

function selectConversationsToPrefetch(
  state: RootState,
  userId: string,
): Conversation[] {
  const waiting = selectConversations(state, 'waiting')
    .sort(compareLongestWaitFirst)
    .slice(0, THREAD_PREFETCH.waitingCount);
  const assigned = selectConversations(state, 'human')
    .filter(({assignedUserId}) => assignedUserId === userId)
    .slice(0, THREAD_PREFETCH.assignedCount);
  const recent = selectConversations(state, 'all').slice(
    0,
    THREAD_PREFETCH.recentCount,
  );
  const conversationsById = new Map(
    [...waiting, ...assigned, ...recent].map(item => [item.id, item]),
  );
  return [...conversationsById.values()];
}

function prefetchThread({
  id,
  lastMessage,
}: Conversation): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const selectEntry = endpoints.getThread.select(id);
    const {data: cached, startedTimeStamp = 0} = selectEntry(getState());
    // `ifOlderThan` ignores failed requests, so it would repeat them on every run.
    if (Date.now() - startedTimeStamp < THREAD_PREFETCH.minRefetchIntervalMs) {
      return;
    }

    const isOutdated =
      lastMessage !== null &&
      !cached?.messages.some(message => message.id === lastMessage.id);
    await dispatch(
      util.prefetch(
        'getThread',
        id,
        isOutdated
          ? {force: true}
          : {ifOlderThan: THREAD_PREFETCH.threadMaxAgeSeconds},
      ),
    );

    const fetched = selectEntry(getState()).data;
    if (!cached) {
      dispatch(updateThread(id, thread => ({...thread, isPrefetched: true})));
    } else if (fetched !== cached && fetched?.isPrefetched) {
      dispatch(updateThread(id, dropOlderPages));
    }
  };
}

/** Bounds the prefetched threads that are no longer among `conversations`. */
function removeSurplusThreads(conversations: Conversation[]): AppThunk {
  return (dispatch, getState) => {
    const surplusEntries = util
      .selectEntriesForEndpoint(getState(), 'getThread')
      .filter(
        ({data, originalArgs}) =>
          data?.isPrefetched &&
          !conversations.some(({id}) => id === originalArgs),
      )
      .sort((a, b) => (b.fulfilledTimeStamp ?? 0) - (a.fulfilledTimeStamp ?? 0))
      .slice(THREAD_PREFETCH.retainedCount);
    for (const {originalArgs} of surplusEntries) {
      dispatch(util.removeQueryData('getThread', originalArgs));
    }
  };
}

/** Sends one request at a time, and none for data that is current. */
export function prefetchThreads(
  userId: string,
  signal: AbortSignal,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // A session ends before React unmounts the caller and aborts `signal`.
    const isCancelled = () => signal.aborted || !selectIsSignedIn(getState());

    // The requests of the visible screen have priority.
    await Promise.all(dispatch(util.getRunningQueriesThunk()));

    // The tab bar's badge keeps the `waiting` list cached.
    for (const filter of ['all', 'human'] as const) {
      if (isCancelled()) {
        return;
      }
      await dispatch(
        util.prefetch(
          'getConversationList',
          {filter, search: ''},
          {ifOlderThan: THREAD_PREFETCH.listMaxAgeSeconds},
        ),
      );
    }

    const conversations = selectConversationsToPrefetch(getState(), userId);
    dispatch(removeSurplusThreads(conversations));
    for (const conversation of conversations) {
      if (isCancelled()) {
        return;
      }
      await dispatch(prefetchThread(conversation));
    }
  };
}
