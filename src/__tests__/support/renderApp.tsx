import {renderAsync, screen} from '@testing-library/react-native';
import {persistStore} from 'redux-persist';
import {OFFLINE_CACHE} from '@core/api/api.config';
import {App} from '../../../App';
import {createAppStore} from '../../store';
import {advanceTime} from './device';
import {
  createTestEnvironment,
  type EnvironmentOptions,
} from './testEnvironment';

// redux-persist serializes one state key per interval.
const PERSISTENCE_DELAY_MS = OFFLINE_CACHE.writeIntervalMs * 3;

interface AppOptions extends EnvironmentOptions {
  /** `false` is a fresh install. */
  isSignedIn?: boolean;
}

/** Renders the whole app, with its navigators and its persisted store. */
export async function renderApp({
  isSignedIn = true,
  ...options
}: AppOptions = {}) {
  const environment = createTestEnvironment(options);
  const {dependencies} = environment;

  if (isSignedIn) {
    const previousStore = createAppStore(dependencies);
    await new Promise<void>(resolve =>
      persistStore(previousStore, null, resolve),
    );
    await environment.seedSession(previousStore);
    await jest.advanceTimersByTimeAsync(PERSISTENCE_DELAY_MS);
  }

  async function launchApp() {
    await renderAsync(<App dependencies={dependencies} />);
    await advanceTime(0);
  }

  /** A cold start: only the storage and the token store survive. */
  async function restartApp() {
    await advanceTime(PERSISTENCE_DELAY_MS);
    await screen.unmountAsync();
    await launchApp();
  }

  await launchApp();
  return {...environment, restartApp};
}
