import type {Dispatch} from '@reduxjs/toolkit';
import type {AppDependencies} from '../dependencies';
import {
  selectIsSignedIn,
  sessionEnded,
  userDataCleared,
  type SessionEndReason,
  type SessionState,
} from './sessionSlice';

/** An expired session keeps the drafts and the send queue for the user's next sign-in. */
export function endSession(reason: SessionEndReason) {
  return async (
    dispatch: Dispatch,
    getState: () => {session: SessionState},
    {tokenStore}: AppDependencies,
  ): Promise<void> => {
    if (!selectIsSignedIn(getState())) {
      return;
    }
    dispatch(sessionEnded(reason));
    if (reason !== 'expired') {
      dispatch(userDataCleared());
    }
    await tokenStore.clearTokens();
  };
}
