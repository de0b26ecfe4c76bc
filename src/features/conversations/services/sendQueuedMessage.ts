import {abortUpload, uploadStoredFile} from '@features/media';
import type {AppThunk} from '@shared/types';
import {cacheMessage} from './cacheUpdates';
import {conversationsApi} from './conversationsApi';
import {
  mediaUploaded,
  messageDequeued,
  type QueuedMessage,
} from './sendQueueSlice';

/** Makes one attempt to send a queued message. Rejects with the error of the failed request. */
export function sendQueuedMessage(
  queuedMessage: QueuedMessage,
): AppThunk<Promise<void>> {
  return async dispatch => {
    const {conversationId, idempotencyKey, content} = queuedMessage;
    let {mediaId} = queuedMessage;
    if (content.kind !== 'text' && mediaId === undefined) {
      mediaId = await dispatch(uploadStoredFile(content));
      dispatch(mediaUploaded({idempotencyKey, mediaId}));
    }

    const {kind, text} = content;
    const message = await dispatch(
      conversationsApi.endpoints.sendMessage.initiate(
        {conversationId, newMessage: {idempotencyKey, kind, text, mediaId}},
        {track: false},
      ),
    ).unwrap();
    dispatch(cacheMessage(message));
  };
}

/** Removes a message from the queue and aborts its upload. */
export function deleteQueuedMessage({
  idempotencyKey,
  content,
}: QueuedMessage): AppThunk {
  return dispatch => {
    if (content.kind !== 'text') {
      dispatch(abortUpload(content));
    }
    dispatch(messageDequeued({idempotencyKey}));
  };
}
