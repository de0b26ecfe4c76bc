import type {ComponentType} from 'react';
import type {DatePickerProps} from '../datePicker/DatePicker';
import type {GradientProps} from '../gradient/Gradient';
import type {RealtimeClient} from '../realtime/RealtimeClient';
import type {KeyValueStorage} from '../storage/KeyValueStorage';
import type {TokenStore} from '../tokens/TokenStore';

/** Everything that an entry point chooses and passes to `App`. */
export interface AppDependencies {
  /** The server's origin, without a path or a trailing slash. */
  apiUrl: string;
  appVersion: string;
  tokenStore: TokenStore;
  storage: KeyValueStorage;
  realtimeClient: RealtimeClient;
  Gradient: ComponentType<GradientProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
