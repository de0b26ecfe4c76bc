import {fireEvent, screen} from '@testing-library/react-native';
import {OFFLINE_RETRY_INTERVAL_MS} from '@core/api/api.config';
import {advanceTime, openLink} from '../../support';
import {CONVERSATION_LINK, createInboxApi} from '../../support/createInboxApi';
import {buildAccount, buildUser, TOKENS} from '../../support/fixtures/account';
import {renderApp} from '../../support/renderApp';
import {submitSignInForm} from '../../support/submitSignInForm';

const SEND_ROUTE = 'POST /conversations/{id}/messages';
const UNSENT_TEXT = 'See you tomorrow';

type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

async function queueMessageOffline({setNetworkConnected}: RenderedApp) {
  await openLink(CONVERSATION_LINK);
  const composer = await screen.findByLabelText('Message');
  await setNetworkConnected(false);
  fireEvent.changeText(composer, UNSENT_TEXT);
  fireEvent.press(screen.getByRole('button', {name: 'Send'}));
}

async function expireSession({api, setNetworkConnected}: RenderedApp) {
  api.reject(SEND_ROUTE, 401, 'unauthorized');
  api.reject('POST /auth/refresh', 401, 'unauthorized');
  await setNetworkConnected(true);
  await screen.findByText('Your session has expired. Sign in again.');
  api.neverRespond(SEND_ROUTE);
}

async function pressSignOut() {
  await openLink('baton://settings');
  fireEvent.press(await screen.findByRole('button', {name: 'Sign out'}));
  await advanceTime(100);
}

async function readStoredText({dependencies}: RenderedApp) {
  await advanceTime(2_000);
  return [...dependencies.storage.items.values()].join();
}

describe('at launch', () => {
  it('restores the session', async () => {
    const app = await renderApp({api: createInboxApi(), isSignedIn: false});
    await submitSignInForm();

    await app.restartApp();

    expect(screen.getByRole('tab', {name: 'Today'})).toBeOnTheScreen();
  });

  it('shows Sign in when the tokens are missing', async () => {
    const app = await renderApp({api: createInboxApi()});
    await app.dependencies.tokenStore.clearTokens();

    await app.restartApp();

    expect(screen.getByText('Sign in to Baton')).toBeOnTheScreen();
  });

  it('shows Sign in when the tokens cannot be read', async () => {
    const app = await renderApp({api: createInboxApi()});
    await screen.findByText('Waiting for team');
    // The prefetch requests must finish first, or one of them would receive the rejection.
    await advanceTime(5_000);
    jest
      .spyOn(app.dependencies.tokenStore, 'getTokens')
      .mockRejectedValueOnce(new Error('Decryption failed'));

    await app.restartApp();

    expect(screen.getByText('Sign in to Baton')).toBeOnTheScreen();
  });

  it('discards tokens left by a previous installation', async () => {
    const {dependencies, restartApp} = await renderApp({isSignedIn: false});
    await dependencies.tokenStore.saveTokens(TOKENS);

    await restartApp();

    expect(await dependencies.tokenStore.getTokens()).toBeNull();
  });
});

describe('sign-out', () => {
  it('revokes the refresh token', async () => {
    const {api} = await renderApp({api: createInboxApi()});

    await pressSignOut();

    expect(api.getRequests('POST /auth/logout')).toMatchObject([
      {bearerToken: TOKENS.refreshToken},
    ]);
  });

  it('closes the socket', async () => {
    const {dependencies} = await renderApp({api: createInboxApi()});
    expect(dependencies.realtimeClient.isConnected).toBe(true);

    await pressSignOut();

    expect(dependencies.realtimeClient.isConnected).toBe(false);
  });

  it('works offline', async () => {
    const app = await renderApp({api: createInboxApi()});
    await app.setNetworkConnected(false);

    await pressSignOut();

    expect(screen.getByText('Sign in to Baton')).toBeOnTheScreen();
    expect(await app.dependencies.tokenStore.getTokens()).toBeNull();
  });

  it('revokes the refresh token later when it happens offline', async () => {
    const app = await renderApp({api: createInboxApi()});
    await app.setNetworkConnected(false);
    await pressSignOut();
    await app.restartApp();

    await app.setNetworkConnected(true);
    await advanceTime(OFFLINE_RETRY_INTERVAL_MS);

    expect(app.api.getRequests('POST /auth/logout')).toMatchObject([
      {bearerToken: TOKENS.refreshToken},
    ]);
  });

  it.each([
    [401, null],
    [503, TOKENS],
  ])('leaves, after status %i, %p to revoke', async (status, expected) => {
    const api = createInboxApi().reject('POST /auth/logout', status, 'error');
    const {dependencies} = await renderApp({api});

    await pressSignOut();
    await advanceTime(100);

    expect(await dependencies.signedOutTokenStore.getTokens()).toEqual(
      expected,
    );
  });

  it('asks first when a message is unsent', async () => {
    const app = await renderApp({api: createInboxApi()});
    await queueMessageOffline(app);

    await pressSignOut();

    expect(screen.getByText(/1 message hasn’t been sent/)).toBeOnTheScreen();
    expect(await app.dependencies.tokenStore.getTokens()).toEqual(TOKENS);
  });

  it('removes the cache, the drafts and the send queue from storage', async () => {
    const app = await renderApp({api: createInboxApi()});
    await queueMessageOffline(app);
    fireEvent.changeText(screen.getByLabelText('Message'), 'Half a sentence');
    const userData = new RegExp(`Marina|Half a sentence|${UNSENT_TEXT}`, 'g');
    expect(new Set((await readStoredText(app)).match(userData)).size).toBe(3);

    await pressSignOut();
    const [confirmButton] = screen
      .getAllByRole('button', {name: 'Sign out'})
      .slice(-1);
    fireEvent.press(confirmButton);

    expect(await readStoredText(app)).not.toMatch(userData);
  });
});

describe('after the session expires', () => {
  it('sends the queued message when the same user signs in', async () => {
    const app = await renderApp({api: createInboxApi()});
    await queueMessageOffline(app);
    await expireSession(app);

    await submitSignInForm();
    await advanceTime(10_000);

    const [rejectedRequest, ...laterRequests] = app.api.getRequests(SEND_ROUTE);
    expect(laterRequests).toMatchObject([{body: rejectedRequest.body}]);
  });

  it('discards the queued message when another user signs in', async () => {
    const app = await renderApp({api: createInboxApi()});
    await queueMessageOffline(app);
    await expireSession(app);
    app.api.respond(
      'GET /me',
      buildAccount({user: buildUser({id: 'user-caio'})}),
    );

    await submitSignInForm('caio@nova.example');

    expect(await readStoredText(app)).not.toContain(UNSENT_TEXT);
    expect(app.api.getRequests(SEND_ROUTE)).toHaveLength(1);
  });
});

describe('when the user is removed from the business', () => {
  async function renderRemovedUser() {
    const app = await renderApp({api: createInboxApi()});
    fireEvent.press(screen.getByRole('tab', {name: 'Conversations'}));
    await screen.findByText('Marina Costa');
    expect(await readStoredText(app)).toContain('Marina');
    app.api.reject('GET /me', 403, 'business_not_set_up');
    app.realtime.simulateReconnect();
    return app;
  }

  it('shows that access is not set up', async () => {
    await renderRemovedUser();

    expect(
      await screen.findByText(/Your access has not been set up/),
    ).toBeOnTheScreen();
  });

  it('removes the cached data from storage', async () => {
    const app = await renderRemovedUser();

    expect(await readStoredText(app)).not.toContain('Marina');
  });
});
