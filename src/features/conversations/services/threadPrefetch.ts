/** Caches the threads that the user is most likely to need offline. Socket events then update them. */

import type {Conversation, ConversationFilter} from '@core/api/generatedApi';
import {isPrefetchDue} from '@core/api/isPrefetchDue';
import type {AppThunk, RootState} from '@shared/types';
import {THREAD_PREFETCH} from '../conversations.config';
import {updateThread} from './cacheUpdates';
import {getListedConversations} from './conversationList';
import {conversationsApi} from './conversationsApi';
import {compareInstants} from './instants';
import {dropOlderPages, hasFetchedMessage} from './thread';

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

function prefetchList(filter: ConversationFilter): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const args = {filter, search: ''};
    const entry = endpoints.getConversationList.select(args)(getState());
    if (isPrefetchDue(entry, THREAD_PREFETCH.listMaxAgeMs)) {
      await dispatch(util.prefetch('getConversationList', args, {force: true}));
    }
  };
}

function prefetchThread({
  id,
  lastMessage,
}: Conversation): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const entry = endpoints.getThread.select(id)(getState());
    const cached = entry.data;
    const isOutdated =
      cached && lastMessage && !hasFetchedMessage(cached, lastMessage.id);
    const maxAgeMs = isOutdated ? 0 : THREAD_PREFETCH.threadMaxAgeMs;
    if (!isPrefetchDue(entry, maxAgeMs)) {
      return;
    }

    await dispatch(util.prefetch('getThread', id, {force: true}));
    if (cached) {
      // An open thread keeps its older pages.
      dispatch(
        updateThread(id, thread =>
          thread.isPrefetched ? dropOlderPages(thread) : thread,
        ),
      );
    } else {
      dispatch(updateThread(id, thread => ({...thread, isPrefetched: true})));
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
  isCancelled: () => boolean,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // The tab bar's badge keeps the `waiting` list cached.
    for (const filter of ['all', 'human'] as const) {
      if (isCancelled()) {
        return;
      }
      await dispatch(prefetchList(filter));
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
