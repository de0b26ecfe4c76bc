import {generatedApi} from '@core/api/generatedApi';
import {selectIsOffline} from '@core/connectivity/connectivitySlice';
import {endSession, selectIsSignedIn} from '@core/session';
import {createAppStore} from '../../../store';
import {buildErrorResponse} from '../../support';
import {TOKENS} from '../../support/fixtures/account';
import {createTestEnvironment} from '../../support/testEnvironment';

const NEW_TOKENS = {accessToken: 'access-2', refreshToken: 'refresh-2'};

const {endpoints} = generatedApi.injectEndpoints({
  endpoints: build => ({
    postItem: build.mutation<unknown, void>({
      query: () => ({url: '/api/v1/items', method: 'POST'}),
    }),
  }),
});

function resolveAfter<Value>(delayMs: number, value: Value): Promise<Value> {
  return new Promise(resolve => setTimeout(() => resolve(value), delayMs));
}

async function createSession({validToken = TOKENS.accessToken} = {}) {
  const {api, dependencies, seedSession} = createTestEnvironment();
  const store = createAppStore(dependencies);
  await seedSession(store);
  api.respond('POST /auth/refresh', NEW_TOKENS);
  api.respond('POST /items', ({bearerToken}) =>
    bearerToken === validToken
      ? {id: 'item-1'}
      : buildErrorResponse(401, 'unauthorized'),
  );
  const postItem = () => store.dispatch(endpoints.postItem.initiate());
  return {api, store, tokenStore: dependencies.tokenStore, postItem};
}

describe('with a valid access token', () => {
  it('sends it as the bearer token', async () => {
    const {api, postItem} = await createSession();

    await postItem();

    expect(api.getRequests('POST /items')).toMatchObject([
      {bearerToken: TOKENS.accessToken},
    ]);
  });

  it.each([
    [14_999, false],
    [15_000, true],
  ])(
    'after %i ms without a response, offline is %p',
    async (elapsedMs, expected) => {
      const {api, store, postItem} = await createSession();
      api.neverRespond('POST /items');

      postItem();
      await jest.advanceTimersByTimeAsync(elapsedMs);

      expect(selectIsOffline(store.getState())).toBe(expected);
    },
  );

  it.each([
    [409, false],
    [503, true],
  ])('after status %i, offline is %p', async (status, expected) => {
    const {api, store, postItem} = await createSession();
    api.reject('POST /items', status, 'error');

    await postItem();

    expect(selectIsOffline(store.getState())).toBe(expected);
  });

  it('keeps the session when a captive portal answers 401', async () => {
    const {api, store, postItem} = await createSession();
    api.respond('POST /items', () => new Response('<html>', {status: 401}));

    await postItem();

    expect(selectIsSignedIn(store.getState())).toBe(true);
    expect(selectIsOffline(store.getState())).toBe(true);
  });
});

describe('with an expired access token', () => {
  const options = {validToken: NEW_TOKENS.accessToken};

  it('refreshes the tokens and repeats the request', async () => {
    const {api, tokenStore, postItem} = await createSession(options);

    const result = await postItem();

    expect(result.data).toEqual({id: 'item-1'});
    expect(api.getRequests('POST /auth/refresh')).toMatchObject([
      {bearerToken: TOKENS.refreshToken},
    ]);
    expect(await tokenStore.getTokens()).toEqual(NEW_TOKENS);
  });

  it('shares one refresh between three concurrent requests', async () => {
    const {api, postItem} = await createSession(options);

    const results = await Promise.all([postItem(), postItem(), postItem()]);

    expect(results.filter(result => result.data)).toHaveLength(3);
    expect(api.getRequests('POST /auth/refresh')).toHaveLength(1);
  });

  it('refreshes only once when the new token is also rejected', async () => {
    const {api, postItem} = await createSession({validToken: 'none'});

    const result = await postItem();

    expect(result.error).toMatchObject({status: 401});
    expect(api.getRequests('POST /auth/refresh')).toHaveLength(1);
  });

  it('ends the session when the server rejects the refresh', async () => {
    const {api, store, tokenStore, postItem} = await createSession(options);
    api.reject('POST /auth/refresh', 401, 'unauthorized');

    await postItem();

    expect(selectIsSignedIn(store.getState())).toBe(false);
    expect(await tokenStore.getTokens()).toBeNull();
  });

  it('keeps the session and reports offline when the refresh times out', async () => {
    const {api, store, postItem} = await createSession(options);
    api.neverRespond('POST /auth/refresh');

    postItem();
    await jest.advanceTimersByTimeAsync(15_000);

    expect(selectIsSignedIn(store.getState())).toBe(true);
    expect(selectIsOffline(store.getState())).toBe(true);
  });

  it('keeps the session when the refresh answers 503', async () => {
    const {api, store, postItem} = await createSession(options);
    api.reject('POST /auth/refresh', 503, 'internal_error');

    await postItem();

    expect(selectIsSignedIn(store.getState())).toBe(true);
  });

  it('discards a refresh that completes after sign-out', async () => {
    const {api, store, tokenStore, postItem} = await createSession(options);
    api.respond('POST /auth/refresh', () => resolveAfter(1_000, NEW_TOKENS));
    postItem();
    await jest.advanceTimersByTimeAsync(500);

    await store.dispatch(endSession('signedOut'));
    await jest.advanceTimersByTimeAsync(500);

    expect(await tokenStore.getTokens()).toBeNull();
  });

  it("does not repeat a request with the next user's token", async () => {
    const {api, store, tokenStore, postItem} = await createSession(options);
    api.respond('POST /auth/refresh', () => resolveAfter(1_000, NEW_TOKENS));
    postItem();
    await jest.advanceTimersByTimeAsync(500);

    await store.dispatch(endSession('signedOut'));
    await tokenStore.saveTokens({accessToken: 'caio', refreshToken: 'caio'});
    await jest.advanceTimersByTimeAsync(500);

    expect(api.getRequests('POST /items')).toHaveLength(1);
  });
});
