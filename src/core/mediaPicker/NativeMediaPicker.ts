import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import type {MediaPicker, PickedMedia, PickerSource} from './MediaPicker';

/**
 * The server rejects HEIC. iOS re-encodes it as JPEG when `quality` is below 1, and Android
 * unless `assetRepresentationMode` is "current". The server stores at most 2048 pixels a side.
 */
const PHOTO_OPTIONS = {
  quality: 0.8,
  assetRepresentationMode: 'compatible',
  maxWidth: 2048,
  maxHeight: 2048,
} as const;

/**
 * Android records "medium" at low quality. Its only other setting, "high", exceeds the upload
 * limit within seconds, and the picker can neither cap the file size nor compress the result.
 */
const VIDEO_OPTIONS = {videoQuality: 'medium', durationLimit: 60} as const;

function launchPicker(source: PickerSource): Promise<ImagePickerResponse> {
  switch (source) {
    case 'cameraPhoto':
      return launchCamera({mediaType: 'photo', ...PHOTO_OPTIONS});
    case 'cameraVideo':
      return launchCamera({mediaType: 'video', ...VIDEO_OPTIONS});
    case 'library':
      return launchImageLibrary({mediaType: 'mixed', ...PHOTO_OPTIONS});
  }
}

function parseAsset(asset: Asset): PickedMedia {
  const {uri, type: mimeType, fileSize: sizeBytes} = asset;
  if (!uri || !mimeType || !sizeBytes) {
    throw new Error(
      `asset needs a uri, a type (${mimeType}) and a fileSize (${sizeBytes})`,
    );
  }
  const file = {uri, mimeType, sizeBytes};
  // A video's dimensions are omitted, because iOS reports them without its rotation.
  return mimeType.startsWith('video/')
    ? {...file, kind: 'video', durationSec: asset.duration}
    : {...file, kind: 'image', width: asset.width, height: asset.height};
}

export class NativeMediaPicker implements MediaPicker {
  async pickMedia(source: PickerSource): Promise<PickedMedia | null> {
    const {errorCode, assets = []} = await launchPicker(source);
    if (errorCode) {
      throw new Error(`picker for source ${source} failed with ${errorCode}`);
    }
    return assets.length > 0 ? parseAsset(assets[0]) : null;
  }
}
