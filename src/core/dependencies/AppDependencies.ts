import type {ComponentType} from 'react';
import type {AudioPlayer} from '../audio/AudioPlayer';
import type {AudioRecorder} from '../audio/AudioRecorder';
import type {CrashReporter} from '../crashReporter/CrashReporter';
import type {DatePickerProps} from '../datePicker/DatePicker';
import type {AppFileSystem} from '../fileSystem/AppFileSystem';
import type {GradientProps} from '../gradient/Gradient';
import type {HostedLogin} from '../hostedLogin/HostedLogin';
import type {MediaPicker} from '../mediaPicker/MediaPicker';
import type {NotificationDisplay} from '../notificationDisplay/NotificationDisplay';
import type {DevicePermissions} from '../permissions/DevicePermissions';
import type {PushGateway} from '../push/PushGateway';
import type {RealtimeClient} from '../realtime/RealtimeClient';
import type {KeyValueStorage} from '../storage/KeyValueStorage';
import type {TokenStore} from '../tokens/TokenStore';
import type {WidgetStore} from '../widgetStore/WidgetStore';

/** Everything that an entry point chooses and passes to `App`. */
export interface AppDependencies {
  /** The server's origin, without a path or a trailing slash. */
  apiUrl: string;
  appVersion: string;
  tokenStore: TokenStore;
  /** Holds the tokens of a signed-out session until the server has revoked it. */
  signedOutTokenStore: TokenStore;
  hostedLogin: HostedLogin;
  storage: KeyValueStorage;
  realtimeClient: RealtimeClient;
  pushGateway: PushGateway;
  notificationDisplay: NotificationDisplay;
  crashReporter: CrashReporter;
  widgetStore: WidgetStore;
  permissions: DevicePermissions;
  mediaPicker: MediaPicker;
  audioRecorder: AudioRecorder;
  audioPlayer: AudioPlayer;
  fileSystem: AppFileSystem;
  Gradient: ComponentType<GradientProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
