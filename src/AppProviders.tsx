import {useState, type ReactNode} from 'react';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import {DependenciesProvider, type AppDependencies} from '@core/dependencies';
import {ToastProvider} from '@shared/components';
import {createI18n, getDeviceLanguage} from '@shared/i18n';
import {ThemeProvider} from '@shared/theme';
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
  const [i18n] = useState(() => createI18n(getDeviceLanguage()));

  return (
    <DependenciesProvider value={dependencies}>
      <StoreProvider store={store}>
        <I18nextProvider i18n={i18n}>
          <ThemeProvider appearance="system">
            <GestureHandlerRootView>
              <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <ToastProvider>{children}</ToastProvider>
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </ThemeProvider>
        </I18nextProvider>
      </StoreProvider>
    </DependenciesProvider>
  );
}
