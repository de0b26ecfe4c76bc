import {act, fireEvent, screen} from '@testing-library/react-native';
import {Linking, Platform} from 'react-native';
import {PhotoViewerScreen} from '@features/media';
import {renderScreen} from '../../support';
import {buildMessage} from '../../support/fixtures/conversation';
import {getButton, pressButton} from '../../support/formControls';
import {renderConversationScreen} from '../conversations/renderConversations';
import {buildMedia, renderMediaMessages} from './renderMedia';

const FILE_URL = 'https://baton.test/files/1';

beforeEach(() => {
  jest.mocked(Linking.openURL).mockResolvedValue(undefined);
});

it.each([
  ['image', 'Open photo', 'PhotoViewer'],
  ['video', 'Play video', 'VideoPlayer'],
] as const)('opens the viewer of kind %s', async (kind, label, name) => {
  const {navigation} = await renderMediaMessages({kind, url: FILE_URL});

  await pressButton(label);

  expect(navigation.getCurrentRoute()).toMatchObject({
    name,
    params: {uri: FILE_URL},
  });
});

it.each([
  [{kind: 'image', state: 'processing'}, /Processing/],
  [{kind: 'audio', state: 'failed', failureReason: 'corrupt'}, /damaged/],
  [{kind: 'video', state: 'failed', failureReason: 'too_large'}, /too large/],
  [
    {kind: 'document', state: 'failed', failureReason: 'unavailable'},
    /no longer available/,
  ],
] as const)('describes the state of %j', async (media, expectedText) => {
  await renderMediaMessages({...media, url: null});

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('keeps the height of a photo whose dimensions arrive after its bubble', async () => {
  const {realtime} = await renderMediaMessages({
    state: 'processing',
    url: null,
  });
  const media = buildMedia({width: 900, height: 1600});

  await act(async () =>
    realtime.emit(
      'message.state',
      buildMessage({id: `message-${media.id}`, kind: 'image', media}),
    ),
  );

  await screen.findByTestId('thumbnail');
  expect(screen.getByTestId('thumbnail-frame')).toHaveStyle({height: 220});
});

it('shows an uploaded photo during its conversion', async () => {
  await renderMediaMessages({state: 'processing', url: FILE_URL});

  expect(getButton('Open photo')).toBeOnTheScreen();
});

it('shows an Instagram photo that does not load as expired', async () => {
  await renderMediaMessages({isExternal: true});

  fireEvent(screen.getByTestId('thumbnail'), 'error');

  expect(
    screen.getByText('No longer available on Instagram.'),
  ).toBeOnTheScreen();
});

it('loads a failed photo again on a tap', async () => {
  await renderMediaMessages({kind: 'image'});
  fireEvent(screen.getByTestId('thumbnail'), 'error');

  await pressButton(/Tap to retry/);

  expect(getButton('Open photo')).toBeOnTheScreen();
});

it('opens a document', async () => {
  await renderMediaMessages({
    kind: 'document',
    fileName: 'referral.pdf',
    sizeBytes: 204_800,
    url: FILE_URL,
  });

  fireEvent.press(screen.getByText('PDF · 200 KB'));

  expect(Linking.openURL).toHaveBeenLastCalledWith(FILE_URL);
});

it('opens a location in the maps app', async () => {
  await renderConversationScreen({
    messages: [
      buildMessage({
        kind: 'location',
        text: 'Marco Zero\nMacapá',
        latitude: 0,
        longitude: -51.07,
      }),
    ],
  });

  fireEvent.press(screen.getByText('Marco Zero'));

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    expect.stringContaining(
      Platform.OS === 'ios' ? 'll=0,-51.07' : 'geo:0,-51.07',
    ),
  );
});

it('offers Retry when a full-screen photo does not load', async () => {
  await renderScreen('PhotoViewer', PhotoViewerScreen, {
    uri: FILE_URL,
    sentAt: '2027-01-08T13:00:00Z',
  });
  fireEvent(screen.getByLabelText('Photo'), 'error');

  await pressButton('Retry');

  expect(screen.getByLabelText('Photo')).toBeOnTheScreen();
});
