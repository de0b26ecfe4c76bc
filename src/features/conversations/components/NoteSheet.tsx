import {useAppDispatch, useErrorMessage} from '@shared/hooks';
import {MAX_NOTE_LENGTH} from '../conversations.config';
import {useIdempotencyKey} from '../hooks/useIdempotencyKey';
import {cacheEvent} from '../services/cacheUpdates';
import {conversationsApi} from '../services/conversationsApi';
import {
  TextPromptSheet,
  type ConversationOverlayProps,
} from './TextPromptSheet';

export function NoteSheet({
  conversationId,
  ...sheetProps
}: ConversationOverlayProps) {
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const {getKey, resetKey} = useIdempotencyKey();
  const [addNote, {isLoading}] = conversationsApi.useAddNoteMutation();

  const handleSubmit = async (text: string) => {
    const {data: note, error} = await addNote({
      conversationId,
      newNote: {text, idempotencyKey: getKey(text)},
    });
    if (!note) {
      return {errorMessage: getErrorMessage(error)};
    }
    resetKey();
    dispatch(cacheEvent(note));
    return {};
  };

  return (
    <TextPromptSheet
      {...sheetProps}
      conversationId={conversationId}
      prompt="note"
      maxLength={MAX_NOTE_LENGTH}
      isSubmitting={isLoading}
      onSubmit={handleSubmit}
    />
  );
}
