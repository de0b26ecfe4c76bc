import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import {NativeMediaPicker} from '@core/mediaPicker/NativeMediaPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const ASSET = {uri: 'file:///tmp/a', fileSize: 900, width: 1920, height: 1080};

function pickFromLibrary(response: ImagePickerResponse) {
  jest.mocked(launchImageLibrary).mockResolvedValue(response);
  return new NativeMediaPicker().pickMedia('library');
}

it('returns a photo with its size and dimensions', async () => {
  const media = await pickFromLibrary({
    assets: [{...ASSET, type: 'image/jpg'}],
  });

  expect(media).toMatchObject({
    kind: 'image',
    sizeBytes: 900,
    width: 1920,
    height: 1080,
  });
});

it('returns a video with its duration and no dimensions', async () => {
  const media = await pickFromLibrary({
    assets: [{...ASSET, type: 'video/quicktime', duration: 12}],
  });

  expect(media).toEqual({
    kind: 'video',
    uri: ASSET.uri,
    mimeType: 'video/quicktime',
    sizeBytes: 900,
    durationSec: 12,
  });
});

it('passes the options that convert HEIC to JPEG', async () => {
  await pickFromLibrary({didCancel: true});

  expect(launchImageLibrary).toHaveBeenLastCalledWith(
    expect.objectContaining({
      quality: 0.8,
      assetRepresentationMode: 'compatible',
    }),
  );
});

it.each([
  ['cameraPhoto', 'photo'],
  ['cameraVideo', 'video'],
] as const)('opens the camera for %s', async (source, mediaType) => {
  jest.mocked(launchCamera).mockResolvedValue({didCancel: true});

  await new NativeMediaPicker().pickMedia(source);

  expect(launchCamera).toHaveBeenLastCalledWith(
    expect.objectContaining({mediaType}),
  );
});

it('limits the quality and duration of a camera video', async () => {
  jest.mocked(launchCamera).mockResolvedValue({didCancel: true});

  await new NativeMediaPicker().pickMedia('cameraVideo');

  expect(launchCamera).toHaveBeenLastCalledWith(
    expect.objectContaining({videoQuality: 'medium', durationLimit: 60}),
  );
});

it('returns null when the user cancels', async () => {
  expect(await pickFromLibrary({didCancel: true})).toBeNull();
});

it('rejects with the error code of the picker', async () => {
  await expect(pickFromLibrary({errorCode: 'others'})).rejects.toThrow(
    'others',
  );
});

it('rejects an asset that has no size', async () => {
  const assets = [{uri: ASSET.uri, type: 'image/jpg'}];

  await expect(pickFromLibrary({assets})).rejects.toThrow('fileSize');
});
