import type {ComponentType} from 'react';
import type {DatePickerProps} from '../datePicker/DatePicker';
import type {GradientProps} from '../gradient/Gradient';
import type {TokenStore} from '../tokens/TokenStore';

/** Everything that an entry point chooses and passes to `App`. */
export interface AppDependencies {
  /** The server's origin, without a path or a trailing slash. */
  apiUrl: string;
  tokenStore: TokenStore;
  Gradient: ComponentType<GradientProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
