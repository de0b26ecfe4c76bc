import {
  buildConversation,
  buildConversationPage,
  buildMessagePage,
} from '../../src/__tests__/support/fixtures/conversation';
import {getButton} from '../support/controls';
import {MARINA} from '../support/conversations';
import {expect, test} from '../support/sceneFixtures';
import {stubApi, stubApiError} from './apiStubs';

test('list and thread states', async ({
  page,
  business,
  strings,
  signIn,
  capture,
}) => {
  const {list, thread} = strings.conversations;
  const conversation = buildConversation({unreadCount: 140});
  const conversationPath = `/conversations/${conversation.id}`;
  await stubApi(page, '/conversations', null);
  await signIn(business.staff);
  await page
    .getByRole('tab', {name: strings.common.tabs.Conversations})
    .click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('conversations-loading', {isAnimated: true});

  await stubApi(page, '/conversations', buildConversationPage([]));
  await page.getByText(list.filters.human, {exact: true}).click();
  await expect(page.getByText(list.empty.human.title)).toBeVisible();
  await capture('conversations-empty-filter');

  await stubApi(page, '/conversations', buildConversationPage([conversation]));
  await page.getByText(list.filters.agent, {exact: true}).click();
  await expect(page.getByText(conversation.client.name)).toBeVisible();
  await capture('conversations-many-unread');

  await stubApi(page, conversationPath, {
    ...conversation,
    nextBookingStart: null,
  });
  await stubApi(page, `${conversationPath}/read`, null);
  await stubApiError(page, `${conversationPath}/messages`, 400, 'bad_request');
  await page.getByText(conversation.client.name).click();
  await expect(page.getByText(thread.loadFailed)).toBeVisible();
  await capture('conversation-error');

  await stubApi(page, `${conversationPath}/messages`, buildMessagePage([]));
  await getButton(page, strings.components.retry).last().click();
  await expect(page.getByText(thread.empty.title)).toBeVisible();
  await capture('conversation-empty');

  await getButton(page, strings.components.back).click();
  await page.context().setOffline(true);
  await expect(getButton(page, strings.components.retry)).toBeVisible();
  await capture('conversations-offline');
});

test('ending a conversation', async ({
  page,
  business,
  strings,
  signIn,
  capture,
}) => {
  const {close, instruction, menu} = strings.conversations;
  const {id} = await business.receiveWhatsAppMessage({
    ...MARINA,
    text: 'Thank you!',
  });
  await business.ownerApi.post(`/conversations/${id}/take-over`);
  await signIn(business.owner);
  await page.goto(`/conversations/${id}`);

  await getButton(page, menu.open).click();
  await page.getByText(menu.close.label).click();
  await expect(page.getByText(close.message)).toBeVisible();
  await capture('conversation-close');
  await getButton(page, strings.components.cancel).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await stubApi(page, `/conversations/${id}/return-to-agent`, null);
  await getButton(page, menu.open).click();
  await page.getByText(menu.instruct.description).click();
  await page.getByLabel(instruction.label).fill('Offer a time next week.');
  await getButton(page, instruction.submit).click();
  await capture('conversation-instruction-submitting', {isAnimated: true});
});
