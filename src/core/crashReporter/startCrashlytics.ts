import {getApps} from '@react-native-firebase/app';
import {getCrashlytics, recordError} from '@react-native-firebase/crashlytics';
import type {CrashReporter} from './CrashReporter';
import {redactError} from './redactError';

/** Starts reporting uncaught errors, and returns the reporter for handled ones. */
export function startCrashlytics(): CrashReporter {
  // A build without Firebase's configuration file has no app, and getCrashlytics would throw.
  if (getApps().length === 0) {
    return {recordError: () => {}};
  }

  // getCrashlytics installs a global handler that sends each error's message.
  const crashlytics = getCrashlytics();
  const crashlyticsHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    crashlyticsHandler(redactError(error), isFatal),
  );

  return {recordError: error => recordError(crashlytics, redactError(error))};
}
