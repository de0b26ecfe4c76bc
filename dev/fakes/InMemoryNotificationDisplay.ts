import type {
  LocalNotification,
  NotificationChannel,
  NotificationDisplay,
  PressListener,
} from '@core/notificationDisplay/NotificationDisplay';

export class InMemoryNotificationDisplay implements NotificationDisplay {
  hasPermission = true;
  permissionRequestCount = 0;
  channels: NotificationChannel[] = [];
  notifications: LocalNotification[] = [];
  private pressListener: PressListener | null = null;

  async checkPermission(): Promise<boolean> {
    return this.hasPermission;
  }

  async requestPermission(): Promise<void> {
    this.permissionRequestCount += 1;
  }

  /** Simulates a user who grants the permission there. */
  async openSystemSettings(): Promise<void> {
    this.hasPermission = true;
  }

  async createChannels(channels: NotificationChannel[]): Promise<void> {
    this.channels = channels;
  }

  async displayNotification(notification: LocalNotification): Promise<void> {
    this.setNotifications([...this.notifications, notification]);
  }

  async cancelNotifications(notificationIds: string[]): Promise<void> {
    this.setNotifications(
      this.notifications.filter(({id}) => !notificationIds.includes(id)),
    );
  }

  async cancelNotificationsByPath(path: string): Promise<void> {
    this.setNotifications(
      this.notifications.filter(notification => notification.path !== path),
    );
  }

  async cancelAllNotifications(): Promise<void> {
    this.setNotifications([]);
  }

  setPressListener(listener: PressListener): () => void {
    this.pressListener = listener;
    return () => {
      this.pressListener = null;
    };
  }

  async pressNotification({id, path}: LocalNotification): Promise<void> {
    await this.cancelNotifications([id]);
    this.pressListener?.(path);
  }

  protected setNotifications(notifications: LocalNotification[]): void {
    this.notifications = notifications;
  }
}
