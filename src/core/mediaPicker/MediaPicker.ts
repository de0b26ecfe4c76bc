export type PickerSource = 'cameraPhoto' | 'cameraVideo' | 'library';

export interface PickedMedia {
  kind: 'image' | 'video';
  /** A temporary file, which the system may delete once the app has stopped. */
  uri: string;
  mimeType: string;
  sizeBytes: number;
  width?: number;
  height?: number;
  durationSec?: number;
}

export interface MediaPicker {
  /** Resolves with `null` if the user cancels. */
  pickMedia(source: PickerSource): Promise<PickedMedia | null>;
}
