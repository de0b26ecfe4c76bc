import {memo} from 'react';
import type {Message} from '@core/api/generatedApi';
import {StoryLink} from '@features/media';
import {BubbleFrame} from './BubbleFrame';
import {DeliveryFailure} from './DeliveryFailure';
import {MessageAuthor} from './MessageAuthor';
import {MessageContent} from './MessageContent';
import {MessageMetadata} from './MessageMetadata';
import {MessageQuote} from './MessageQuote';

interface MessageBubbleProps {
  message: Message;
  isHighlighted: boolean;
  isQuoteLoading: boolean;
  onQuotePress: (messageId: string) => void;
}

export const MessageBubble = memo((props: MessageBubbleProps) => {
  const {message, isHighlighted, isQuoteLoading, onQuotePress} = props;
  const {sender, deliveryState, media, quotedMessage, storyUrl} = message;
  const surface = sender === 'staff' ? 'primary' : 'neutral';

  return (
    <BubbleFrame
      sender={sender}
      isHighlighted={isHighlighted}
      reaction={message.reaction}
      // The list recycles rows. The key keeps one message's request state from another.
      footer={
        deliveryState === 'failed' && (
          <DeliveryFailure key={message.id} message={message} />
        )
      }>
      <MessageAuthor message={message} />
      {quotedMessage && message.deletedAt === null && (
        <MessageQuote
          message={quotedMessage}
          surface={surface}
          isLoading={isQuoteLoading}
          onPress={() => onQuotePress(quotedMessage.id)}
        />
      )}
      {storyUrl ? (
        <StoryLink
          key={storyUrl}
          uri={storyUrl}
          sentAt={message.sentAt}
          surface={surface}
        />
      ) : null}
      <MessageContent message={message} surface={surface} />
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
