import notifee, {
  AndroidImportance,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {
  checkNotifications,
  openSettings,
  requestNotifications,
} from 'react-native-permissions';
import {NotifeeDisplay} from '@core/notificationDisplay/NotifeeDisplay';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const PATH = '/conversations/conversation-marina';
const NOTIFICATION = {
  id: 'notification-1',
  channelId: 'client_message',
  title: 'Marina & Davi',
  body: 'Is <b>3 pm</b> free?',
  path: PATH,
};
const NATIVE_NOTIFICATION = {id: NOTIFICATION.id, data: {path: PATH}};
const PRESS_DETAIL = {
  notification: NATIVE_NOTIFICATION,
  pressAction: {id: 'default'},
};

function emitEvent(
  source: 'onForegroundEvent' | 'onBackgroundEvent',
  type = EventType.PRESS,
) {
  const [[observer]] = jest.mocked(notifee[source]).mock.calls;
  observer({type, detail: PRESS_DETAIL});
}

beforeEach(() => jest.clearAllMocks());

describe('on Android', () => {
  let platform: jest.ReplaceProperty<typeof Platform.OS>;
  beforeEach(() => {
    platform = jest.replaceProperty(Platform, 'OS', 'android');
  });
  afterEach(() => platform.restore());

  it('gives only urgent channels high importance', async () => {
    await new NotifeeDisplay().createChannels([
      {id: 'waiting', name: 'Waiting', isUrgent: true},
      {id: 'summary', name: 'Summary', isUrgent: false},
    ]);

    expect(jest.mocked(notifee.createChannels).mock.calls[0][0]).toMatchObject([
      {id: 'waiting', name: 'Waiting', importance: AndroidImportance.HIGH},
      {id: 'summary', name: 'Summary', importance: AndroidImportance.DEFAULT},
    ]);
  });

  it('displays a pressable notification on its channel', async () => {
    await new NotifeeDisplay().displayNotification(NOTIFICATION);

    expect(
      jest.mocked(notifee.displayNotification).mock.calls[0][0],
    ).toMatchObject({
      ...NATIVE_NOTIFICATION,
      android: {
        channelId: 'client_message',
        smallIcon: 'ic_notification',
        pressAction: {id: 'default'},
      },
    });
  });

  it('escapes HTML in the text', async () => {
    await new NotifeeDisplay().displayNotification(NOTIFICATION);

    expect(notifee.displayNotification).toHaveBeenCalledWith(
      expect.objectContaining({
        title: 'Marina &amp; Davi',
        body: 'Is &lt;b&gt;3 pm&lt;/b&gt; free?',
      }),
    );
  });

  it('reports the notification that launched the app', async () => {
    jest
      .mocked(notifee.getInitialNotification)
      .mockResolvedValueOnce(PRESS_DETAIL);
    const listener = jest.fn();

    new NotifeeDisplay().setPressListener(listener);
    await jest.advanceTimersByTimeAsync(0);

    expect(listener.mock.calls).toEqual([[PATH]]);
  });

  it('reports a launch once when it is also a background event', async () => {
    jest
      .mocked(notifee.getInitialNotification)
      .mockResolvedValueOnce(PRESS_DETAIL);
    const display = new NotifeeDisplay();
    const listener = jest.fn();

    emitEvent('onBackgroundEvent');
    display.setPressListener(listener);
    await jest.advanceTimersByTimeAsync(0);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

it('displays the text verbatim on iOS', async () => {
  await new NotifeeDisplay().displayNotification(NOTIFICATION);

  expect(notifee.displayNotification).toHaveBeenCalledWith(
    expect.objectContaining({
      title: NOTIFICATION.title,
      body: NOTIFICATION.body,
    }),
  );
});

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
  jest
    .mocked(notifee.getDisplayedNotifications)
    .mockResolvedValueOnce(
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
