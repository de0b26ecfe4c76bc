import notifee, {EventType, TriggerType} from '@notifee/react-native';
import {
  checkNotifications,
  openSettings,
  requestNotifications,
} from 'react-native-permissions';
import {NotifeeDisplay} from '@core/notificationDisplay/NotifeeDisplay';
import {
  emitEvent,
  NATIVE_NOTIFICATION,
  NOTIFICATION,
  PATH,
} from './notifeeFixtures';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

beforeEach(() => jest.clearAllMocks());

it.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
  'reports a press from %s',
  source => {
    const listener = jest.fn();
    new NotifeeDisplay().setPressListener(listener);

    emitEvent(source);

    expect(listener.mock.calls).toEqual([[PATH]]);
  },
);

it('holds a press until there is a listener', () => {
  const display = new NotifeeDisplay();
  const listener = jest.fn();

  emitEvent('onForegroundEvent');
  display.setPressListener(listener);

  expect(listener.mock.calls).toEqual([[PATH]]);
});

it('discards a held press when all notifications are cancelled', async () => {
  const display = new NotifeeDisplay();
  const listener = jest.fn();
  emitEvent('onForegroundEvent');

  await display.cancelAllNotifications();
  display.setPressListener(listener);

  expect(listener).not.toHaveBeenCalled();
});

it('ignores a dismissal', () => {
  const listener = jest.fn();
  new NotifeeDisplay().setPressListener(listener);

  emitEvent('onForegroundEvent', EventType.DISMISSED);

  expect(listener).not.toHaveBeenCalled();
});

it('cancels only the notifications of the given path', async () => {
  const displayed = [
    NATIVE_NOTIFICATION,
    {id: 'notification-2', data: {path: '/today'}},
  ];
  jest.mocked(notifee.getDisplayedNotifications).mockResolvedValueOnce(
    displayed.map(notification => ({
      notification,
      trigger: {type: TriggerType.TIMESTAMP, timestamp: 0},
    })),
  );

  await new NotifeeDisplay().cancelNotificationsByPath(PATH);

  expect(jest.mocked(notifee.cancelDisplayedNotification).mock.calls).toEqual([
    [NOTIFICATION.id],
  ]);
});

it.each([
  ['granted', true],
  ['denied', false],
  ['blocked', false],
] as const)('maps permission status %s to %s', async (status, expected) => {
  jest.mocked(checkNotifications).mockResolvedValueOnce({status, settings: {}});

  expect(await new NotifeeDisplay().checkPermission()).toBe(expected);
});

it('requests permission for alerts and sounds', async () => {
  await new NotifeeDisplay().requestPermission();

  expect(requestNotifications).toHaveBeenCalledWith(['alert', 'sound']);
});

it('opens the notification page of the system settings', async () => {
  await new NotifeeDisplay().openSystemSettings();

  expect(openSettings).toHaveBeenCalledWith('notifications');
});
