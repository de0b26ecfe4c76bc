import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {userDataCleared} from '@core/session';
import {VISIT_TIMEOUT_MS} from '../today.config';

/** Times are epoch milliseconds. */
interface VisitState {
  startedAt: number | null;
  lastActiveAt: number;
}

const initialState: VisitState = {startedAt: null, lastActiveAt: 0};

export const visitSlice = createSlice({
  name: 'visit',
  initialState,
  reducers: {
    foregroundEntered(state, {payload: now}: PayloadAction<number>) {
      const hasTimedOut = now - state.lastActiveAt >= VISIT_TIMEOUT_MS;
      if (state.startedAt === null || hasTimedOut) {
        state.startedAt = now;
      }
      state.lastActiveAt = now;
    },
    foregroundLeft(state, {payload: now}: PayloadAction<number>) {
      state.lastActiveAt = now;
    },
  },
  extraReducers: builder => {
    builder.addCase(userDataCleared, () => initialState);
  },
  selectors: {
    selectVisitId: state => String(state.startedAt),
  },
});

export const {foregroundEntered, foregroundLeft} = visitSlice.actions;
export const {selectVisitId} = visitSlice.selectors;
