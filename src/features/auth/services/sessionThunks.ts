import {isTransientError} from '@core/api/apiError';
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
        bearerToken: refreshToken,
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
function startSession(tokens: Tokens): AppThunk<Promise<void>> {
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

/** Works offline, because it leaves the request to `useSessionRevocation`. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, dependencies) => {
    const {tokenStore, signedOutTokenStore, crashReporter} = dependencies;
    const tokens = await tokenStore.getTokens();
    if (tokens) {
      await signedOutTokenStore
        .saveTokens(tokens)
        .catch(error => crashReporter.recordError(error));
    }
    await dispatch(endSession('signedOut'));
  };
}

/** Ends the signed-out session on the server. A transient error keeps it for the next call. */
export function revokeSignedOutSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {signedOutTokenStore}) => {
    const tokens = await signedOutTokenStore.getTokens();
    if (!tokens) {
      return;
    }
    const {error} = await dispatch(
      endpoints.revokeRefreshToken.initiate(tokens.refreshToken, {
        track: false,
      }),
    );
    if (!isTransientError(error)) {
      await signedOutTokenStore.clearTokens();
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
