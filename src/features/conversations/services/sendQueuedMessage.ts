import type {AppThunk} from '@shared/types';
import {cacheMessage} from './cacheUpdates';
import {conversationsApi} from './conversationsApi';
import type {QueuedMessage} from './sendQueueSlice';

/** Makes one attempt to send a queued message. Rejects with the error of the failed request. */
export function sendQueuedMessage({
  conversationId,
  idempotencyKey,
  content,
}: QueuedMessage): AppThunk<Promise<void>> {
  return async dispatch => {
    const message = await dispatch(
      conversationsApi.endpoints.sendMessage.initiate(
        {conversationId, newMessage: {idempotencyKey, ...content}},
        {track: false},
      ),
    ).unwrap();
    dispatch(cacheMessage(message));
  };
}
