import notifee, {AndroidImportance} from '@notifee/react-native';
import {NotifeeDisplay} from '@core/notificationDisplay/NotifeeDisplay';
import {
  emitEvent,
  NATIVE_NOTIFICATION,
  NOTIFICATION,
  PATH,
  PRESS_DETAIL,
} from './notifeeFixtures';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

beforeEach(() => jest.clearAllMocks());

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
