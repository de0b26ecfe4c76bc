import {act, screen} from '@testing-library/react-native';
import {HostedLoginError} from '@core/hostedLogin/HostedLogin';
import {TOKENS} from '../../support/fixtures/account';
import {getButton, pressButton} from '../../support/formControls';
import {renderApp} from '../../support/renderApp';

const BROWSER_BUTTON = 'Sign in with your browser';

async function startBrowserSignIn() {
  const app = await renderApp({isSignedIn: false});
  await pressButton(BROWSER_BUTTON);
  return {...app, request: app.dependencies.hostedLogin.requests[0]};
}

it('opens the hosted login in the language of the app', async () => {
  const {request} = await startBrowserSignIn();

  expect(request.language).toBe('en');
});

it('starts a session with the returned tokens', async () => {
  const {request, dependencies} = await startBrowserSignIn();

  await act(async () => request.resolve(TOKENS));

  expect(await screen.findByRole('tab', {name: 'Today'})).toBeSelected();
  expect(await dependencies.tokenStore.getTokens()).toEqual(TOKENS);
});

it('disables both sign-in buttons while the browser is open', async () => {
  await startBrowserSignIn();

  expect(getButton(BROWSER_BUTTON)).toBeDisabled();
  expect(getButton('Sign in')).toBeDisabled();
});

it('shows no error when the user closes the browser', async () => {
  const {request} = await startBrowserSignIn();

  await act(async () => request.resolve(null));

  expect(getButton(BROWSER_BUTTON)).toBeEnabled();
  expect(screen.queryByRole('alert')).toBeNull();
});

it('suggests the password form after a failure', async () => {
  const {request} = await startBrowserSignIn();

  await act(async () => request.reject(new HostedLoginError('Network error')));

  expect(screen.getByRole('alert')).toHaveTextContent(
    /Couldn’t sign in with your browser/,
  );
});

it('tells a user without a business that access is not set up', async () => {
  const {request, api} = await startBrowserSignIn();
  api.reject('GET /me', 403, 'business_not_set_up');

  await act(async () => request.resolve(TOKENS));

  expect(await screen.findByText(/access has not been set up/)).toBeVisible();
});
