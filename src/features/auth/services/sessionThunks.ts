import {generatedApi, type Credentials} from '@core/api/generatedApi';
import {
  endSession,
  selectIsSignedIn,
  selectSessionUserId,
  sessionStarted,
  userDataCleared,
} from '@core/session';
import type {Tokens} from '@core/tokens/TokenStore';
import type {AppThunk} from '@shared/types';

const {endpoints, util} = generatedApi.injectEndpoints({
  endpoints: build => ({
    // The generated `signOut` endpoint would send the access token.
    revokeRefreshToken: build.mutation<unknown, string>({
      query: refreshToken => ({
        url: '/api/v1/auth/logout',
        method: 'POST',
        headers: {Authorization: `Bearer ${refreshToken}`},
      }),
    }),
  }),
});

export function fetchAccount() {
  return endpoints.getAccount.initiate(undefined, {
    subscribe: false,
    forceRefetch: true,
  });
}

/** Loads the account of `tokens` and opens the signed-in screens. Rejects with the request's error. */
export function startSession(tokens: Tokens): AppThunk<Promise<void>> {
  return async (dispatch, getState, {tokenStore}) => {
    await tokenStore.saveTokens(tokens);
    const {data: account, error} = await dispatch(fetchAccount());
    if (error || !account) {
      await tokenStore.clearTokens();
      throw error;
    }

    if (account.user.id !== selectSessionUserId(getState())) {
      dispatch(userDataCleared());
    }
    dispatch(sessionStarted({userId: account.user.id}));
  };
}

export function signIn(credentials: Credentials): AppThunk<Promise<void>> {
  return async dispatch => {
    const tokens = await dispatch(
      // `track: false` keeps the password and the tokens out of the store.
      endpoints.signIn.initiate({credentials}, {track: false}),
    ).unwrap();
    await dispatch(startSession(tokens));
  };
}

/** Leaves the user signed out if they close the browser. */
export function signInWithBrowser(language: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {hostedLogin}) => {
    const tokens = await hostedLogin.requestTokens(language);
    if (tokens) {
      await dispatch(startSession(tokens));
    }
  };
}

/** Does not wait for the server, so it also works offline. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {tokenStore}) => {
    const tokens = await tokenStore.getTokens();
    await dispatch(endSession('signedOut'));
    if (tokens) {
      dispatch(
        endpoints.revokeRefreshToken.initiate(tokens.refreshToken, {
          track: false,
        }),
      );
    }
  };
}

/** Reconciles the rehydrated store with the token store at launch. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {tokenStore}) => {
    if (!selectIsSignedIn(getState())) {
      // The app can stop before the cache is rewritten, and the iOS keychain outlives an uninstall.
      dispatch(util.resetApiState());
      await tokenStore.clearTokens();
      return;
    }
    // Android cannot decrypt the tokens after its keystore key is invalidated.
    const tokens = await tokenStore.getTokens().catch(() => null);
    if (!tokens) {
      await dispatch(endSession('expired'));
    }
  };
}
