import {useTranslation} from 'react-i18next';
import {useUpdateReminderSettingsMutation} from '@core/api/generatedApi';
import {SwitchRow} from '@shared/components';
import {useBusinessSwitch} from '../hooks/useBusinessSwitch';

export function RemindersRow() {
  const {t} = useTranslation('settings');
  const [updateReminderSettings] = useUpdateReminderSettingsMutation();
  const {value, isDisabled, saveValue} = useBusinessSwitch(
    'remindersEnabled',
    enabled => updateReminderSettings({reminderSettings: {enabled}}).unwrap(),
  );

  return (
    <SwitchRow
      icon="message-text-clock-outline"
      iconTone="success"
      title={t('reminders.title')}
      subtitle={t('reminders.subtitle')}
      value={value}
      disabled={isDisabled}
      onValueChange={saveValue}
    />
  );
}
