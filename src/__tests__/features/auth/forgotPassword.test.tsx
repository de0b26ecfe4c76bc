import {screen} from '@testing-library/react-native';
import {FakeApi} from '../../support';
import {enterText, getButton, pressButton} from '../../support/formControls';
import {renderApp} from '../../support/renderApp';

const RESET_ROUTE = 'POST /auth/password-reset';
const EMAIL = 'ana@aurora.example';

async function openForgotPassword(typedEmail = EMAIL) {
  const api = new FakeApi().respond(RESET_ROUTE, {});
  await renderApp({api, isSignedIn: false});
  await enterText('E-mail', typedEmail);
  await pressButton('Forgot password?');
  return api;
}

it('keeps the e-mail that was typed on Sign in', async () => {
  await openForgotPassword();

  expect(getButton('Send link')).toBeVisible();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(EMAIL);
});

it('requests a link for the trimmed e-mail', async () => {
  const api = await openForgotPassword(` ${EMAIL} `);

  await pressButton('Send link');

  expect(api.getRequests(RESET_ROUTE)[0].body).toEqual({email: EMAIL});
});

it('confirms without saying whether the account exists', async () => {
  await openForgotPassword();

  await pressButton('Send link');

  expect(screen.getByText(/^If ana@aurora.example has/)).toBeVisible();
});

it('rejects an incomplete e-mail locally', async () => {
  const api = await openForgotPassword('ana.aurora');

  await pressButton('Send link');

  expect(
    screen.getByText('Enter an e-mail like name@clinic.com.'),
  ).toBeVisible();
  expect(api.getRequests(RESET_ROUTE)).toEqual([]);
});

it('explains the rate limit and keeps the e-mail', async () => {
  const api = await openForgotPassword();
  api.reject(RESET_ROUTE, 429, 'too_many_reset_requests');

  await pressButton('Send link');

  expect(screen.getByRole('alert')).toHaveTextContent(/Too many links/);
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(EMAIL);
});

it('sends one request for a double tap', async () => {
  const api = await openForgotPassword();
  api.neverRespond(RESET_ROUTE);

  await pressButton('Send link');
  await pressButton('Send link');

  expect(api.getRequests(RESET_ROUTE)).toHaveLength(1);
});

it('returns to the form when the e-mail did not arrive', async () => {
  await openForgotPassword();
  await pressButton('Send link');

  await pressButton('Didn’t get it? Try again');

  expect(getButton('Send link')).toBeEnabled();
});

it('returns to Sign in from the confirmation', async () => {
  await openForgotPassword();
  await pressButton('Send link');

  await pressButton('Back to sign in');

  expect(screen.getByText('Sign in to Baton')).toBeVisible();
});
