import NativeBatonBuildConfig from './NativeBatonBuildConfig';

export interface BuildConfig {
  /** The server's origin, without a trailing slash. */
  apiUrl: string;
  appVersion: string;
}

/** Reads the values that Gradle or Xcode compiled into the app. */
export function readBuildConfig(): BuildConfig {
  return {
    apiUrl: NativeBatonBuildConfig.getApiUrl().replace(/\/+$/, ''),
    appVersion: NativeBatonBuildConfig.getAppVersion(),
  };
}
