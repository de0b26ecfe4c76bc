import {useState} from 'react';
import {getErrorCode} from '@core/api/apiError';
import type {Conversation} from '@core/api/generatedApi';
import {useAppDispatch, useAppStore, useErrorMessage} from '@shared/hooks';
import {cacheConversation} from '../services/cacheUpdates';
import {conversationsApi} from '../services/conversationsApi';
import {waitForPendingMessages} from '../services/sendQueueWorker';

export interface ActionResult {
  /** Set if the action failed. */
  errorMessage?: string;
}

/** The actions that change who handles a conversation. */
export function useHandover(conversationId: string) {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const getErrorMessage = useErrorMessage();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [requestTakeOver] = conversationsApi.useTakeOverConversationMutation();
  const [requestReturn] =
    conversationsApi.useReturnConversationToAgentMutation();
  const [requestClose] = conversationsApi.useCloseConversationMutation();

  async function submitAction(
    sendRequest: () => Promise<Conversation>,
  ): Promise<ActionResult> {
    setIsSubmitting(true);
    try {
      dispatch(cacheConversation(await sendRequest()));
      return {};
    } catch (error) {
      if (getErrorCode(error) === 'conversation_already_assigned') {
        dispatch(
          conversationsApi.util.prefetch(
            'getConversation',
            {conversationId},
            {force: true},
          ),
        );
      }
      return {errorMessage: getErrorMessage(error)};
    } finally {
      setIsSubmitting(false);
    }
  }

  const takeOver = (takeOverRequest: {force: boolean}) =>
    submitAction(() =>
      requestTakeOver({conversationId, takeOverRequest}).unwrap(),
    );

  // Returning and closing wait for the queue, because the server rejects staff messages after them.
  const returnToAgent = (instruction?: string) =>
    submitAction(async () => {
      await waitForPendingMessages(store, conversationId);
      return requestReturn({
        conversationId,
        returnToAgentRequest: {instruction},
      }).unwrap();
    });

  const closeConversation = () =>
    submitAction(async () => {
      await waitForPendingMessages(store, conversationId);
      return requestClose({conversationId}).unwrap();
    });

  return {isSubmitting, takeOver, returnToAgent, closeConversation};
}
