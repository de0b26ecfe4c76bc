import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {readBuildConfig} from '../buildConfig/readBuildConfig';
import {NativeDatePicker} from '../datePicker/NativeDatePicker';
import {NativeGradient} from '../gradient/NativeGradient';
import {AppAuthHostedLogin} from '../hostedLogin/AppAuthHostedLogin';
import {NotifeeDisplay} from '../notificationDisplay/NotifeeDisplay';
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
    tokenStore: new KeychainTokenStore(),
    hostedLogin: new AppAuthHostedLogin(apiUrl),
    storage,
    realtimeClient,
    pushGateway: new SocketPushGateway(realtimeClient, storage),
    notificationDisplay: new NotifeeDisplay(),
    widgetStore: new TurboModuleWidgetStore(),
    Gradient: NativeGradient,
    DatePicker: NativeDatePicker,
  };
}
