import {Platform} from 'react-native';
import {openSettings, request} from 'react-native-permissions';
import {NativePermissions} from '@core/permissions/NativePermissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const permissions = new NativePermissions();

afterEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.mocked(request).mockClear();
});

it.each([
  ['ios', 'camera', 'ios.permission.CAMERA'],
  ['ios', 'microphone', 'ios.permission.MICROPHONE'],
  ['ios', 'photos', 'ios.permission.PHOTO_LIBRARY'],
  ['android', 'camera', 'android.permission.CAMERA'],
  ['android', 'microphone', 'android.permission.RECORD_AUDIO'],
] as const)(
  'on %s, requests %s as %s',
  async (platform, permission, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await permissions.requestPermission(permission);

    expect(request).toHaveBeenCalledWith(expected);
  },
);

it('grants photos on Android without a prompt', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect(await permissions.requestPermission('photos')).toBe(true);
  expect(request).not.toHaveBeenCalled();
});

it.each([
  ['granted', true],
  ['limited', true],
  ['denied', false],
  ['blocked', false],
] as const)('maps the status %s to %s', async (status, expected) => {
  jest.mocked(request).mockResolvedValueOnce(status);

  expect(await permissions.requestPermission('photos')).toBe(expected);
});

it("opens the app's page in the system settings", async () => {
  await permissions.openSettings();

  expect(openSettings).toHaveBeenCalledWith('application');
});
