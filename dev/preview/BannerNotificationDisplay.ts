import type {LocalNotification} from '@core/notificationDisplay/NotificationDisplay';
import {InMemoryNotificationDisplay} from '../fakes/InMemoryNotificationDisplay';

const BANNER_DURATION_MS = 6_000;
const BANNER_STYLE = `
  position: fixed; z-index: 10000; top: max(8px, env(safe-area-inset-top)); left: 8px;
  width: calc(100% - 16px); padding: 12px 16px; border: 0; border-radius: 20px;
  background: #374151; color: #ffffff; box-shadow: 0 8px 24px #00000040;
  font: 14px/20px Inter-Regular; text-align: left; cursor: pointer`;
const TITLE_STYLE = 'font-family: Inter-SemiBold';

/** Shows the newest notification as a banner over the preview, as a phone would. */
export class BannerNotificationDisplay extends InMemoryNotificationDisplay {
  hasPermission = localStorage.getItem('notificationPermission') !== 'denied';
  private readonly banner = document.createElement('button');

  async displayNotification(notification: LocalNotification): Promise<void> {
    this.setNotifications([...this.notifications, notification]);
    setTimeout(
      () => this.cancelNotifications([notification.id]),
      BANNER_DURATION_MS,
    );
  }

  protected setNotifications(notifications: LocalNotification[]): void {
    super.setNotifications(notifications);
    const newestNotification = notifications.at(-1);
    if (newestNotification) {
      this.showBanner(newestNotification);
    } else {
      this.banner.remove();
    }
  }

  private showBanner(notification: LocalNotification): void {
    const title = document.createElement('div');
    title.style.cssText = TITLE_STYLE;
    title.textContent = notification.title;

    this.banner.style.cssText = BANNER_STYLE;
    this.banner.ariaLabel = 'Notification';
    this.banner.onclick = () => this.pressNotification(notification);
    this.banner.replaceChildren(title, notification.body);
    document.body.append(this.banner);
  }
}
