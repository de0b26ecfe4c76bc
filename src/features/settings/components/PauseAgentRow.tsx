import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  usePauseAgentMutation,
  useResumeAgentMutation,
} from '@core/api/generatedApi';
import {ConfirmationDialog, SwitchRow} from '@shared/components';
import {useBusinessSwitch} from '../hooks/useBusinessSwitch';

export function PauseAgentRow() {
  const {t} = useTranslation('settings');
  const [isConfirming, setIsConfirming] = useState(false);
  const [pauseAgent] = usePauseAgentMutation();
  const [resumeAgent] = useResumeAgentMutation();
  const {value, isDisabled, saveValue} = useBusinessSwitch(
    'agentPaused',
    isPaused => (isPaused ? pauseAgent().unwrap() : resumeAgent().unwrap()),
  );

  const handleValueChange = (isPaused: boolean) =>
    isPaused ? setIsConfirming(true) : saveValue(false);

  const handleConfirm = () => {
    setIsConfirming(false);
    saveValue(true);
  };

  return (
    <>
      <SwitchRow
        icon="pause-circle-outline"
        iconTone={value ? 'warning' : 'agent'}
        title={t('pauseAgent.title')}
        subtitle={t(
          value ? 'pauseAgent.pausedSubtitle' : 'pauseAgent.subtitle',
        )}
        value={value || isConfirming}
        disabled={isDisabled}
        onValueChange={handleValueChange}
      />
      <ConfirmationDialog
        isVisible={isConfirming}
        title={t('pauseAgent.confirmTitle')}
        message={t('pauseAgent.confirmMessage')}
        confirmLabel={t('pauseAgent.confirm')}
        onConfirm={handleConfirm}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
