import {
  fetchBaseQuery,
  type BaseQueryApi,
  type BaseQueryFn,
  type FetchArgs,
  type FetchBaseQueryArgs,
  type FetchBaseQueryError,
} from '@reduxjs/toolkit/query/react';
import {
  requestSettled,
  type RequestOutcome,
} from '../connectivity/connectivitySlice';
import type {AppDependencies} from '../dependencies';
import {endSession} from '../session';
import type {Tokens, TokenStore} from '../tokens/TokenStore';
import {REQUEST_TIMEOUT_MS} from './api.config';
import {getErrorCode, isTransientError} from './apiError';
import type {TokenPair} from './generatedApi';

export interface ApiRequest extends FetchArgs {
  /** Replaces `fetch` for one request, such as an upload that reports progress. */
  fetchFn?: FetchBaseQueryArgs['fetchFn'];
  /** Replaces the session's access token. A 401 then causes no refresh. */
  bearerToken?: string;
}

interface RefreshResult {
  error?: FetchBaseQueryError;
}

const pendingRefreshes = new WeakMap<TokenStore, Promise<RefreshResult>>();

function getDependencies(api: BaseQueryApi): AppDependencies {
  return api.extra as AppDependencies;
}

function sendRequest(
  {fetchFn, bearerToken, ...request}: ApiRequest,
  api: BaseQueryApi,
) {
  const fetchQuery = fetchBaseQuery({
    baseUrl: getDependencies(api).apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    fetchFn,
    prepareHeaders: headers => {
      if (bearerToken) {
        headers.set('Authorization', `Bearer ${bearerToken}`);
      }
    },
  });
  return fetchQuery(request, api, {});
}

async function refreshTokens(
  rejectedTokens: Tokens,
  api: BaseQueryApi,
): Promise<RefreshResult> {
  const {tokenStore} = getDependencies(api);
  // An earlier refresh or a sign-out can replace the tokens at any await.
  const areTokensReplaced = async () =>
    (await tokenStore.getTokens())?.accessToken !== rejectedTokens.accessToken;

  if (await areTokensReplaced()) {
    return {};
  }
  const {data, error} = await sendRequest(
    {
      url: '/api/v1/auth/refresh',
      method: 'POST',
      bearerToken: rejectedTokens.refreshToken,
      // The refresh must outlive the request that started it.
      signal: undefined,
    },
    api,
  );
  if (await areTokensReplaced()) {
    return {};
  }

  if (!error) {
    await tokenStore.saveTokens(data as TokenPair);
  } else if (error.status === 401) {
    await api.dispatch(endSession('expired'));
  }
  return {error};
}

/** Concurrent 401 responses share one refresh. */
function refreshTokensOnce(
  rejectedTokens: Tokens,
  api: BaseQueryApi,
): Promise<RefreshResult> {
  const {tokenStore} = getDependencies(api);
  let pendingRefresh = pendingRefreshes.get(tokenStore);
  if (!pendingRefresh) {
    pendingRefresh = refreshTokens(rejectedTokens, api).finally(() =>
      pendingRefreshes.delete(tokenStore),
    );
    pendingRefreshes.set(tokenStore, pendingRefresh);
  }
  return pendingRefresh;
}

async function sendSessionRequest(request: ApiRequest, api: BaseQueryApi) {
  const {tokenStore} = getDependencies(api);
  const tokens = await tokenStore.getTokens();
  const result = await sendRequest(
    {...request, bearerToken: tokens?.accessToken},
    api,
  );
  if (result.error?.status !== 401 || !tokens) {
    return result;
  }

  const refresh = await refreshTokensOnce(tokens, api);
  if (refresh.error) {
    return {error: refresh.error};
  }
  const currentTokens = await tokenStore.getTokens();
  // The end of a session aborts its requests, so none is repeated as another user.
  return currentTokens && !api.signal.aborted
    ? sendRequest({...request, bearerToken: currentTokens.accessToken}, api)
    : result;
}

function getRequestOutcome(error: unknown): RequestOutcome {
  if (!isTransientError(error)) {
    return 'completed';
  }
  return getErrorCode(error) ? 'serverError' : 'unreachable';
}

export const baseQuery: BaseQueryFn<
  ApiRequest,
  unknown,
  FetchBaseQueryError
> = async (request, api) => {
  const result = request.bearerToken
    ? await sendRequest(request, api)
    : await sendSessionRequest(request, api);
  if (api.signal.aborted) {
    return result;
  }

  api.dispatch(
    requestSettled({
      endpoint: api.endpoint,
      outcome: getRequestOutcome(result.error),
    }),
  );
  if (getErrorCode(result.error) === 'business_not_set_up') {
    await api.dispatch(endSession('notSetUp'));
  }
  return result;
};
