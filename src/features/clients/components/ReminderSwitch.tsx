import {useTranslation} from 'react-i18next';

import {useUpdateClientMutation, type Client} from '@core/api/generatedApi';
import {RowGroup, SwitchRow, useToast} from '@shared/components';
import {
  useAppDispatch,
  useBusiness,
  useErrorMessage,
  useIsOffline,
} from '@shared/hooks';

import {cacheClientRecord} from '../services/clientCache';

interface ReminderSwitchProps {
  client: Client;
}

export function ReminderSwitch({client}: ReminderSwitchProps) {
  const {t} = useTranslation('clients');
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const {remindersEnabled} = useBusiness();
  const [updateClient, {isLoading, originalArgs}] = useUpdateClientMutation();
  const isOptedOut = isLoading
    ? originalArgs?.clientUpdate.remindersOptedOut
    : client.remindersOptedOut;
  const description = t(
    remindersEnabled ? 'reminders.description' : 'reminders.businessDisabled',
  );

  const handleValueChange = async (isOn: boolean) => {
    const {data, error} = await updateClient({
      clientId: client.id,
      clientUpdate: {remindersOptedOut: !isOn},
    });
    if (data) {
      dispatch(cacheClientRecord(data));
    } else {
      showToast(getErrorMessage(error), 'error');
    }
  };

  return (
    <RowGroup>
      <SwitchRow
        icon="bell-outline"
        iconTone="warning"
        title={t('reminders.title')}
        subtitle={isOffline ? t('reminders.offline') : description}
        value={!isOptedOut}
        disabled={isOffline}
        onValueChange={handleValueChange}
      />
    </RowGroup>
  );
}
