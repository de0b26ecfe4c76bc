import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** `serverError` is a 5xx from the API itself. `unreachable` is any other transient error. */
export type RequestOutcome = 'completed' | 'serverError' | 'unreachable';

interface ConnectivityState {
  isNetworkConnected: boolean;
  isServerReachable: boolean;
  /** The names of the endpoints whose last response was a `serverError`. */
  failingEndpoints: Record<string, true>;
}

const initialState: ConnectivityState = {
  isNetworkConnected: true,
  isServerReachable: true,
  failingEndpoints: {},
};

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState,
  reducers: {
    networkChanged(state, action: PayloadAction<{isConnected: boolean}>) {
      state.isNetworkConnected = action.payload.isConnected;
    },
    requestSettled(
      state,
      action: PayloadAction<{endpoint: string; outcome: RequestOutcome}>,
    ) {
      const {endpoint, outcome} = action.payload;
      if (outcome === 'completed') {
        state.isServerReachable = true;
        delete state.failingEndpoints[endpoint];
      } else if (outcome === 'unreachable') {
        state.isServerReachable = false;
      } else if (!state.failingEndpoints[endpoint]) {
        // Only the first error counts, so that one broken endpoint cannot keep the app offline.
        state.isServerReachable = false;
        state.failingEndpoints[endpoint] = true;
      }
    },
  },
  selectors: {
    selectIsNetworkConnected: state => state.isNetworkConnected,
    selectIsOffline: state =>
      !state.isNetworkConnected || !state.isServerReachable,
  },
});

export const {networkChanged, requestSettled} = connectivitySlice.actions;
export const {selectIsNetworkConnected, selectIsOffline} =
  connectivitySlice.selectors;
