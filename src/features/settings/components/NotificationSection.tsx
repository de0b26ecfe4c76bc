import {useTranslation} from 'react-i18next';
import {useHasNotificationPermission} from '@features/notifications';
import {RowGroup, SectionHeading, SwitchRow} from '@shared/components';
import {useIsOffline} from '@shared/hooks';
import {useNotificationPreferences} from '../hooks/useNotificationPreferences';
import {NotificationsOffNotice} from './NotificationsOffNotice';
import {SummaryTimeRow} from './SummaryTimeRow';

const SWITCHES = [
  {field: 'waiting', icon: 'clock-alert-outline', tone: 'warning'},
  {field: 'agentBooking', icon: 'calendar-check-outline', tone: 'agent'},
  {field: 'summary', icon: 'white-balance-sunny', tone: 'info'},
] as const;

export function NotificationSection() {
  const {t} = useTranslation('settings');
  const isOffline = useIsOffline();
  const hasPermission = useHasNotificationPermission();
  const {preferences, updatePreferences} = useNotificationPreferences();

  return (
    <>
      <SectionHeading
        title={t('notifications.title')}
        detail={isOffline ? t('requiresConnection') : undefined}
      />
      {!hasPermission && <NotificationsOffNotice />}
      <RowGroup>
        {SWITCHES.map(({field, icon, tone}) => (
          <SwitchRow
            key={field}
            icon={icon}
            iconTone={tone}
            title={t(`notifications.${field}.title`)}
            subtitle={t(`notifications.${field}.subtitle`)}
            value={preferences[field]}
            disabled={isOffline}
            onValueChange={value => updatePreferences({[field]: value})}
          />
        ))}
        <SummaryTimeRow
          value={preferences.summaryTime}
          disabled={isOffline || !preferences.summary}
          onChange={summaryTime => updatePreferences({summaryTime})}
        />
      </RowGroup>
    </>
  );
}
