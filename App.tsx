import {addListener} from '@reduxjs/toolkit';
import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {persistStore} from 'redux-persist';
import {PersistGate} from 'redux-persist/integration/react';
import {subscribeToDeviceState} from '@core/connectivity/subscribeToDeviceState';
import type {AppDependencies} from '@core/dependencies';
import {restoreSession} from '@features/auth';
import {messageQueued} from '@features/conversations';
import {ErrorBoundary} from '@features/recovery';
import {RootNavigator} from '@navigation/RootNavigator';
import {AppProviders} from './src/AppProviders';
import {createAppStore} from './src/store';

interface AppProps {
  dependencies: AppDependencies;
}

export function App({dependencies}: AppProps) {
  const [store] = useState(() => createAppStore(dependencies));
  const [persistor] = useState(() => persistStore(store));

  useEffect(
    () => subscribeToDeviceState(store.dispatch, dependencies.apiUrl),
    [store, dependencies],
  );

  useEffect(() => {
    // Writes are throttled by a timer, which stops while the app is suspended.
    const subscription = AppState.addEventListener('change', () =>
      persistor.flush(),
    );
    return () => subscription.remove();
  }, [persistor]);

  useEffect(() => {
    // After an offline restart, showing a queued message requires its cached thread.
    const unsubscribe = store.dispatch(
      addListener({
        actionCreator: messageQueued,
        effect: () => persistor.flush(),
      }),
    );
    return () => unsubscribe();
  }, [store, persistor]);

  return (
    <AppProviders dependencies={dependencies} store={store}>
      <PersistGate
        persistor={persistor}
        onBeforeLift={() => store.dispatch(restoreSession())}>
        <ErrorBoundary crashReporter={dependencies.crashReporter}>
          <RootNavigator />
        </ErrorBoundary>
      </PersistGate>
    </AppProviders>
  );
}
