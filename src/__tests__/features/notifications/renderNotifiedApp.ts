import {act} from '@testing-library/react-native';
import type {
  NotificationUpdate,
  PushNotification,
} from '@core/api/generatedApi';
import {createInboxApi} from '../../support/createInboxApi';
import {renderResponses} from '../../support/formControls';
import {renderApp} from '../../support/renderApp';

export const REGISTER_ROUTE = 'PUT /me/device';
export const ACKNOWLEDGE_ROUTE =
  'POST /notifications/notification-1/acknowledge';

const WAITING_NOTIFICATION: PushNotification = {
  id: 'notification-1',
  kind: 'client_waiting',
  title: 'Marina Costa is waiting',
  body: 'WhatsApp · Asks about a refund',
  conversationId: 'conversation-marina',
  bookingId: null,
};
export const WAITING_UPDATE = {
  notifications: [WAITING_NOTIFICATION],
  withdrawnIds: [],
};
export const WITHDRAWAL_UPDATE = {
  notifications: [],
  withdrawnIds: [WAITING_NOTIFICATION.id],
};

export async function renderNotifiedApp() {
  const api = createInboxApi()
    .respond(REGISTER_ROUTE, {notifications: [], withdrawnIds: []})
    .respond(ACKNOWLEDGE_ROUTE, null);
  const app = await renderApp({api});
  const {notificationDisplay: display, pushGateway} = app.dependencies;
  await renderResponses();

  return {
    ...app,
    display,
    pushGateway,
    async pushUpdate(update: NotificationUpdate) {
      app.realtime.emit('notifications.updated', update);
      await renderResponses();
    },
    async pressNotification() {
      await renderResponses();
      await act(() => display.pressNotification(display.notifications[0]));
      await renderResponses();
    },
  };
}
