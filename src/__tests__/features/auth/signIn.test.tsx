import {fireEvent, screen} from '@testing-library/react-native';
import {FakeApi} from '../../support';
import {TOKENS} from '../../support/fixtures/account';
import {renderApp} from '../../support/renderApp';
import {submitSignInForm} from '../../support/submitSignInForm';

const NOT_SET_UP = 'Your access has not been set up; contact support';

function renderSignIn() {
  const api = new FakeApi().respond('POST /auth/login', TOKENS);
  return renderApp({api, isSignedIn: false});
}

it('opens Today after a successful sign-in', async () => {
  await renderSignIn();

  await submitSignInForm();

  expect(await screen.findByRole('tab', {name: 'Today'})).toBeSelected();
});

it('saves the tokens in the token store', async () => {
  const {dependencies} = await renderSignIn();

  await submitSignInForm();

  await screen.findByRole('tab', {name: 'Today'});
  expect(await dependencies.tokenStore.getTokens()).toEqual(TOKENS);
});

it('trims the e-mail but not the password', async () => {
  const {api} = await renderSignIn();

  await submitSignInForm(' ana@aurora.example ', ' secret ');

  expect(api.getRequests('POST /auth/login')[0].body).toEqual({
    email: 'ana@aurora.example',
    password: ' secret ',
  });
});

it.each([
  ['', 'secret', 'Enter your e-mail.'],
  ['ana.aurora', 'secret', 'Enter an e-mail like name@clinic.com.'],
  ['ana@aurora.example', '', 'Enter your password.'],
])(
  'rejects e-mail %p with password %p locally',
  async (email, password, error) => {
    const {api} = await renderSignIn();

    await submitSignInForm(email, password);

    expect(screen.getByText(error)).toBeOnTheScreen();
    expect(api.getRequests('POST /auth/login')).toEqual([]);
  },
);

it('keeps the input after a wrong password', async () => {
  const {api} = await renderSignIn();
  api.reject('POST /auth/login', 401, 'invalid_credentials');

  await submitSignInForm('ana@aurora.example');

  await screen.findByText('Incorrect e-mail or password.');
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(
    'ana@aurora.example',
  );
});

it('names the connection when the server is unreachable', async () => {
  const {api} = await renderSignIn();
  api.isReachable = false;

  await submitSignInForm();

  expect(await screen.findByText(/Can’t reach Baton/)).toBeOnTheScreen();
});

it('sends one request when the form is submitted twice', async () => {
  const {api} = await renderSignIn();
  api.neverRespond('POST /auth/login');

  await submitSignInForm();
  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  await submitSignInForm();

  expect(api.getRequests('POST /auth/login')).toHaveLength(1);
});

it('shows no tabs to a user without a business', async () => {
  const {api} = await renderSignIn();
  api.reject('GET /me', 403, 'business_not_set_up');

  await submitSignInForm();

  expect(await screen.findByText(NOT_SET_UP)).toBeOnTheScreen();
  expect(screen.queryAllByRole('tab')).toEqual([]);
});

it('reveals the password on request', async () => {
  await renderSignIn();

  fireEvent.press(screen.getByRole('button', {name: 'Show password'}));

  expect(screen.getByLabelText('Password')).toHaveProp(
    'secureTextEntry',
    false,
  );
});
