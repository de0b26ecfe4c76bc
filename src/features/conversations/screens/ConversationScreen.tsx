import {useTranslation} from 'react-i18next';
import {PlaybackProvider} from '@features/media';
import {
  ErrorPlaceholder,
  OverlayBoundary,
  ScreenContainer,
  StackHeader,
} from '@shared/components';
import {useCurrentUser, useErrorMessage} from '@shared/hooks';
import type {StackRouteParams, StackScreenProps} from '@shared/types';
import {ConversationFooter} from '../components/ConversationFooter';
import {ConversationHeader} from '../components/ConversationHeader';
import {ReturnToAgentBar} from '../components/ReturnToAgentBar';
import {ThreadView} from '../components/ThreadView';
import {useConversation} from '../hooks/useConversation';
import {useMarkAsRead} from '../hooks/useMarkAsRead';
import {getResponder} from '../services/conversationState';

export function ConversationScreen({route}: StackScreenProps<'Conversation'>) {
  return (
    <OverlayBoundary id={route.params.conversationId}>
      {conversationId => (
        <ConversationContent conversationId={conversationId} />
      )}
    </OverlayBoundary>
  );
}

function ConversationContent({
  conversationId,
}: StackRouteParams['Conversation']) {
  const {t} = useTranslation('conversations');
  const getErrorMessage = useErrorMessage();
  const user = useCurrentUser();
  const {conversation, nextBookingStart, error, refetch} =
    useConversation(conversationId);
  useMarkAsRead(conversation);

  if (!conversation && error) {
    return (
      <ScreenContainer header={<StackHeader title={t('thread.title')} />}>
        <ErrorPlaceholder
          title={t('thread.loadFailed')}
          message={getErrorMessage(error)}
          onRetry={refetch}
        />
      </ScreenContainer>
    );
  }

  const responder = conversation
    ? getResponder(conversation, user.id)
    : 'agent';
  return (
    <PlaybackProvider>
      <ScreenContainer
        header={
          conversation ? (
            <ConversationHeader
              nextBookingStart={nextBookingStart}
              conversation={conversation}
              responder={responder}
            />
          ) : (
            <StackHeader title={t('thread.title')} />
          )
        }
        footer={
          conversation && (
            <ConversationFooter
              conversation={conversation}
              responder={responder}
            />
          )
        }>
        {responder === 'currentUser' && (
          <ReturnToAgentBar conversationId={conversationId} />
        )}
        <ThreadView conversationId={conversationId} />
      </ScreenContainer>
    </PlaybackProvider>
  );
}
