import {useEffect, useRef} from 'react';
import {
  generatedApi,
  type NotificationUpdate,
  type PushNotification,
} from '@core/api/generatedApi';
import {useDependencies} from '@core/dependencies';
import type {PushListener} from '@core/push/PushGateway';
import {useAppDispatch} from '@shared/hooks';
import {
  buildLocalNotification,
  getConversationPath,
} from '../services/localNotifications';
import {useVisibleConversationId} from './useVisibleConversationId';

/** Returns the function that displays, acknowledges and removes the notifications of an update. */
export function useNotificationPresenter(): PushListener {
  const dispatch = useAppDispatch();
  const {crashReporter, notificationDisplay} = useDependencies();
  const visibleConversationId = useVisibleConversationId();
  // A notification can arrive twice, or after its own withdrawal.
  const handledIds = useRef(new Set<string>());
  const lastUpdate = useRef(Promise.resolve());

  useEffect(() => {
    if (visibleConversationId) {
      notificationDisplay
        .cancelNotificationsByPath(getConversationPath(visibleConversationId))
        .catch(error => crashReporter.recordError(error));
    }
  }, [visibleConversationId, notificationDisplay, crashReporter]);

  async function presentNotification(notification: PushNotification) {
    const {id, conversationId} = notification;
    const isThreadVisible =
      conversationId !== null && conversationId === visibleConversationId;
    // Without an acknowledgement, the server falls back to e-mail.
    if (!isThreadVisible && !(await notificationDisplay.checkPermission())) {
      return;
    }

    if (!isThreadVisible && !handledIds.current.has(id)) {
      await notificationDisplay.displayNotification(
        buildLocalNotification(notification),
      );
    }
    handledIds.current.add(id);
    dispatch(
      generatedApi.endpoints.acknowledgeNotification.initiate(
        {notificationId: id},
        {track: false},
      ),
    );
  }

  async function applyUpdate({
    notifications,
    withdrawnIds,
  }: NotificationUpdate) {
    withdrawnIds.forEach(id => handledIds.current.add(id));
    await notificationDisplay.cancelNotifications(withdrawnIds);
    for (const notification of notifications) {
      await presentNotification(notification);
    }
  }

  // Updates run in order, so that a withdrawal cannot overtake the display that it cancels.
  return update => {
    lastUpdate.current = lastUpdate.current
      .then(() => applyUpdate(update))
      .catch(error => crashReporter.recordError(error));
  };
}
