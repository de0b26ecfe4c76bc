import type {Media, NewMessage} from '@core/api/generatedApi';
import type {PickedMedia} from '@core/mediaPicker/MediaPicker';
import {CONVERSATION_LINK} from '../../support/createInboxApi';
import {buildMessage} from '../../support/fixtures/conversation';
import {pressButton, renderResponses} from '../../support/formControls';
import {renderApp} from '../../support/renderApp';
import {
  ASSIGNED_TO_USER,
  buildStoredMessage,
  createThreadApi,
  POST_MESSAGE,
  renderConversationScreen,
} from '../conversations/renderConversations';
import {mockUploads} from './mockUploads';

export const PICKED_PHOTO: PickedMedia = {
  kind: 'image',
  uri: 'file:///tmp/photo.jpg',
  mimeType: 'image/jpeg',
  sizeBytes: 200_000,
  width: 1600,
  height: 1200,
};

export function buildMedia(overrides: Partial<Media>): Media {
  return {
    id: 'media-1',
    kind: 'image',
    state: 'ready',
    failureReason: null,
    mimeType: null,
    fileName: null,
    sizeBytes: null,
    width: null,
    height: null,
    durationSec: null,
    waveform: null,
    url: 'https://baton.test/files/original',
    thumbnailUrl: null,
    isExternal: false,
    ...overrides,
  };
}

/** Renders a thread with one client message for each of `mediaList`. */
export function renderMediaMessages(...mediaList: Partial<Media>[]) {
  const messages = mediaList.map(buildMedia).map(media =>
    buildMessage({
      id: `message-${media.id}`,
      kind: media.kind,
      text: null,
      media,
    }),
  );
  return renderConversationScreen({messages});
}

/** Renders the whole app on a conversation that the user has taken over. */
export async function renderMediaComposer({captionLimit = 1024} = {}) {
  const uploads = mockUploads();
  const api = createThreadApi({
    conversation: {...ASSIGNED_TO_USER, captionLimit},
  }).respond(POST_MESSAGE, buildStoredMessage);
  const app = await renderApp({api, initialUrl: CONVERSATION_LINK});
  await renderResponses();

  async function chooseFromLibrary(
    result: PickedMedia | Error | null = PICKED_PHOTO,
  ) {
    app.dependencies.mediaPicker.result = result;
    await pressButton('Attach a photo or video');
    await pressButton(/Choose from library/);
  }

  async function sendPhoto() {
    await chooseFromLibrary();
    await pressButton('Send photo');
  }

  function getSentMessages() {
    return api.getRequests(POST_MESSAGE).map(({body}) => body as NewMessage);
  }

  return {
    ...app,
    ...app.dependencies,
    uploads,
    chooseFromLibrary,
    sendPhoto,
    getSentMessages,
  };
}
