import {
  selectIsNetworkConnected,
  selectIsOffline,
} from '@core/connectivity/connectivitySlice';
import {selectIsSignedIn} from '@core/session';
import type {AppStore} from '@shared/types';
import {SEND_QUEUE} from '../conversations.config';
import {sendQueuedMessage} from './sendQueuedMessage';
import {
  selectQueuedMessages,
  selectSendQueue,
  sendAttemptFailed,
  type QueuedMessage,
} from './sendQueueSlice';

function waitForRetryDelay(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, SEND_QUEUE.retryDelayMs));
}

/**
 * Sends the pending messages of `store` while the app is online, one at a time per
 * conversation. Returns the function that stops the worker.
 */
export function startSendQueueWorker(store: AppStore): () => void {
  const busyConversationIds = new Set<string>();
  let isStopped = false;

  function recordFailure({idempotencyKey}: QueuedMessage, error: unknown) {
    const state = store.getState();
    // Losing the network or the session during a request does not use an attempt.
    if (selectIsNetworkConnected(state) && selectIsSignedIn(state)) {
      store.dispatch(sendAttemptFailed({idempotencyKey, error}));
    }
  }

  async function attemptSend(message: QueuedMessage) {
    busyConversationIds.add(message.conversationId);
    try {
      await store.dispatch(sendQueuedMessage(message));
    } catch (error) {
      recordFailure(message, error);
      await waitForRetryDelay();
    }
    busyConversationIds.delete(message.conversationId);
    sendPendingMessages();
  }

  function sendPendingMessages() {
    const state = store.getState();
    if (isStopped || selectIsOffline(state) || !selectIsSignedIn(state)) {
      return;
    }
    for (const message of selectSendQueue(state)) {
      const isBusy = busyConversationIds.has(message.conversationId);
      if (message.deliveryState === 'pending' && !isBusy) {
        attemptSend(message);
      }
    }
  }

  const unsubscribe = store.subscribe(sendPendingMessages);
  sendPendingMessages();
  return () => {
    isStopped = true;
    unsubscribe();
  };
}

/** Resolves once `conversationId` has no pending message in the queue, or the session ends. */
export function waitForPendingMessages(
  store: AppStore,
  conversationId: string,
): Promise<void> {
  return new Promise(resolve => {
    const unsubscribe = store.subscribe(resolveIfSettled);

    function resolveIfSettled() {
      const state = store.getState();
      const hasPendingMessage = selectQueuedMessages(
        state,
        conversationId,
      ).some(message => message.deliveryState === 'pending');
      if (!hasPendingMessage || !selectIsSignedIn(state)) {
        unsubscribe();
        resolve();
      }
    }

    resolveIfSettled();
  });
}
