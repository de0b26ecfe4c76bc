import {useTranslation} from 'react-i18next';
import {getErrorCode} from '@core/api/apiError';
import type {Message} from '@core/api/generatedApi';
import {useToast} from '@shared/components';
import {useAppDispatch, useErrorMessage} from '@shared/hooks';
import {cacheMessage, updateThread} from '../services/cacheUpdates';
import {conversationsApi} from '../services/conversationsApi';
import {removeMessage} from '../services/thread';
import {FailureActions} from './FailureActions';

interface DeliveryFailureProps {
  message: Message;
}

/** The failure of a message that the server stored but could not deliver. */
export function DeliveryFailure({message}: DeliveryFailureProps) {
  const {t} = useTranslation('conversations');
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [retryMessage, retryRequest] =
    conversationsApi.useRetryMessageMutation();
  const [deleteMessage, deleteRequest] =
    conversationsApi.useDeleteMessageMutation();
  const {id: messageId, conversationId, failureReason} = message;

  const handleRetry = async () => {
    const {data, error} = await retryMessage({conversationId, messageId});
    if (data) {
      dispatch(cacheMessage(data));
    } else {
      showToast(getErrorMessage(error), 'error');
    }
  };

  const handleDelete = async () => {
    const {error} = await deleteMessage({conversationId, messageId});
    // `not_found` means that a colleague or an earlier request has deleted it.
    if (!error || getErrorCode(error) === 'not_found') {
      dispatch(
        updateThread(conversationId, thread =>
          removeMessage(thread, messageId),
        ),
      );
    } else {
      showToast(getErrorMessage(error), 'error');
    }
  };

  return (
    <FailureActions
      title={t(
        failureReason === 'outcome_unknown'
          ? 'failure.notConfirmed'
          : 'failure.notSent',
      )}
      reason={t(`failure.reasons.${failureReason ?? 'channel_unavailable'}`)}
      isSubmitting={retryRequest.isLoading || deleteRequest.isLoading}
      onRetry={message.sender === 'staff' ? handleRetry : undefined}
      onDelete={handleDelete}
    />
  );
}
