import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {readBuildConfig} from '../buildConfig/readBuildConfig';
import {NativeDatePicker} from '../datePicker/NativeDatePicker';
import {NativeGradient} from '../gradient/NativeGradient';
import {AppAuthHostedLogin} from '../hostedLogin/AppAuthHostedLogin';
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

  return {
    apiUrl,
    appVersion,
    tokenStore: new KeychainTokenStore(),
    hostedLogin: new AppAuthHostedLogin(apiUrl),
    storage: createAsyncStorage('baton'),
    realtimeClient,
    widgetStore: new TurboModuleWidgetStore(),
    Gradient: NativeGradient,
    DatePicker: NativeDatePicker,
  };
}
