import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StoredMediaContent} from '@features/media';
import {useAppDispatch, useErrorMessage} from '@shared/hooks';
import {BUBBLE_COLORS} from '../conversations.config';
import {deleteQueuedMessage} from '../services/sendQueuedMessage';
import {messageRequeued, type QueuedMessage} from '../services/sendQueueSlice';
import {BubbleFrame} from './BubbleFrame';
import {FailureActions} from './FailureActions';
import {MessageMetadata} from './MessageMetadata';
import {MessageText} from './MessageText';

interface QueuedMessageBubbleProps {
  message: QueuedMessage;
}

export const QueuedMessageBubble = memo(
  ({message}: QueuedMessageBubbleProps) => {
    const {t} = useTranslation('conversations');
    const dispatch = useAppDispatch();
    const getErrorMessage = useErrorMessage();
    const {idempotencyKey, content, deliveryState} = message;
    const isAwaitingUpload =
      deliveryState === 'pending' && message.mediaId === undefined;
    const messageText = content.text ? (
      <MessageText text={content.text} color={BUBBLE_COLORS.staff.text} />
    ) : null;

    const handleDelete = () => dispatch(deleteQueuedMessage(message));

    return (
      <BubbleFrame
        sender="staff"
        footer={
          deliveryState === 'failed' && (
            <FailureActions
              key={idempotencyKey}
              title={t('failure.notSent')}
              reason={getErrorMessage(message.error)}
              onRetry={() => dispatch(messageRequeued({idempotencyKey}))}
              onDelete={handleDelete}
            />
          )
        }>
        {content.kind === 'text' ? (
          messageText
        ) : (
          <StoredMediaContent
            media={content}
            queuedAt={message.queuedAt}
            caption={messageText}
            onCancelUpload={isAwaitingUpload ? handleDelete : undefined}
          />
        )}
        <MessageMetadata
          sender="staff"
          sentAt={message.queuedAt}
          deliveryState={deliveryState}
          audio={
            content.kind === 'audio'
              ? {id: content.fileName, durationSec: content.durationSec}
              : undefined
          }
        />
      </BubbleFrame>
    );
  },
);
