import type {
  MediaPicker,
  PickedMedia,
  PickerSource,
} from '@core/mediaPicker/MediaPicker';

const IMAGE_TYPES = 'image/jpeg,image/png,image/webp,image/gif';

const ACCEPTED_TYPES: Record<PickerSource, string> = {
  cameraPhoto: IMAGE_TYPES,
  cameraVideo: 'video/*',
  library: `${IMAGE_TYPES},video/*`,
};

function chooseFile(source: PickerSource): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = ACCEPTED_TYPES[source];
  if (source !== 'library') {
    input.setAttribute('capture', 'environment');
  }
  return new Promise(resolve => {
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

function readVideoDuration(uri: string): Promise<number | undefined> {
  const video = document.createElement('video');
  return new Promise(resolve => {
    video.onloadedmetadata = () =>
      resolve(Number.isFinite(video.duration) ? video.duration : undefined);
    video.onerror = () => resolve(undefined);
    video.src = uri;
  });
}

export class FileInputMediaPicker implements MediaPicker {
  async pickMedia(source: PickerSource): Promise<PickedMedia | null> {
    const file = await chooseFile(source);
    if (!file) {
      return null;
    }
    const uri = URL.createObjectURL(file);
    const properties = {uri, mimeType: file.type, sizeBytes: file.size};
    if (file.type.startsWith('video/')) {
      const durationSec = await readVideoDuration(uri);
      return {...properties, kind: 'video', durationSec};
    }
    const {width, height} = await createImageBitmap(file);
    return {...properties, kind: 'image', width, height};
  }
}
