import type {FetchBaseQueryError} from '@reduxjs/toolkit/query/react';
import type {HttpError} from './generatedApi';

function isFetchError(error: unknown): error is FetchBaseQueryError {
  return typeof error === 'object' && error !== null && 'status' in error;
}

/** Returns the server's error body, if `error` is a failed request that has one. */
export function getApiError(error: unknown): HttpError | undefined {
  const body = isFetchError(error) ? error.data : undefined;
  const hasCode = typeof body === 'object' && body !== null && 'code' in body;
  return hasCode ? (body as HttpError) : undefined;
}

export function getErrorCode(error: unknown): string | undefined {
  return getApiError(error)?.code;
}

/**
 * True for a network failure, a timeout, a 5xx response, and a response that is
 * not JSON, which comes from a proxy or a captive portal instead of the API.
 */
export function isTransientError(error: unknown): boolean {
  if (!isFetchError(error)) {
    return false;
  }
  switch (error.status) {
    case 'FETCH_ERROR':
    case 'TIMEOUT_ERROR':
    case 'PARSING_ERROR':
      return true;
    case 'CUSTOM_ERROR':
      return false;
    default:
      return error.status >= 500;
  }
}
