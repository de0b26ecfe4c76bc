import {
  createSelector,
  createSlice,
  nanoid,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {isTransientError} from '@core/api/apiError';
import {userDataCleared} from '@core/session';
import type {StoredMedia} from '@features/media';
import {SEND_QUEUE} from '../conversations.config';
import {conversationsApi} from './conversationsApi';

/** The `text` of a photo or video is its caption. */
export type QueuedContent =
  {kind: 'text'; text: string} | (StoredMedia & {text?: string});

/** A staff message that the server has not acknowledged. */
export interface QueuedMessage {
  idempotencyKey: string;
  conversationId: string;
  content: QueuedContent;
  /** Set once the file is uploaded, so that a further attempt does not upload it again. */
  mediaId?: string;
  queuedAt: string;
  deliveryState: 'pending' | 'failed';
  attemptCount: number;
  /** The error of the last attempt's request. */
  error?: unknown;
}

interface MessageKey {
  idempotencyKey: string;
}

interface FailedAttempt extends MessageKey {
  error: unknown;
}

interface SendQueueState {
  /** In sending order. */
  messages: QueuedMessage[];
}

const initialState: SendQueueState = {messages: []};

function findMessage(state: SendQueueState, {idempotencyKey}: MessageKey) {
  return state.messages.find(
    message => message.idempotencyKey === idempotencyKey,
  );
}

function removeMessage(state: SendQueueState, key: MessageKey) {
  const message = findMessage(state, key);
  if (message) {
    state.messages.splice(state.messages.indexOf(message), 1);
  }
  return message;
}

export const sendQueueSlice = createSlice({
  name: 'sendQueue',
  initialState,
  reducers: {
    messageQueued: {
      prepare: (conversationId: string, content: QueuedContent) => ({
        payload: {
          idempotencyKey: nanoid(),
          conversationId,
          content,
          queuedAt: new Date().toISOString(),
          deliveryState: 'pending' as const,
          attemptCount: 0,
        },
      }),
      reducer(state, action: PayloadAction<QueuedMessage>) {
        state.messages.push(action.payload);
      },
    },
    mediaUploaded(
      state,
      action: PayloadAction<MessageKey & {mediaId: string}>,
    ) {
      const message = findMessage(state, action.payload);
      if (message) {
        message.mediaId = action.payload.mediaId;
      }
    },
    sendAttemptFailed(state, action: PayloadAction<FailedAttempt>) {
      const {error} = action.payload;
      const message = findMessage(state, action.payload);
      if (!message) {
        return;
      }
      message.attemptCount += 1;
      message.error = error;
      if (
        !isTransientError(error) ||
        message.attemptCount >= SEND_QUEUE.maxAttemptCount
      ) {
        message.deliveryState = 'failed';
      }
    },
    /** The key is kept, because the server may have stored an attempt whose response was lost. */
    messageRequeued(state, action: PayloadAction<MessageKey>) {
      const message = removeMessage(state, action.payload);
      if (message) {
        state.messages.push({
          ...message,
          deliveryState: 'pending',
          attemptCount: 0,
          error: undefined,
          // The server deletes an upload that no message has used for 7 days.
          mediaId: undefined,
        });
      }
    },
    messageDequeued(state, action: PayloadAction<MessageKey>) {
      removeMessage(state, action.payload);
    },
  },
  extraReducers: builder => {
    builder.addCase(userDataCleared, () => initialState);
    // A fetched message acknowledges an attempt whose response was lost.
    builder.addMatcher(
      conversationsApi.endpoints.getThread.matchFulfilled,
      (state, {payload: thread}) => {
        for (const {idempotencyKey} of thread.messages) {
          if (idempotencyKey !== null) {
            removeMessage(state, {idempotencyKey});
          }
        }
      },
    );
  },
  selectors: {
    selectSendQueue: state => state.messages,
    selectUnsentMessageCount: state => state.messages.length,
    selectQueuedFileNames: state =>
      state.messages.flatMap(({content}) =>
        content.kind === 'text' ? [] : content.fileName,
      ),
    selectQueuedMessages: createSelector(
      (state: SendQueueState) => state.messages,
      (_state: SendQueueState, conversationId: string) => conversationId,
      (messages, conversationId) =>
        messages.filter(message => message.conversationId === conversationId),
    ),
  },
});

export const {
  messageQueued,
  mediaUploaded,
  sendAttemptFailed,
  messageRequeued,
  messageDequeued,
} = sendQueueSlice.actions;
export const {
  selectSendQueue,
  selectUnsentMessageCount,
  selectQueuedFileNames,
  selectQueuedMessages,
} = sendQueueSlice.selectors;
