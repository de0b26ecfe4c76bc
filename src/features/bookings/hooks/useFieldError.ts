import {useErrorMessage} from '@shared/hooks';

import {getRejectedField, type RejectedField} from '../services/slot';

/** Returns the message of a failed request's `error` if it belongs under `field`. */
export function useFieldError(
  error: unknown,
  field: RejectedField,
): string | undefined {
  const getErrorMessage = useErrorMessage();
  return getRejectedField(error) === field ? getErrorMessage(error) : undefined;
}
