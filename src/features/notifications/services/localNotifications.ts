import type {PushNotification} from '@core/api/generatedApi';
import type {LocalNotification} from '@core/notificationDisplay/NotificationDisplay';

export function getConversationPath(conversationId: string): string {
  return `/conversations/${conversationId}`;
}

function getScreenPath({conversationId, bookingId}: PushNotification): string {
  if (conversationId) {
    return getConversationPath(conversationId);
  }
  return bookingId ? `/bookings/${bookingId}` : '/today';
}

export function buildLocalNotification(
  notification: PushNotification,
): LocalNotification {
  const {id, kind, title, body} = notification;
  return {id, channelId: kind, title, body, path: getScreenPath(notification)};
}
