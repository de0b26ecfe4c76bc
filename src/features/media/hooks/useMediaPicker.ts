import {useState} from 'react';
import {Platform} from 'react-native';
import {useDependencies} from '@core/dependencies';
import type {PickedMedia, PickerSource} from '@core/mediaPicker/MediaPicker';
import type {DevicePermission} from '@core/permissions/DevicePermissions';
import {MAX_UPLOAD_BYTES} from '../media.config';
import type {MediaProblem} from '../services/mediaProblem';

const REQUIRED_PERMISSIONS: Record<PickerSource, DevicePermission[]> = {
  cameraPhoto: ['camera'],
  // Android's camera app records sound under its own permission.
  cameraVideo: Platform.OS === 'ios' ? ['camera', 'microphone'] : ['camera'],
  library: ['photos'],
};

interface MediaPickerOptions {
  /** Called only with a file that is within the upload limit. */
  onPick: (media: PickedMedia) => void;
  /** `null` clears the previous problem. */
  onProblem: (problem: MediaProblem | null) => void;
}

export function useMediaPicker({onPick, onProblem}: MediaPickerOptions) {
  const {mediaPicker, permissions, crashReporter} = useDependencies();
  // Stays true after the picker closes, while the system exports a video.
  const [isPicking, setIsPicking] = useState(false);

  async function pickMedia(source: PickerSource) {
    for (const permission of REQUIRED_PERMISSIONS[source]) {
      if (!(await permissions.requestPermission(permission))) {
        onProblem({type: 'permissionDenied', permission});
        return;
      }
    }
    const media = await mediaPicker.pickMedia(source);
    if (!media) {
      return;
    }
    const {kind, sizeBytes} = media;
    if (sizeBytes > MAX_UPLOAD_BYTES[kind]) {
      onProblem({type: 'tooLarge', kind, sizeBytes});
    } else {
      onPick(media);
    }
  }

  async function openPicker(source: PickerSource) {
    onProblem(null);
    setIsPicking(true);
    try {
      await pickMedia(source);
    } catch (error) {
      crashReporter.recordError(error);
      onProblem({type: 'pickerFailed'});
    }
    setIsPicking(false);
  }

  return {isPicking, openPicker};
}
