import {memo} from 'react';
import type {Message} from '@core/api/generatedApi';
import {BubbleFrame} from './BubbleFrame';
import {DeliveryFailure} from './DeliveryFailure';
import {MessageAuthor} from './MessageAuthor';
import {MessageContent} from './MessageContent';
import {MessageMetadata} from './MessageMetadata';

interface MessageBubbleProps {
  message: Message;
}

export const MessageBubble = memo(({message}: MessageBubbleProps) => {
  const {sender, deliveryState, media} = message;

  return (
    <BubbleFrame
      sender={sender}
      reaction={message.reaction}
      // The list recycles rows. The key keeps one message's request state from another.
      footer={
        deliveryState === 'failed' && (
          <DeliveryFailure key={message.id} message={message} />
        )
      }>
      <MessageAuthor message={message} />
      <MessageContent message={message} />
      <MessageMetadata
        sender={sender}
        sentAt={message.sentAt}
        deliveryState={deliveryState}
        isEdited={message.editedAt !== null && message.deletedAt === null}
        audio={media?.kind === 'audio' ? media : undefined}
      />
    </BubbleFrame>
  );
});
