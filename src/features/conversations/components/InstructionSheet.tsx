import {MAX_INSTRUCTION_LENGTH} from '../conversations.config';
import {useHandover} from '../hooks/useHandover';
import {
  TextPromptSheet,
  type ConversationOverlayProps,
} from './TextPromptSheet';

export function InstructionSheet({
  conversationId,
  ...sheetProps
}: ConversationOverlayProps) {
  const {isSubmitting, returnToAgent} = useHandover(conversationId);

  return (
    <TextPromptSheet
      {...sheetProps}
      conversationId={conversationId}
      prompt="instruction"
      maxLength={MAX_INSTRUCTION_LENGTH}
      isSubmitting={isSubmitting}
      onSubmit={returnToAgent}
    />
  );
}
