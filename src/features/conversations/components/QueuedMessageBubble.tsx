import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppDispatch, useErrorMessage} from '@shared/hooks';
import {BUBBLE_COLORS} from '../conversations.config';
import {
  messageDequeued,
  messageRequeued,
  type QueuedMessage,
} from '../services/sendQueueSlice';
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
              onDelete={() => dispatch(messageDequeued({idempotencyKey}))}
            />
          )
        }>
        <MessageText text={content.text} color={BUBBLE_COLORS.staff.text} />
        <MessageMetadata
          sender="staff"
          sentAt={message.queuedAt}
          deliveryState={deliveryState}
        />
      </BubbleFrame>
    );
  },
);
