import {screen} from '@testing-library/react-native';
import {MEGABYTE} from '@features/media/media.config';
import {enterText, getButton, pressButton} from '../../support/formControls';
import {PICKED_PHOTO, renderMediaComposer} from './renderMedia';

it('sends a photo with its caption', async () => {
  const {chooseFromLibrary, uploads, getSentMessages} =
    await renderMediaComposer();
  await chooseFromLibrary();
  await enterText('Add a caption', ' Your receipt ');

  await pressButton('Send photo');
  await uploads[0].respond();

  expect(getSentMessages()).toMatchObject([
    {kind: 'image', mediaId: 'media-1', text: 'Your receipt'},
  ]);
});

it('sends the caption after the photo on a channel without captions', async () => {
  const {chooseFromLibrary, uploads, getSentMessages} =
    await renderMediaComposer({captionLimit: 0});
  await chooseFromLibrary();
  await enterText('Add a caption', 'Your receipt');

  await pressButton('Send photo');
  await uploads[0].respond();

  expect(getSentMessages().map(({kind, text}) => [kind, text])).toEqual([
    ['image', undefined],
    ['text', 'Your receipt'],
  ]);
});

it('disables sending while the caption is over the limit', async () => {
  const {chooseFromLibrary} = await renderMediaComposer();
  await chooseFromLibrary();

  await enterText('Add a caption', 'a'.repeat(1025));

  expect(getButton('Send photo')).toBeDisabled();
});

it('asks before discarding a typed caption', async () => {
  const {chooseFromLibrary} = await renderMediaComposer();
  await chooseFromLibrary();
  await enterText('Add a caption', 'Your receipt');

  await pressButton('Close');

  expect(screen.getByText('Discard without sending?')).toBeOnTheScreen();
});

it.each([
  ['image', 5 * MEGABYTE + 1, /It’s 5.1 MB and the limit is 5 MB/],
  ['video', 20 * MEGABYTE, /It’s 20 MB and the limit is 16 MB/],
] as const)(
  'rejects an oversized %s before any upload',
  async (kind, sizeBytes, expectedMessage) => {
    const {chooseFromLibrary, uploads} = await renderMediaComposer();

    await chooseFromLibrary({...PICKED_PHOTO, kind, sizeBytes});

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(uploads).toEqual([]);
  },
);

it('accepts a video of exactly 16 MB', async () => {
  const {chooseFromLibrary} = await renderMediaComposer();

  await chooseFromLibrary({
    ...PICKED_PHOTO,
    kind: 'video',
    sizeBytes: 16 * MEGABYTE,
  });

  expect(getButton('Send video')).toBeEnabled();
});

it('reports a picker failure', async () => {
  const {chooseFromLibrary, crashReporter} = await renderMediaComposer();
  jest.spyOn(crashReporter, 'recordError').mockImplementation();

  await chooseFromLibrary(new Error('export failed'));

  expect(
    screen.getByText('Couldn’t get that photo or video'),
  ).toBeOnTheScreen();
});

it('keeps the preview open when the file cannot be stored', async () => {
  const {sendPhoto, fileSystem, crashReporter} = await renderMediaComposer();
  jest.spyOn(crashReporter, 'recordError').mockImplementation();
  fileSystem.isFull = true;

  await sendPhoto();

  expect(screen.getByText(/Free up space/)).toBeOnTheScreen();
  expect(getButton('Send photo')).toBeEnabled();
});

describe('permissions', () => {
  it('requests only the permission that is being used', async () => {
    const {permissions} = await renderMediaComposer();

    await pressButton('Camera');

    expect(permissions.requestedPermissions).toEqual(['camera']);
  });

  it('explains a denial instead of opening the picker', async () => {
    const {permissions, mediaPicker, chooseFromLibrary} =
      await renderMediaComposer();
    permissions.deniedPermissions.add('photos');

    await chooseFromLibrary();

    expect(screen.getByText('Photo access is off')).toBeOnTheScreen();
    expect(mediaPicker.openedSources).toEqual([]);
  });

  it('links a denial to the system settings', async () => {
    const {permissions} = await renderMediaComposer();
    permissions.deniedPermissions.add('camera');
    await pressButton('Camera');

    await pressButton('Open Settings');

    expect(permissions.hasOpenedSettings).toBe(true);
  });
});
