import {useLinkTo} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {useDependencies} from '@core/dependencies';
import {NOTIFICATION_CHANNELS} from '../notifications.config';
import {useNotificationPresenter} from './useNotificationPresenter';
import {usePushSubscription} from './usePushSubscription';

/** Displays the session's notifications, and opens the screen of a pressed one. */
export function useNotifications(): void {
  const {t} = useTranslation('notifications');
  const {crashReporter, notificationDisplay} = useDependencies();
  const openPath = useEffectEvent(useLinkTo());

  useEffect(() => {
    const channels = NOTIFICATION_CHANNELS.map(channel => ({
      ...channel,
      name: t(`channels.${channel.id}`),
    }));
    notificationDisplay
      .createChannels(channels)
      .catch(error => crashReporter.recordError(error));
  }, [t, notificationDisplay, crashReporter]);

  useEffect(() => {
    notificationDisplay
      .requestPermission()
      .catch(error => crashReporter.recordError(error));
  }, [notificationDisplay, crashReporter]);

  useEffect(
    () => notificationDisplay.setPressListener(path => openPath(path)),
    [notificationDisplay],
  );

  usePushSubscription(useNotificationPresenter());
}
