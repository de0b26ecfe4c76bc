import {getButton, getTextField} from '../support/controls';
import {MARINA} from '../support/conversations';
import {expect, test} from '../support/sceneFixtures';
import {interceptApiRequest, stubApi, stubApiError} from './apiStubs';

const SAVED_REPLIES = [
  {title: 'Address', text: 'We’re at Rua das Flores, 120. Parking is free.'},
  {
    title: 'Opening hours',
    text: 'Hi {firstName}! We’re open Monday to Friday from 8:00 to 18:00, and on Saturday until noon.',
  },
  {
    title: 'Refund',
    text: '{firstName}, your refund is on its way. It takes up to 3 days.',
  },
];

test('saved replies', async ({page, business, strings, signIn, capture}) => {
  const {id} = await business.receiveWhatsAppMessage({
    ...MARINA,
    text: 'When are you open?',
  });
  await business.ownerApi.post(`/conversations/${id}/take-over`);
  for (const savedReply of SAVED_REPLIES) {
    await business.ownerApi.post('/saved-replies', savedReply);
  }
  await signIn(business.owner);
  await page.goto(`/conversations/${id}`);

  await getButton(page, strings.conversations.composer.savedReplies).click();
  await expect(getButton(page, /^Refund/)).toBeVisible();
  await capture('saved-replies-picker');

  await getButton(page, strings.savedReplies.manage).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await capture('saved-replies');

  await page.getByRole('searchbox').fill('Insurance');
  await capture('saved-replies-no-results');
  await page.getByRole('searchbox').clear();

  await getButton(page, /^Refund/).click();
  await capture('saved-replies-editor');

  await page.context().setOffline(true);
  await expect(
    page.getByText(strings.savedReplies.editor.offline),
  ).toBeVisible();
  await capture('saved-replies-offline');
});

test('first saved reply', async ({
  page,
  business,
  strings,
  signIn,
  capture,
}) => {
  const {add, editor, empty, loadFailed} = strings.savedReplies;
  await stubApiError(page, '/saved-replies', 400, 'bad_request');
  await signIn(business.staff);
  await getButton(page, strings.today.openSettings).click();
  await page.getByText(strings.settings.app.savedReplies).click();
  await expect(page.getByText(loadFailed)).toBeVisible();
  await capture('saved-replies-error');

  const pendingRoute = interceptApiRequest(page, '/saved-replies');
  await getButton(page, strings.components.retry).click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('saved-replies-loading', {isAnimated: true});

  await (await pendingRoute).continue();
  await expect(page.getByText(empty.title)).toBeVisible();
  await capture('saved-replies-empty');

  await getButton(page, add).click();
  await getButton(page, editor.save).click();
  await expect(page.getByText(editor.titleRequired)).toBeVisible();
  await capture('saved-replies-field-errors');

  await stubApi(page, '/saved-replies', null);
  await getTextField(page, editor.title).fill('Aftercare');
  await getTextField(page, editor.text).fill('A long reply. '.repeat(60));
  await getButton(page, editor.save).click();
  await capture('saved-replies-submitting', {isAnimated: true});
});
