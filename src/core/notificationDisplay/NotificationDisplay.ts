export interface NotificationChannel {
  id: string;
  name: string;
  /** An urgent notification appears over other apps. */
  isUrgent: boolean;
}

export interface LocalNotification {
  id: string;
  channelId: string;
  title: string;
  body: string;
  /** The screen that a press opens, such as `/bookings/{id}`. */
  path: string;
}

export type PressListener = (path: string) => void;

export interface NotificationDisplay {
  checkPermission(): Promise<boolean>;
  /** Shows the system prompt, unless the user has already decided. */
  requestPermission(): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Creates Android's channels, or renames them if they exist. */
  createChannels(channels: NotificationChannel[]): Promise<void>;
  displayNotification(notification: LocalNotification): Promise<void>;
  cancelNotifications(notificationIds: string[]): Promise<void>;
  cancelNotificationsByPath(path: string): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  /** `listener` also receives the press that launched the app. Returns the function that removes it. */
  setPressListener(listener: PressListener): () => void;
}
