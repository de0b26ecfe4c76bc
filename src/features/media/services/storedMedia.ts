import type {AppFileSystem, StoredFile} from '@core/fileSystem/AppFileSystem';
import type {PickedMedia} from '@core/mediaPicker/MediaPicker';

/** A photo, video or recording that is kept on the phone until it has been sent. */
export interface StoredMedia extends StoredFile {
  kind: 'audio' | 'image' | 'video';
  width?: number;
  height?: number;
  durationSec?: number;
  /** Peaks from 0 to 100. */
  waveform?: number[];
}

export async function storePickedMedia(
  fileSystem: AppFileSystem,
  {uri, kind, mimeType, width, height, durationSec}: PickedMedia,
): Promise<StoredMedia> {
  const fileName = await fileSystem.storeFile(uri);
  return {fileName, kind, mimeType, width, height, durationSec};
}
