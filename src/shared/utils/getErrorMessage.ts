import type {TFunction} from 'i18next';
import {getApiError, isTransientError} from '@core/api/apiError';
import {NAMESPACES} from '../i18n';

/**
 * Translates a failed request. The message is `errors.<code>` of the first
 * namespace that defines it, interpolated with the error's `details`.
 */
export function getErrorMessage(error: unknown, t: TFunction): string {
  const defaultValue = t(
    isTransientError(error) ? 'errors.unreachable' : 'errors.unknown',
  );
  const apiError = getApiError(error);
  if (!apiError) {
    return defaultValue;
  }
  return t(`errors.${apiError.code}`, {
    ns: NAMESPACES,
    replace: apiError.details,
    defaultValue,
  });
}
