import type {ReactNode} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import {DependenciesProvider, type AppDependencies} from '@core/dependencies';
import {DisplaySettingsProvider} from '@features/settings';
import {ToastProvider} from '@shared/components';
import type {AppStore} from './store';

interface AppProvidersProps {
  dependencies: AppDependencies;
  store: AppStore;
  children: ReactNode;
}

export function AppProviders({
  dependencies,
  store,
  children,
}: AppProvidersProps) {
  return (
    <DependenciesProvider value={dependencies}>
      <StoreProvider store={store}>
        <DisplaySettingsProvider>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <ToastProvider>{children}</ToastProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </DisplaySettingsProvider>
      </StoreProvider>
    </DependenciesProvider>
  );
}
