import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {readBuildConfig} from '../buildConfig/readBuildConfig';
import {NativeDatePicker} from '../datePicker/NativeDatePicker';
import {NativeGradient} from '../gradient/NativeGradient';
import {SocketRealtimeClient} from '../realtime/SocketRealtimeClient';
import {KeychainTokenStore} from '../tokens/KeychainTokenStore';
import type {AppDependencies} from './AppDependencies';

export function createNativeDependencies(): AppDependencies {
  const {apiUrl, appVersion} = readBuildConfig();
  const realtimeClient = new SocketRealtimeClient(apiUrl);

  return {
    apiUrl,
    appVersion,
    tokenStore: new KeychainTokenStore(),
    storage: createAsyncStorage('baton'),
    realtimeClient,
    Gradient: NativeGradient,
    DatePicker: NativeDatePicker,
  };
}
