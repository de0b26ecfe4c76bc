import {screen} from '@testing-library/react-native';
import {advanceTime} from '../../support';
import {
  getButton,
  pressButton,
  renderResponses,
} from '../../support/formControls';
import {
  buildStoredMessage,
  POST_MESSAGE,
  pressTopButton,
} from '../conversations/renderConversations';
import {renderMediaComposer} from './renderMedia';

async function renderRunningUpload() {
  const app = await renderMediaComposer();
  await app.sendPhoto();
  return {...app, upload: app.uploads[0]};
}

it('shows the progress of an upload', async () => {
  const {upload} = await renderRunningUpload();

  await upload.reportProgress(40);

  expect(getButton('Cancel sending, 40% uploaded')).toBeOnTheScreen();
});

it('does not time out a slow upload while it progresses', async () => {
  const {upload} = await renderRunningUpload();

  for (const percent of [10, 20, 30, 40]) {
    await advanceTime(14_000);
    await upload.reportProgress(percent);
  }

  expect(upload.isAborted).toBe(false);
});

it('times out an upload that stalls for 15 seconds', async () => {
  const {upload} = await renderRunningUpload();
  await upload.reportProgress(10);

  await advanceTime(15_000);

  expect(upload.isAborted).toBe(true);
});

it('aborts a cancelled upload and removes its message', async () => {
  const {upload} = await renderRunningUpload();

  await pressButton(/Cancel sending/);

  expect(upload.isAborted).toBe(true);
  expect(screen.queryByLabelText('Open photo')).not.toBeOnTheScreen();
});

it('repeats an upload with a refreshed token', async () => {
  const {api, uploads} = await renderRunningUpload();
  api.respond('POST /auth/refresh', {
    accessToken: 'new-access',
    refreshToken: 'new-refresh',
  });

  await uploads[0].respond(401, {code: 'unauthorized'});

  expect(uploads[1].headers.authorization).toBe('Bearer new-access');
});

it('does not upload again when only the message request failed', async () => {
  const {api, uploads, getSentMessages} = await renderRunningUpload();
  api.reject(POST_MESSAGE, 503, 'unavailable');
  await uploads[0].respond();
  api.respond(POST_MESSAGE, buildStoredMessage);

  await advanceTime(10_000);

  expect(getSentMessages()).toHaveLength(2);
  expect(uploads).toHaveLength(1);
});

it('sends a photo that was queued before a restart', async () => {
  const app = await renderMediaComposer();
  await app.setNetworkConnected(false);
  await app.sendPhoto();
  app.api.isReachable = true;

  await app.restartApp();
  await renderResponses();
  expect(app.fileSystem.fileNames.size).toBe(1);
  await app.uploads[0].respond();

  expect(app.getSentMessages()).toMatchObject([{kind: 'image'}]);
});

describe('the stored file', () => {
  it('is deleted once the message is sent', async () => {
    const {upload, fileSystem} = await renderRunningUpload();

    await upload.respond();

    expect(fileSystem.fileNames.size).toBe(0);
  });

  it('is kept for Retry when the server rejects it', async () => {
    const {upload, fileSystem} = await renderRunningUpload();

    await upload.respond(422, {code: 'unsupported_media'});

    expect(screen.getByText(/format that can’t be sent/)).toBeOnTheScreen();
    expect(fileSystem.fileNames.size).toBe(1);
  });

  it('is deleted with its failed message', async () => {
    const {upload, fileSystem} = await renderRunningUpload();
    await upload.respond(422, {code: 'unsupported_media'});

    await pressTopButton('Delete');
    await pressTopButton('Delete');

    expect(fileSystem.fileNames.size).toBe(0);
  });

  it("is deleted when the user's data is cleared", async () => {
    const {upload, fileSystem} = await renderRunningUpload();

    await upload.respond(403, {code: 'business_not_set_up'});

    expect(fileSystem.fileNames.size).toBe(0);
  });

  it('is deleted at launch if nothing refers to it', async () => {
    const {fileSystem, restartApp} = await renderMediaComposer();
    fileSystem.fileNames.add('orphan.jpg');

    await restartApp();

    expect(fileSystem.fileNames.size).toBe(0);
  });
});
