import {getButton} from '../support/controls';
import {MARINA} from '../support/conversations';
import {expect, test} from '../support/sceneFixtures';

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

  await getButton(page, /^Refund/).click();
  await capture('saved-replies-editor');
});
