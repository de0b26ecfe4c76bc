import {useTranslation} from 'react-i18next';
import type {Conversation} from '@core/api/generatedApi';
import {InlineNotice} from '@shared/components';
import {useFormatters, useNow} from '@shared/hooks';
import {getReplyWindow, type Responder} from '../services/conversationState';
import {ClosedWindowNotice} from './ClosedWindowNotice';
import {Composer} from './Composer';
import {DisabledComposer} from './DisabledComposer';
import {EscalationNotice} from './EscalationNotice';
import {TakeOverButton} from './TakeOverButton';

interface ConversationFooterProps {
  conversation: Conversation;
  responder: Responder;
}

export function ConversationFooter({
  conversation,
  responder,
}: ConversationFooterProps) {
  const {t} = useTranslation('conversations');
  const {formatDuration} = useFormatters();
  const now = useNow();
  const replyWindow = getReplyWindow(conversation.replyWindowEndsAt, now);
  const isWindowClosed = replyWindow.state === 'closed';
  const isWaiting = conversation.status === 'waiting';

  return (
    <>
      {isWaiting && <EscalationNotice conversation={conversation} now={now} />}
      {replyWindow.state === 'closing' && (
        <InlineNotice
          tone="warning"
          icon="timer-sand"
          title={t('replyWindow.timeLeft', {
            duration: formatDuration(replyWindow.remainingMinutes),
          })}
        />
      )}
      {isWindowClosed && responder !== 'colleague' && (
        <ClosedWindowNotice conversation={conversation} />
      )}
      {responder === 'colleague' && (
        <InlineNotice
          tone="neutral"
          icon="account-outline"
          title={t('handover.handledBy', {name: conversation.assignedUserName})}
        />
      )}
      {responder === 'agent' && !isWaiting && !isWindowClosed && (
        <DisabledComposer reason={t('composer.takeOverFirst')} />
      )}
      {responder === 'currentUser' && isWindowClosed && (
        <DisabledComposer reason={t('composer.windowClosed')} />
      )}
      {responder === 'currentUser' && !isWindowClosed && (
        <Composer conversation={conversation} />
      )}
      {responder !== 'currentUser' && (
        <TakeOverButton
          conversation={conversation}
          needsConfirmation={responder === 'colleague'}
        />
      )}
    </>
  );
}
