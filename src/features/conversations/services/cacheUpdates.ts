/**
 * Writes responses and socket events to the cache. Lists are replaced and not mutated:
 * Immer's patches for a moved row would clone, and so re-render, every row after it.
 */

import {current} from '@reduxjs/toolkit';
import type {
  Booking,
  Conversation,
  ClientSummary,
  ConversationEvent,
  Message,
} from '@core/api/generatedApi';
import type {AppThunk} from '@shared/types';
import {
  applyClient,
  applyConversation,
  type ConversationList,
  type ConversationListArgs,
} from './conversationList';
import {conversationsApi} from './conversationsApi';
import {isOutdated} from './instants';
import {messageDequeued} from './sendQueueSlice';
import {applyBooking, applyEvent, applyMessage, type Thread} from './thread';

const {getRunningQueryThunk, selectCachedArgsForQuery, updateQueryData} =
  conversationsApi.util;

function updateLists(
  update: (
    list: ConversationList,
    args: ConversationListArgs,
  ) => ConversationList,
): AppThunk {
  return (dispatch, getState) => {
    for (const args of selectCachedArgsForQuery(
      getState(),
      'getConversationList',
    )) {
      dispatch(
        updateQueryData('getConversationList', args, list =>
          update(current(list), args),
        ),
      );
    }
  };
}

/** Does nothing if the thread of `conversationId` is not cached. */
export function updateThread(
  conversationId: string,
  update: (thread: Thread) => Thread,
): AppThunk {
  return (dispatch, getState) => {
    const action = updateQueryData('getThread', conversationId, thread =>
      update(current(thread)),
    );
    if (
      conversationsApi.endpoints.getThread.select(conversationId)(getState())
        .data
    ) {
      dispatch(action);
      return;
    }
    // The response of a first request that is still running may predate this update.
    dispatch(getRunningQueryThunk('getThread', conversationId))?.then(() =>
      dispatch(action),
    );
  };
}

export function cacheConversation(conversation: Conversation): AppThunk {
  return dispatch => {
    dispatch(
      updateLists((list, args) => applyConversation(list, args, conversation)),
    );

    const detailArgs = {conversationId: conversation.id};
    const updateDetail = () =>
      dispatch(
        updateQueryData('getConversation', detailArgs, cached => {
          if (!isOutdated(conversation, cached)) {
            Object.assign(cached, conversation);
          }
        }),
      );
    updateDetail();
    dispatch(getRunningQueryThunk('getConversation', detailArgs))?.then(
      updateDetail,
    );
  };
}

/** A stored message also acknowledges the queued message with its key. */
export function cacheMessage(message: Message): AppThunk {
  return dispatch => {
    const {conversationId, idempotencyKey} = message;
    dispatch(
      updateThread(conversationId, thread => applyMessage(thread, message)),
    );
    if (idempotencyKey !== null) {
      dispatch(messageDequeued({idempotencyKey}));
    }
  };
}

export function cacheEvent(event: ConversationEvent): AppThunk {
  return updateThread(event.conversationId, thread =>
    applyEvent(thread, event),
  );
}

export function cacheBooking(booking: Booking): AppThunk {
  return (dispatch, getState) => {
    for (const conversationId of selectCachedArgsForQuery(
      getState(),
      'getThread',
    )) {
      dispatch(
        updateThread(conversationId, thread => applyBooking(thread, booking)),
      );
    }
  };
}

export function cacheClient({id, name, phone}: ClientSummary): AppThunk {
  return (dispatch, getState) => {
    const client = {id, name, phone};
    dispatch(updateLists(list => applyClient(list, client)));
    for (const args of selectCachedArgsForQuery(
      getState(),
      'getConversation',
    )) {
      dispatch(
        updateQueryData('getConversation', args, conversation => {
          if (conversation.clientId === id) {
            conversation.client = client;
          }
        }),
      );
    }
  };
}
