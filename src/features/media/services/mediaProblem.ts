import type {PickedMedia} from '@core/mediaPicker/MediaPicker';
import type {DevicePermission} from '@core/permissions/DevicePermissions';

/** Why an attachment or a recording did not proceed. */
export type MediaProblem =
  | {type: 'permissionDenied'; permission: DevicePermission}
  | {type: 'tooLarge'; kind: PickedMedia['kind']; sizeBytes: number}
  | {type: 'pickerFailed' | 'recordingFailed' | 'recordingLimit'};
