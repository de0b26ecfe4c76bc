import {getButton} from '../support/controls';
import {MARINA} from '../support/conversations';
import {API_URL, PREVIEW_URL} from '../support/environment';
import {
  chooseFromLibrary,
  FAKE_MICROPHONE,
  holdMicrophone,
  PHOTO,
  receiveFile,
  VIDEO,
  VIDEO_OF_20_MB,
  VOICE,
} from '../support/media';
import {expect, test} from '../support/sceneFixtures';

test.use(FAKE_MICROPHONE);

test.beforeEach(async ({page, business, staffApi, strings, signIn}) => {
  const {id} = await business.receiveWhatsAppMessage({
    ...MARINA,
    text: 'I was charged twice on Tuesday',
  });
  await staffApi.post(`/conversations/${id}/take-over`);
  await signIn(business.staff);
  await page.goto(`/conversations/${id}`);
  await expect(getButton(page, strings.media.attach.open)).toBeVisible();
});

test('photos and voice messages', async ({
  page,
  request,
  business,
  strings,
  capture,
}) => {
  const {player, recorder, viewer} = strings.media;
  await receiveFile(request, business, PHOTO);
  await receiveFile(request, business, VOICE);
  await page.getByRole('slider').click();
  await getButton(page, player.pause).click();
  await capture('media-thread');

  await holdMicrophone(page, strings.media);
  await capture('media-recording', {isAnimated: true});
  await page.mouse.up();
  await expect(page.getByRole('slider')).toHaveCount(2);

  await getButton(page, recorder.record).tap();
  await expect(page.getByRole('timer')).not.toHaveText(/0:0[01]/);
  await capture('media-recording-hands-free', {isAnimated: true});
  await getButton(page, recorder.stop).click();
  await expect(page.getByRole('slider')).toHaveCount(3);
  await capture('media-voice-draft');

  await getButton(page, viewer.openPhoto).click();
  await capture('media-photo-viewer');
});

test('viewer failures', async ({page, request, business, strings, capture}) => {
  const {viewer} = strings.media;
  // In a browser, react-native-video leaves the rejection of `play()` unhandled.
  page.removeAllListeners('pageerror');
  await receiveFile(request, business, PHOTO);
  await receiveFile(request, business, VIDEO);
  const photoButton = getButton(page, viewer.openPhoto);
  const videoButton = getButton(page, viewer.playVideo);
  for (const button of [photoButton, videoButton]) {
    await expect(button.locator('img')).toHaveJSProperty('complete', true);
  }
  await page.route(`${API_URL}/**`, route =>
    ['image', 'media'].includes(route.request().resourceType())
      ? route.abort()
      : route.fallback(),
  );

  await videoButton.click();
  await expect(page.getByText(viewer.videoFailed)).toBeVisible();
  await capture('media-video-player-error');
  await getButton(page, strings.components.close).click();

  await photoButton.click();
  await expect(page.getByText(viewer.photoFailed)).toBeVisible();
  await capture('media-photo-viewer-error');
});

test('preview and upload', async ({page, strings, capture}) => {
  const {preview} = strings.media;
  await chooseFromLibrary(page, PHOTO, strings.media);
  await page.getByLabel(preview.caption).fill('Here is the corrected receipt');
  await capture('media-preview');

  await page.route('**/api/v1/media', () => {});
  await getButton(page, preview.send.image).click();
  await capture('media-uploading');
});

test('size error and attachment sheet', async ({page, strings, capture}) => {
  await chooseFromLibrary(page, VIDEO_OF_20_MB, strings.media);
  await expect(
    page.getByText(strings.media.tooLarge.video.title),
  ).toBeVisible();
  await capture('media-too-large');

  await getButton(page, strings.media.attach.open).click();
  await capture('media-attachment-sheet');
});

test('other kinds and failures', async ({
  page,
  context,
  request,
  business,
  strings,
  capture,
}) => {
  const {permissions, recorder, states, viewer} = strings.media;
  await receiveFile(request, business, {...VOICE, buffer: Buffer.from('?')});
  await receiveFile(request, business, {
    name: 'referral.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF-1.7'.padEnd(180_000)),
  });
  await business.receiveWhatsAppMessage({
    ...MARINA,
    text: '',
    fields: {
      type: 'location',
      location: {
        latitude: -23.56,
        longitude: -46.65,
        name: 'Av. Paulista, 900',
      },
    },
  });
  await receiveFile(request, business, VIDEO);
  await expect(page.getByText(states.corrupt)).toBeAttached();
  await expect(getButton(page, viewer.playVideo)).toBeVisible();
  await capture('media-kinds');

  await context.clearPermissions();
  await context.grantPermissions([]);
  await getButton(page, recorder.record).tap();
  await expect(getButton(page, permissions.openSettings)).toBeVisible();
  await capture('media-permission-denied');

  await getButton(page, viewer.playVideo).click();
  await expect(page.locator('video')).toHaveJSProperty('ended', true);
  await capture('media-video-player');
});

test('quoted replies and stories', async ({
  page,
  business,
  strings,
  capture,
}) => {
  const accountId = business.channelAccountIds.instagram;
  const storyUrl = `${PREVIEW_URL}/cdn/story`;
  const expiredUrl = `${PREVIEW_URL}/cdn/expired`;
  await page.route(storyUrl, route => route.fulfill({body: PHOTO.buffer}));
  await page.route(expiredUrl, route => route.fulfill({body: ''}));
  const messages = [
    {mid: '1', attachments: [{type: 'image', payload: {url: expiredUrl}}]},
    {mid: '2', text: 'How much is it?', reply_to: {story: {url: storyUrl}}},
    {mid: '3', text: 'Still waiting', reply_to: {mid: '2'}},
  ];
  const messaging = messages.map(message => ({
    sender: {id: '4821'},
    recipient: {id: accountId},
    message,
  }));
  await business.postWebhook({
    object: 'instagram',
    entry: [{id: accountId, messaging}],
  });

  await page.goto('/conversations');
  await page.getByText('Still waiting').click();
  await expect(page.getByText(strings.media.states.expired)).toBeAttached();
  await capture('media-replies');

  await page.getByRole('button', {name: /: How much is it\?$/}).click();
  await expect(page.getByTestId('highlighted-message')).toBeInViewport();
  await capture('media-quoted-message', {isAnimated: true});
});
