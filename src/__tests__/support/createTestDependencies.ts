import type {AppDependencies} from '@core/dependencies';
import {ConsoleCrashReporter} from '../../../dev/fakes/ConsoleCrashReporter';
import {FakeAudioPlayer} from '../../../dev/fakes/FakeAudioPlayer';
import {FakeAudioRecorder} from '../../../dev/fakes/FakeAudioRecorder';
import {FakeDatePicker} from '../../../dev/fakes/FakeDatePicker';
import {FakeGradient} from '../../../dev/fakes/FakeGradient';
import {FakeHostedLogin} from '../../../dev/fakes/FakeHostedLogin';
import {FakeMediaPicker} from '../../../dev/fakes/FakeMediaPicker';
import {FakePermissions} from '../../../dev/fakes/FakePermissions';
import {FakePushGateway} from '../../../dev/fakes/FakePushGateway';
import {FakeRealtimeClient} from '../../../dev/fakes/FakeRealtimeClient';
import {InMemoryFileSystem} from '../../../dev/fakes/InMemoryFileSystem';
import {InMemoryNotificationDisplay} from '../../../dev/fakes/InMemoryNotificationDisplay';
import {InMemoryStorage} from '../../../dev/fakes/InMemoryStorage';
import {InMemoryTokenStore} from '../../../dev/fakes/InMemoryTokenStore';
import {InMemoryWidgetStore} from '../../../dev/fakes/InMemoryWidgetStore';

export function createTestDependencies() {
  const storage = new InMemoryStorage();
  const realtimeClient = new FakeRealtimeClient();

  return {
    apiUrl: 'https://baton.test',
    appVersion: '1.0.0',
    tokenStore: new InMemoryTokenStore(),
    signedOutTokenStore: new InMemoryTokenStore(),
    hostedLogin: new FakeHostedLogin(),
    storage,
    realtimeClient,
    pushGateway: new FakePushGateway(realtimeClient, storage),
    notificationDisplay: new InMemoryNotificationDisplay(),
    crashReporter: new ConsoleCrashReporter(),
    widgetStore: new InMemoryWidgetStore(),
    permissions: new FakePermissions(),
    mediaPicker: new FakeMediaPicker(),
    audioRecorder: new FakeAudioRecorder(),
    audioPlayer: new FakeAudioPlayer(),
    fileSystem: new InMemoryFileSystem(),
    Gradient: FakeGradient,
    DatePicker: FakeDatePicker,
  } satisfies AppDependencies;
}

export type TestDependencies = ReturnType<typeof createTestDependencies>;
