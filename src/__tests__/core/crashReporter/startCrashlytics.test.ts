import {getApps} from '@react-native-firebase/app';
import {getCrashlytics, recordError} from '@react-native-firebase/crashlytics';
import {startCrashlytics} from '@core/crashReporter/startCrashlytics';

jest.mock('@react-native-firebase/app', () => ({
  getApps: jest.fn(() => [{name: '[DEFAULT]'}]),
}));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const crashlytics = {} as ReturnType<typeof getCrashlytics>;
const crashlyticsHandler = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  // Like the library, the mock installs a global handler.
  jest.mocked(getCrashlytics).mockImplementation(() => {
    ErrorUtils.setGlobalHandler(crashlyticsHandler);
    return crashlytics;
  });
});

it('does not initialize Crashlytics in a build without a Firebase app', () => {
  jest.mocked(getApps).mockReturnValueOnce([]);

  startCrashlytics();

  expect(getCrashlytics).not.toHaveBeenCalled();
});

it('discards errors in a build without a Firebase app', () => {
  jest.mocked(getApps).mockReturnValueOnce([]);

  startCrashlytics().recordError(new Error('Failed'));

  expect(recordError).not.toHaveBeenCalled();
});

it('redacts a handled error', () => {
  startCrashlytics().recordError(new RangeError('Invalid +5531988124455'));

  expect(recordError).toHaveBeenCalledWith(
    crashlytics,
    new Error('RangeError'),
  );
});

it('redacts an uncaught error before the Crashlytics handler receives it', () => {
  startCrashlytics();

  ErrorUtils.getGlobalHandler()(new RangeError('Invalid +5531988124455'), true);

  expect(crashlyticsHandler).toHaveBeenCalledWith(
    new Error('RangeError'),
    true,
  );
});
