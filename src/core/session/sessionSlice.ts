import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export type SessionEndReason = 'signedOut' | 'expired' | 'notSetUp';

export interface SessionState {
  isSignedIn: boolean;
  /** The user whose data is on the device. It outlives an expired session. */
  userId: string | null;
  endReason: SessionEndReason | null;
}

const initialState: SessionState = {
  isSignedIn: false,
  userId: null,
  endReason: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted(state, action: PayloadAction<{userId: string}>) {
      state.isSignedIn = true;
      state.userId = action.payload.userId;
      state.endReason = null;
    },
    sessionEnded(state, action: PayloadAction<SessionEndReason>) {
      state.isSignedIn = false;
      state.endReason = action.payload;
    },
    /** Every slice that holds a user's data resets on this action. */
    userDataCleared(state) {
      state.userId = null;
    },
  },
  selectors: {
    selectIsSignedIn: state => state.isSignedIn,
    selectSessionUserId: state => state.userId,
    selectSessionEndReason: state => state.endReason,
  },
});

export const {sessionStarted, sessionEnded, userDataCleared} =
  sessionSlice.actions;
export const {selectIsSignedIn, selectSessionUserId, selectSessionEndReason} =
  sessionSlice.selectors;
