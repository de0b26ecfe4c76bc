import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {AppDependencies} from '@core/dependencies';
import {SocketPushGateway} from '@core/push/SocketPushGateway';
import {SocketRealtimeClient} from '@core/realtime/SocketRealtimeClient';
import {version} from '../../package.json';
import {ConsoleCrashReporter} from '../fakes/ConsoleCrashReporter';
import {InMemoryWidgetStore} from '../fakes/InMemoryWidgetStore';
import {BannerNotificationDisplay} from './BannerNotificationDisplay';
import {BrowserAudioRecorder} from './BrowserAudioRecorder';
import {BrowserPermissions} from './BrowserPermissions';
import {CacheStorageFileSystem} from './CacheStorageFileSystem';
import {CssGradient} from './CssGradient';
import {FileInputMediaPicker} from './FileInputMediaPicker';
import {HtmlAudioPlayer} from './HtmlAudioPlayer';
import {HtmlDatePicker} from './HtmlDatePicker';
import {LocalStorageTokenStore} from './LocalStorageTokenStore';
import {PopupHostedLogin} from './PopupHostedLogin';

export async function createPreviewDependencies(
  apiUrl: string,
): Promise<AppDependencies> {
  const realtimeClient = new SocketRealtimeClient(apiUrl);
  const storage = createAsyncStorage('baton');

  return {
    apiUrl,
    appVersion: version,
    tokenStore: new LocalStorageTokenStore('baton.tokens'),
    signedOutTokenStore: new LocalStorageTokenStore('baton.signedOutTokens'),
    hostedLogin: new PopupHostedLogin(apiUrl),
    storage,
    realtimeClient,
    pushGateway: new SocketPushGateway(realtimeClient, storage),
    notificationDisplay: new BannerNotificationDisplay(),
    crashReporter: new ConsoleCrashReporter(),
    widgetStore: new InMemoryWidgetStore(),
    permissions: new BrowserPermissions(),
    mediaPicker: new FileInputMediaPicker(),
    audioRecorder: new BrowserAudioRecorder(),
    audioPlayer: new HtmlAudioPlayer(),
    fileSystem: await CacheStorageFileSystem.open(),
    Gradient: CssGradient,
    DatePicker: HtmlDatePicker,
  };
}
