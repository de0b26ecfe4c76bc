import {authorize, type AuthorizeResult} from 'react-native-app-auth';
import {AppAuthHostedLogin} from '@core/hostedLogin/AppAuthHostedLogin';
import {HostedLoginError} from '@core/hostedLogin/HostedLogin';
import {TOKENS} from '../../support/fixtures/account';

jest.mock('react-native-app-auth', () => ({authorize: jest.fn()}));

const AUTHORIZE_RESULT: AuthorizeResult = {
  ...TOKENS,
  accessTokenExpirationDate: '2027-01-08T13:57:00Z',
  authorizationCode: '',
  idToken: '',
  scopes: [],
  tokenType: 'Bearer',
};

const authorizeMock = jest.mocked(authorize);
const hostedLogin = new AppAuthHostedLogin('https://baton.test');

beforeEach(() => {
  authorizeMock.mockReset().mockResolvedValue(AUTHORIZE_RESULT);
});

it('returns only the token pair', async () => {
  expect(await hostedLogin.requestTokens('en')).toEqual(TOKENS);
});

it('requests a code with PKCE from the server, in the given language', async () => {
  await hostedLogin.requestTokens('pt-BR');

  expect(authorizeMock.mock.calls[0][0]).toMatchObject({
    serviceConfiguration: {
      authorizationEndpoint: 'https://baton.test/oauth/authorize',
      tokenEndpoint: 'https://baton.test/oauth/token',
    },
    clientId: 'baton-app',
    redirectUrl: 'com.baton.console://oauth/callback',
    usePKCE: true,
    additionalParameters: {ui_locales: 'pt-BR'},
  });
});

it.each([
  ['https://baton.test', false],
  ['http://localhost:5001', true],
])('for %s, sets plain HTTP permission to %s', async (apiUrl, expected) => {
  await new AppAuthHostedLogin(apiUrl).requestTokens('en');

  expect(authorizeMock.mock.calls[0][0]).toMatchObject({
    dangerouslyAllowInsecureHttpRequests: expected,
  });
});

it.each([
  'User cancelled flow',
  'Data intent is null',
  'The operation couldn’t be completed. (org.openid.appauth.general error -3.)',
  'No se pudo completar la operación. (Error de org.openid.appauth.general -3).',
])('treats %p as a cancellation', async message => {
  authorizeMock.mockRejectedValue(new Error(message));

  expect(await hostedLogin.requestTokens('en')).toBeNull();
});

it.each([
  'Network error',
  'The operation couldn’t be completed. (org.openid.appauth.general error -5.)',
])('treats %p as a failure', async message => {
  authorizeMock.mockRejectedValue(new Error(message));

  await expect(hostedLogin.requestTokens('en')).rejects.toBeInstanceOf(
    HostedLoginError,
  );
});
