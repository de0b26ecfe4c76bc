import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Conversation} from '@core/api/generatedApi';
import {ConfirmationDialog, PillButton, useToast} from '@shared/components';
import {useIsOffline} from '@shared/hooks';
import {useHandover} from '../hooks/useHandover';
import {OfflineHint} from './OfflineHint';

interface TakeOverButtonProps {
  conversation: Conversation;
  /** True while a colleague handles the conversation. */
  needsConfirmation: boolean;
}

export function TakeOverButton({
  conversation,
  needsConfirmation,
}: TakeOverButtonProps) {
  const {t} = useTranslation('conversations');
  const showToast = useToast();
  const isOffline = useIsOffline();
  const {isSubmitting, takeOver} = useHandover(conversation.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const name = conversation.assignedUserName;

  const handleTakeOver = async () => {
    const {errorMessage} = await takeOver({force: isConfirming});
    setIsConfirming(false);
    if (errorMessage) {
      showToast(errorMessage, 'error');
    }
  };

  return (
    <>
      {isOffline && <OfflineHint />}
      <PillButton
        variant={needsConfirmation ? 'info' : 'primary'}
        icon="hand-back-right-outline"
        label={t(
          needsConfirmation ? 'handover.takeOverAnyway' : 'handover.takeOver',
        )}
        disabled={isOffline}
        isLoading={isSubmitting}
        onPress={
          needsConfirmation ? () => setIsConfirming(true) : handleTakeOver
        }
      />
      <ConfirmationDialog
        isVisible={isConfirming}
        title={t('handover.confirmTitle', {name})}
        message={t('handover.confirmMessage', {name})}
        confirmLabel={t('handover.takeOver')}
        isLoading={isSubmitting}
        onConfirm={handleTakeOver}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
