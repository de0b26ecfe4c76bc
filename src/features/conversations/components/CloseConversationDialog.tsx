import {useTranslation} from 'react-i18next';
import {ConfirmationDialog, useToast} from '@shared/components';
import {useHandover} from '../hooks/useHandover';
import type {ConversationOverlayProps} from './TextPromptSheet';

export function CloseConversationDialog({
  conversationId,
  isVisible,
  onClose,
}: ConversationOverlayProps) {
  const {t} = useTranslation('conversations');
  const showToast = useToast();
  const {isSubmitting, closeConversation} = useHandover(conversationId);

  const handleConfirm = async () => {
    const {errorMessage} = await closeConversation();
    onClose();
    showToast(
      errorMessage ?? t('close.done'),
      errorMessage ? 'error' : 'success',
    );
  };

  return (
    <ConfirmationDialog
      isVisible={isVisible}
      title={t('close.title')}
      message={t('close.message')}
      confirmLabel={t('close.confirm')}
      isLoading={isSubmitting}
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}
