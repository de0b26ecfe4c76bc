import {readFileSync} from 'node:fs';
import path from 'node:path';
import {expect, type APIRequestContext, type Page} from '@playwright/test';
import {RESOURCES} from '@shared/i18n/resources';
import {getButton} from './controls';
import {MARINA} from './conversations';
import {API_URL, findChromium} from './environment';
import type {TestBusiness} from './TestBusiness';

export interface SampleFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

function readSampleFile(name: string, mimeType: string): SampleFile {
  const buffer = readFileSync(path.join(__dirname, '../files', name));
  return {name, mimeType, buffer};
}

export const PHOTO = readSampleFile('photo.jpg', 'image/jpeg');
/** 3 seconds. */
export const VIDEO = readSampleFile('video.mp4', 'video/mp4');
/** 24 seconds of Opus, as WhatsApp sends a voice message. */
export const VOICE = readSampleFile('voice.ogg', 'audio/ogg');
export const VIDEO_OF_20_MB = {
  ...VIDEO,
  buffer: Buffer.concat([VIDEO.buffer], 20 * 1024 * 1024),
};

/** For `test.use`: Chromium records a generated tone. */
export const FAKE_MICROPHONE = {
  permissions: ['microphone'],
  launchOptions: {
    executablePath: findChromium(),
    args: ['--use-fake-device-for-media-stream'],
  },
};

export async function chooseFromLibrary(
  page: Page,
  file: SampleFile,
  {attach} = RESOURCES.en.media,
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, attach.open).click();
  await page.getByRole('button', {name: attach.library.label}).click();
  await (await fileChooser).setFiles(file);
}

/** Presses the microphone, and returns while it is still held. */
export async function holdMicrophone(
  page: Page,
  {recorder} = RESOURCES.en.media,
): Promise<void> {
  await getButton(page, recorder.record).hover();
  await page.mouse.down();
  await expect(page.getByRole('timer')).not.toHaveText(/0:0[01]/);
}

/** Marina sends `file` through the fake WhatsApp channel. */
export async function receiveFile(
  request: APIRequestContext,
  {businessId}: TestBusiness,
  file: SampleFile,
): Promise<void> {
  await request.post(`${API_URL}/dev/client/messages`, {
    params: {businessId, channel: 'whatsapp', ...MARINA},
    multipart: {file},
    failOnStatusCode: true,
  });
}
