import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: {isNetworkConnected: true, isServerReachable: true},
  reducers: {
    networkChanged(state, action: PayloadAction<{isConnected: boolean}>) {
      state.isNetworkConnected = action.payload.isConnected;
    },
    requestSettled(state, action: PayloadAction<{isServerReachable: boolean}>) {
      state.isServerReachable = action.payload.isServerReachable;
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
