import {getButton} from './support/controls';
import {getDeliveredMessages, MARINA} from './support/conversations';
import {expect, test as base} from './support/fixtures';
import {
  chooseFromLibrary,
  FAKE_MICROPHONE,
  holdMicrophone,
  PHOTO,
  receiveFile,
  VIDEO,
  VIDEO_OF_20_MB,
  VOICE,
} from './support/media';
import {waitForPersistedState} from './support/waitForPersistedState';

const UPLOAD_URL = '**/api/v1/media';

const test = base.extend<{expectDelivered(messages: object[]): Promise<void>}>({
  expectDelivered: async ({request, business}, provide) => {
    await provide(messages =>
      expect
        .poll(() => getDeliveredMessages(request, business))
        .toMatchObject(messages),
    );
  },
});

test.use(FAKE_MICROPHONE);

test.beforeEach(async ({page, business, staffApi, signIn}) => {
  const {id} = await business.receiveWhatsAppMessage({...MARINA, text: 'Hi!'});
  await staffApi.post(`/conversations/${id}/take-over`);
  await signIn(business.staff);
  await page.goto(`/conversations/${id}`);
  await expect(page.getByText(/You took over/)).toBeVisible();
});

test('acceptance 5: a 20 MB video is rejected with a size error and nothing is uploaded', async ({
  page,
}) => {
  let uploadCount = 0;
  await page.route(UPLOAD_URL, route => {
    uploadCount += 1;
    return route.continue();
  });

  await chooseFromLibrary(page, VIDEO_OF_20_MB);

  await expect(page.getByRole('alert')).toContainText(
    'It’s 20 MB and the limit is 16 MB.',
  );
  expect(uploadCount).toBe(0);
});

test('a photo reaches the client with its caption', async ({
  page,
  expectDelivered,
}) => {
  await chooseFromLibrary(page, PHOTO);
  await page.getByLabel('Add a caption').fill('Your receipt');

  await getButton(page, 'Send photo').click();

  await expectDelivered([
    {kind: 'image', mimeType: 'image/jpeg', text: 'Your receipt'},
  ]);
  await expect(getButton(page, 'Open photo')).toBeVisible();
});

test('a video reaches the client', async ({page, expectDelivered}) => {
  await chooseFromLibrary(page, VIDEO);

  await getButton(page, 'Send video').click();

  await expectDelivered([{kind: 'video', mimeType: 'video/mp4'}]);
});

test('a held recording reaches the client as audio/mp4', async ({
  page,
  expectDelivered,
}) => {
  await holdMicrophone(page);

  await page.mouse.up();

  await expectDelivered([{kind: 'audio', mimeType: 'audio/mp4'}]);
});

test('a queued photo is sent once after a restart', async ({
  page,
  context,
  expectDelivered,
}) => {
  const conversationUrl = page.url();
  await context.setOffline(true);
  await chooseFromLibrary(page, PHOTO);
  await getButton(page, 'Send photo').click();
  await waitForPersistedState(page, /fileName.*attemptCount/);

  await page.goto('about:blank');
  await context.setOffline(false);
  await page.goto(conversationUrl);

  await expectDelivered([{kind: 'image'}]);
});

test("a client's voice message plays", async ({page, request, business}) => {
  await receiveFile(request, business, VOICE);

  await getButton(page, 'Play voice message').click();

  await expect(page.getByRole('slider')).toHaveAttribute(
    'aria-valuetext',
    /^0:(?!00)\d\d of 0:24$/,
  );
});

test("a client's photo opens full screen and zooms on a double tap", async ({
  page,
  request,
  business,
}) => {
  await receiveFile(request, business, PHOTO);
  await getButton(page, 'Open photo').click();
  await expect(getButton(page, 'Zoom in')).toBeVisible();

  await page.getByLabel('Photo', {exact: true}).dblclick();

  await expect(getButton(page, 'Zoom out')).toBeVisible();
});

test("the thread follows a client's burst of photos", async ({
  page,
  request,
  business,
}) => {
  await Promise.all(
    Array.from({length: 6}, () => receiveFile(request, business, PHOTO)),
  );

  await receiveFile(request, business, VOICE);

  await expect(getButton(page, 'Play voice message')).toBeAttached();
  await expect(page.getByLabel(/Jump to latest/)).toBeHidden();
  await expect(getButton(page, 'Open photo').last()).toBeInViewport();
});

test("a client's video plays to its end", async ({page, request, business}) => {
  await receiveFile(request, business, VIDEO);

  await getButton(page, 'Play video').click();

  await expect(page.locator('video')).toHaveJSProperty('ended', true);
});
