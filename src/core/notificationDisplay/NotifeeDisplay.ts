import notifee, {
  AndroidImportance,
  AndroidStyle,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {
  checkNotifications,
  openSettings,
  requestNotifications,
  RESULTS,
} from 'react-native-permissions';
import type {
  LocalNotification,
  NotificationChannel,
  NotificationDisplay,
  PressListener,
} from './NotificationDisplay';

/** On Android, Notifee parses a notification's text as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;')
    : text;
}

/** Construct in the entry point: Notifee requires its background handler outside React. */
export class NotifeeDisplay implements NotificationDisplay {
  private pressListener: PressListener | null = null;
  private pendingPath: string | null = null;
  private readonly pressedIds = new Set<Notification['id']>();

  constructor() {
    notifee.onForegroundEvent(event => this.handleEvent(event));
    notifee.onBackgroundEvent(async event => this.handleEvent(event));
  }

  async checkPermission(): Promise<boolean> {
    const {status} = await checkNotifications();
    return status === RESULTS.GRANTED;
  }

  async requestPermission(): Promise<void> {
    await requestNotifications(['alert', 'sound']);
  }

  openSystemSettings(): Promise<void> {
    return openSettings('notifications');
  }

  createChannels(channels: NotificationChannel[]): Promise<void> {
    return notifee.createChannels(
      channels.map(({id, name, isUrgent}) => ({
        id,
        name,
        importance: isUrgent
          ? AndroidImportance.HIGH
          : AndroidImportance.DEFAULT,
        sound: 'default',
      })),
    );
  }

  async displayNotification({
    id,
    channelId,
    title,
    body,
    path,
  }: LocalNotification): Promise<void> {
    await notifee.displayNotification({
      id,
      title: escapeText(title),
      body: escapeText(body),
      data: {path},
      android: {
        channelId,
        smallIcon: 'ic_notification',
        showTimestamp: true,
        style: {type: AndroidStyle.BIGTEXT, text: escapeText(body)},
        // Without `pressAction`, a press does not open the app.
        pressAction: {id: 'default'},
      },
      ios: {sound: 'default', threadId: channelId},
    });
  }

  async cancelNotifications(notificationIds: string[]): Promise<void> {
    await Promise.all(
      notificationIds.map(id => notifee.cancelDisplayedNotification(id)),
    );
  }

  async cancelNotificationsByPath(path: string): Promise<void> {
    const displayedNotifications = await notifee.getDisplayedNotifications();
    await this.cancelNotifications(
      displayedNotifications
        .filter(({notification}) => notification.data?.path === path)
        .flatMap(({notification}) => notification.id ?? []),
    );
  }

  cancelAllNotifications(): Promise<void> {
    this.pendingPath = null;
    return notifee.cancelDisplayedNotifications();
  }

  setPressListener(listener: PressListener): () => void {
    this.pressListener = listener;
    this.deliverPendingPress();
    // iOS reports the press that launched the app as an event.
    if (Platform.OS === 'android') {
      notifee
        .getInitialNotification()
        .then(initial => this.handlePress(initial?.notification));
    }
    return () => {
      this.pressListener = null;
    };
  }

  private handleEvent({type, detail}: Event): void {
    if (type === EventType.PRESS) {
      this.handlePress(detail.notification);
    }
  }

  private handlePress(notification: Notification = {}): void {
    const path = notification.data?.path;
    // Android reports a cold start twice: as a background event and as the initial notification.
    if (typeof path !== 'string' || this.pressedIds.has(notification.id)) {
      return;
    }
    this.pressedIds.add(notification.id);
    this.pendingPath = path;
    this.deliverPendingPress();
  }

  private deliverPendingPress(): void {
    if (this.pressListener && this.pendingPath) {
      this.pressListener(this.pendingPath);
      this.pendingPath = null;
    }
  }
}
