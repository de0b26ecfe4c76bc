import {act} from '@testing-library/react-native';
import {generatedApi, type Business, type User} from '@core/api/generatedApi';
import type {RealtimeEventName, RealtimeEvents} from '@core/realtime';
import {sessionStarted} from '@core/session';
import type {Language} from '@shared/i18n';
import type {AppStore} from '../../store';
import {
  createTestDependencies,
  type TestDependencies,
} from './createTestDependencies';
import {emitNetworkState, mockDevice} from './device';
import {FakeApi} from './FakeApi';
import {buildBusiness, buildUser, TOKENS} from './fixtures/account';

export interface EnvironmentOptions {
  api?: FakeApi;
  dependencies?: Partial<TestDependencies>;
  user?: Partial<User>;
  business?: Partial<Business>;
  language?: Language;
  /** The link that launched the app. */
  initialUrl?: string;
}

/** Installs the fake API and device, and returns the controls that tests use. */
export function createTestEnvironment(options: EnvironmentOptions = {}) {
  const {api = new FakeApi(), language = 'en', initialUrl = null} = options;
  const dependencies = {...createTestDependencies(), ...options.dependencies};
  const {realtimeClient, tokenStore} = dependencies;
  const account = {
    user: buildUser(options.user),
    business: buildBusiness(options.business),
  };

  api.respondByDefault('GET /me', account);
  globalThis.fetch = api.fetch as typeof fetch;
  mockDevice({language, initialUrl});

  return {
    api,
    dependencies,
    realtime: {
      emit<Name extends RealtimeEventName>(
        eventName: Name,
        payload: RealtimeEvents[Name],
      ) {
        act(() => realtimeClient.emit(eventName, payload));
      },
      simulateReconnect() {
        act(() => realtimeClient.simulateReconnect());
      },
    },
    /** `false` is airplane mode. */
    async setNetworkConnected(isConnected: boolean) {
      api.isReachable = isConnected;
      await emitNetworkState(isConnected);
    },
    async seedSession(store: AppStore) {
      await tokenStore.saveTokens(TOKENS);
      store.dispatch(
        generatedApi.util.upsertQueryEntries([
          {endpointName: 'getAccount', arg: undefined, value: account},
        ]),
      );
      store.dispatch(sessionStarted({userId: account.user.id}));
    },
  };
}
