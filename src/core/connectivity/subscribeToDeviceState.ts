import NetInfo from '@react-native-community/netinfo';
import type {Dispatch} from '@reduxjs/toolkit';
import {setupListeners} from '@reduxjs/toolkit/query/react';
import {AppState} from 'react-native';
import {networkChanged} from './connectivitySlice';

/** Reports network and foreground changes to the store. Returns the unsubscribe function. */
export function subscribeToDeviceState(
  dispatch: Dispatch,
  apiUrl: string,
): () => void {
  // The default reachability URL belongs to a third party.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async response => response.ok,
  });

  return setupListeners(dispatch, (_dispatch, actions) => {
    const unsubscribeFromNetwork = NetInfo.addEventListener(network => {
      // `network.isConnected` is null while the state is unknown.
      const isConnected = network.isConnected !== false;
      dispatch(networkChanged({isConnected}));
      dispatch(isConnected ? actions.onOnline() : actions.onOffline());
    });
    const appStateSubscription = AppState.addEventListener('change', status => {
      dispatch(status === 'active' ? actions.onFocus() : actions.onFocusLost());
    });

    return () => {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  });
}
