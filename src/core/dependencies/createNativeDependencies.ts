import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {NitroAudioPlayer} from '../audio/NitroAudioPlayer';
import {NitroAudioRecorder} from '../audio/NitroAudioRecorder';
import {readBuildConfig} from '../buildConfig/readBuildConfig';
import {NativeDatePicker} from '../datePicker/NativeDatePicker';
import {NativeFileSystem} from '../fileSystem/NativeFileSystem';
import {NativeGradient} from '../gradient/NativeGradient';
import {AppAuthHostedLogin} from '../hostedLogin/AppAuthHostedLogin';
import {NativeMediaPicker} from '../mediaPicker/NativeMediaPicker';
import {NotifeeDisplay} from '../notificationDisplay/NotifeeDisplay';
import {NativePermissions} from '../permissions/NativePermissions';
import {SocketPushGateway} from '../push/SocketPushGateway';
import {SocketRealtimeClient} from '../realtime/SocketRealtimeClient';
import {KeychainTokenStore} from '../tokens/KeychainTokenStore';
import {TurboModuleWidgetStore} from '../widgetStore/TurboModuleWidgetStore';
import type {AppDependencies} from './AppDependencies';

/** The adapters that the release and development entry points share. */
export function createNativeDependencies(): Omit<
  AppDependencies,
  'crashReporter'
> {
  const {apiUrl, appVersion} = readBuildConfig();
  const realtimeClient = new SocketRealtimeClient(apiUrl);
  const storage = createAsyncStorage('baton');

  return {
    apiUrl,
    appVersion,
    tokenStore: new KeychainTokenStore('com.baton.console.tokens'),
    signedOutTokenStore: new KeychainTokenStore(
      'com.baton.console.signedOutTokens',
    ),
    hostedLogin: new AppAuthHostedLogin(apiUrl),
    storage,
    realtimeClient,
    pushGateway: new SocketPushGateway(realtimeClient, storage),
    notificationDisplay: new NotifeeDisplay(),
    widgetStore: new TurboModuleWidgetStore(),
    permissions: new NativePermissions(),
    mediaPicker: new NativeMediaPicker(),
    audioRecorder: new NitroAudioRecorder(),
    audioPlayer: new NitroAudioPlayer(),
    fileSystem: new NativeFileSystem(),
    Gradient: NativeGradient,
    DatePicker: NativeDatePicker,
  };
}
