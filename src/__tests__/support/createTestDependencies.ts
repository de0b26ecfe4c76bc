import type {AppDependencies} from '@core/dependencies';
import {ConsoleCrashReporter} from '../../../dev/fakes/ConsoleCrashReporter';
import {FakeDatePicker} from '../../../dev/fakes/FakeDatePicker';
import {FakeGradient} from '../../../dev/fakes/FakeGradient';
import {FakeHostedLogin} from '../../../dev/fakes/FakeHostedLogin';
import {FakeRealtimeClient} from '../../../dev/fakes/FakeRealtimeClient';
import {InMemoryStorage} from '../../../dev/fakes/InMemoryStorage';
import {InMemoryTokenStore} from '../../../dev/fakes/InMemoryTokenStore';
import {InMemoryWidgetStore} from '../../../dev/fakes/InMemoryWidgetStore';

export function createTestDependencies() {
  return {
    apiUrl: 'https://baton.test',
    appVersion: '1.0.0',
    tokenStore: new InMemoryTokenStore(),
    hostedLogin: new FakeHostedLogin(),
    storage: new InMemoryStorage(),
    realtimeClient: new FakeRealtimeClient(),
    crashReporter: new ConsoleCrashReporter(),
    widgetStore: new InMemoryWidgetStore(),
    Gradient: FakeGradient,
    DatePicker: FakeDatePicker,
  } satisfies AppDependencies;
}

export type TestDependencies = ReturnType<typeof createTestDependencies>;
