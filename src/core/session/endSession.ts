import type {Dispatch} from '@reduxjs/toolkit';
import type {AppDependencies} from '../dependencies';
import {
  sessionEnded,
  userDataCleared,
  type SessionEndReason,
} from './sessionSlice';

/** An expired session keeps the drafts and the send queue for the user's next sign-in. */
export function endSession(reason: SessionEndReason) {
  return async (
    dispatch: Dispatch,
    _getState: unknown,
    {tokenStore}: AppDependencies,
  ): Promise<void> => {
    dispatch(sessionEnded(reason));
    if (reason !== 'expired') {
      dispatch(userDataCleared());
    }
    await tokenStore.clearTokens();
  };
}
