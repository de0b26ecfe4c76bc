import {authorize} from 'react-native-app-auth';
import {REQUEST_TIMEOUT_MS} from '../api/api.config';
import type {Tokens} from '../tokens/TokenStore';
import {HostedLoginError, type HostedLogin} from './HostedLogin';
import {
  OAUTH_AUTHORIZATION_PATH,
  OAUTH_CLIENT_ID,
  OAUTH_REDIRECT_URI,
  OAUTH_TOKEN_PATH,
} from './hostedLogin.config';

// The library has no error code for a cancellation, so only the message identifies it.
const ANDROID_CANCELLATION_MESSAGES = [
  'User cancelled flow',
  'Data intent is null',
];
const IOS_ERROR_DOMAIN = 'org.openid.appauth.general';
/** `OIDErrorCodeUserCanceledAuthorizationFlow`, inside a localized message. */
const IOS_CANCELLATION_CODE = /-3\b/;

function isCancellation(message: string): boolean {
  return (
    ANDROID_CANCELLATION_MESSAGES.includes(message) ||
    (message.includes(IOS_ERROR_DOMAIN) && IOS_CANCELLATION_CODE.test(message))
  );
}

/** AppAuth opens the system browser, checks `state` and exchanges the code with PKCE. */
export class AppAuthHostedLogin implements HostedLogin {
  constructor(private readonly apiUrl: string) {}

  async requestTokens(language: string): Promise<Tokens | null> {
    try {
      const {accessToken, refreshToken} = await authorize({
        serviceConfiguration: {
          authorizationEndpoint: this.apiUrl + OAUTH_AUTHORIZATION_PATH,
          tokenEndpoint: this.apiUrl + OAUTH_TOKEN_PATH,
        },
        clientId: OAUTH_CLIENT_ID,
        redirectUrl: OAUTH_REDIRECT_URI,
        scopes: [],
        usePKCE: true,
        useNonce: false,
        additionalParameters: {ui_locales: language},
        connectionTimeoutSeconds: REQUEST_TIMEOUT_MS / 1000,
        // Skips the iOS alert about sharing cookies, which the page does not need.
        iosPrefersEphemeralSession: true,
        // On Android, AppAuth otherwise throws for a development server's address.
        dangerouslyAllowInsecureHttpRequests: this.apiUrl.startsWith('http://'),
      });
      return {accessToken, refreshToken};
    } catch (error) {
      const {message} = error as Error;
      if (isCancellation(message)) {
        return null;
      }
      throw new HostedLoginError(message);
    }
  }
}
