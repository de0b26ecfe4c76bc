import notifee from '@notifee/react-native';
import {NotifeeDisplay} from '@core/notificationDisplay/NotifeeDisplay';
import {NOTIFICATION} from './notifeeFixtures';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

it('displays the text verbatim on iOS', async () => {
  await new NotifeeDisplay().displayNotification(NOTIFICATION);

  expect(notifee.displayNotification).toHaveBeenCalledWith(
    expect.objectContaining({
      title: NOTIFICATION.title,
      body: NOTIFICATION.body,
    }),
  );
});
