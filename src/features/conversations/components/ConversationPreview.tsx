import {useTranslation} from 'react-i18next';
import type {Conversation} from '@core/api/generatedApi';
import {useAppSelector, useCurrentUser} from '@shared/hooks';
import {summarizeMessage} from '../services/messageSummary';
import {selectSendQueue} from '../services/sendQueueSlice';
import {PreviewLine} from './PreviewLine';

interface ConversationPreviewProps {
  conversation: Conversation;
  draft?: string;
}

/** Shows an unsent message, else a draft, else the last message. Unread messages precede a draft. */
export function ConversationPreview({
  conversation,
  draft,
}: ConversationPreviewProps) {
  const {t} = useTranslation('conversations');
  const user = useCurrentUser();
  const queuedMessage = useAppSelector(state =>
    selectSendQueue(state).find(
      message => message.conversationId === conversation.id,
    ),
  );
  const {lastMessage} = conversation;
  const isUnread = conversation.unreadCount > 0;
  const message = queuedMessage
    ? {
        ...queuedMessage.content,
        deliveryState: queuedMessage.deliveryState,
        userId: user.id,
      }
    : lastMessage;

  if (draft?.trim() && !isUnread && !queuedMessage) {
    return (
      <PreviewLine
        icon="pencil-outline"
        color="link"
        text={t('list.draft', {text: draft.trim()})}
      />
    );
  }
  if (!message) {
    return <PreviewLine text={t('thread.empty.title')} />;
  }

  const {icon, text} = summarizeMessage(message, t);
  if (message.deliveryState === 'failed') {
    return (
      <PreviewLine
        icon="alert-circle"
        color="error"
        text={t('list.notSent', {text})}
      />
    );
  }
  return (
    <PreviewLine
      icon={queuedMessage ? 'clock-outline' : icon}
      color={isUnread ? 'text' : 'textSecondary'}
      text={message.userId === user.id ? t('list.ownMessage', {text}) : text}
    />
  );
}
