import type {Conversation} from '@core/api/generatedApi';
import {useAppDispatch, useAppSelector} from '@shared/hooks';
import {draftChanged, selectDraft} from '../services/draftsSlice';
import {messageQueued} from '../services/sendQueueSlice';
import {measureText} from '../services/textLimits';

export function useDraft({
  id: conversationId,
  textLimit,
  textLimitUnit,
}: Conversation) {
  const dispatch = useAppDispatch();
  const text = useAppSelector(state => selectDraft(state, conversationId));
  const trimmedText = text.trim();
  const usage = measureText(trimmedText, textLimit, textLimitUnit);

  const setText = (newText: string) => {
    dispatch(draftChanged({conversationId, text: newText}));
  };

  const appendText = (suffix: string) => {
    const separator = /\S$/.test(text) ? ' ' : '';
    setText(text + separator + suffix);
  };

  const sendDraft = () => {
    dispatch(messageQueued(conversationId, {kind: 'text', text: trimmedText}));
    setText('');
  };

  return {
    text,
    usage,
    canSend: trimmedText !== '' && !usage.isOverLimit,
    setText,
    appendText,
    sendDraft,
  };
}
