import {subHours, subMinutes} from 'date-fns';
import {getButton} from '../support/controls';
import {MARINA, sendAgentMessage} from '../support/conversations';
import {accounts, expect, test} from '../support/sceneFixtures';
import {interceptApiRequest} from './apiStubs';

const LONG_NAME =
  'Maria Aparecida de Albuquerque Figueiredo dos Santos Vasconcelos e Silva Pereira';

test('conversation list', async ({page, context, strings, signIn, capture}) => {
  const {list} = strings.conversations;
  await signIn(accounts.owner);
  await page
    .getByRole('tab', {name: strings.common.tabs.Conversations})
    .click();
  await expect(page.getByTestId('conversation-list')).toBeVisible();
  await capture('conversations');

  await page.getByLabel(list.search).fill('Zuleica');
  await expect(page.getByText(list.noResults.message)).toBeVisible();
  await capture('conversations-no-results');

  await context.setOffline(true);
  await page.getByLabel(list.search).fill('Marina');
  await expect(page.getByText(list.loadFailed)).toBeVisible();
  await capture('conversations-error');
});

test('demo conversations', async ({page, strings, signIn, capture}) => {
  await signIn(accounts.owner);
  await page
    .getByRole('tab', {name: strings.common.tabs.Conversations})
    .click();
  const list = page.getByTestId('conversation-list');

  await list.getByText('Marina Costa').click();
  await expect(page.getByTestId('thread')).toBeVisible();
  await capture('conversation-booking');
});

test('loading conversation', async ({page, strings, signIn, capture}) => {
  // Threads are prefetched after sign-in, so their requests must stay pending from the start.
  await page.route(/\/messages$/, () => {});
  await signIn(accounts.owner);
  await page
    .getByRole('tab', {name: strings.common.tabs.Conversations})
    .click();

  await page.getByTestId('conversation-list').getByText('Marina Costa').click();
  await expect(page.getByTestId('handler-badge')).toBeVisible();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('conversation-loading', {isAnimated: true});
});

test('conversation list of a new business', async ({
  page,
  business,
  strings,
  signIn,
  capture,
}) => {
  const {list} = strings.conversations;
  await signIn(business.owner);
  await page
    .getByRole('tab', {name: strings.common.tabs.Conversations})
    .click();
  await expect(page.getByText(list.empty.all.message)).toBeVisible();
  await capture('conversations-empty');

  // The notification banner would cover the header.
  await business.ownerApi.sendRequest('PATCH', '/me/notif-prefs', {
    waiting: false,
  });
  await business.receiveWhatsAppMessage({...MARINA, text: 'Hi!'});
  const {id} = await business.receiveWhatsAppMessage({
    name: LONG_NAME,
    phone: '+5511955500102',
    text: 'A long message. '.repeat(250),
  });
  await business.agentApi.post(`/agent/conversations/${id}/escalate`, {
    reason: 'Wants to talk to a person',
    summary: 'A long summary. '.repeat(30),
  });
  const row = page.getByTestId('conversation-list').getByText(LONG_NAME);
  await expect(row).toBeVisible();
  await capture('conversations-extremes');

  await row.click();
  await expect(page.getByTestId('thread')).toBeVisible();
  await capture('conversation-extremes');
});

test('conversation handover', async ({
  page,
  context,
  business,
  staffApi,
  strings,
  signIn,
  capture,
}) => {
  const {composer, failure, handover, menu, message, note} =
    strings.conversations;
  const input = page.getByLabel(composer.message, {exact: true});
  const thread = page.getByTestId('thread');
  const sentAt = subMinutes(new Date(), 1);
  await business.receiveWhatsAppMessage({
    ...MARINA,
    text: 'Hi! Do you have anything on Tuesday afternoon?',
    sentAt,
  });
  const {id} = await business.receiveWhatsAppMessage({
    ...MARINA,
    text: 'Also, I was charged twice',
    sentAt,
  });
  await sendAgentMessage(
    business,
    id,
    'Sorry about that. I’m calling in someone from the team.',
  );
  await business.agentApi.post(`/agent/conversations/${id}/escalate`, {
    reason: 'Asks about a refund',
    summary: 'Says her card was charged twice on 5 Jan.',
  });
  await signIn(business.owner);
  await page.goto(`/conversations/${id}`);
  await expect(thread).toBeVisible();
  await capture('conversation-waiting');

  await getButton(page, handover.takeOver).click();
  await input.fill('Hi Marina, Ana here. Could you send me the receipt?');
  await getButton(page, composer.send).click();
  await expect(
    page.getByRole('img', {name: message.states.delivered}),
  ).toHaveCount(2);
  await capture('conversation-taken-over');

  await getButton(page, menu.open).click();
  await capture('conversation-menu');
  await page.getByText(menu.note.label).click();
  await page
    .getByLabel(note.label, {exact: true})
    .fill('Finance confirmed the second charge.');
  await capture('conversation-note-sheet');
  const noteRequest = interceptApiRequest(page, '/conversations/*/notes');
  await getButton(page, note.submit).click();
  const noteRoute = await noteRequest;
  await capture('conversation-note-submitting', {isAnimated: true});
  await noteRoute.continue();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await input.fill('A long reply. '.repeat(300));
  await capture('conversation-text-limit');

  await context.setOffline(true);
  await input.fill('Found it. I’ve refunded the second charge.');
  await getButton(page, composer.send).click();
  await capture('conversation-offline');

  await staffApi.post(`/conversations/${id}/take-over`, {force: true});
  await context.setOffline(false);
  await expect(thread.getByText(failure.notSent)).toBeVisible();
  await capture('conversation-failed');
  await getButton(page, handover.takeOverAnyway).click();
  await capture('conversation-take-over-anyway');
});

test('conversation reply window', async ({
  page,
  business,
  strings,
  signIn,
  capture,
}) => {
  const {replyWindow, templates} = strings.conversations;
  async function openConversation(phone: string, elapsedHours: number) {
    const sentAt = subHours(new Date(), elapsedHours);
    const {id} = await business.receiveWhatsAppMessage({
      ...MARINA,
      phone,
      text: 'Any news on my refund?',
      sentAt,
    });
    await business.ownerApi.post(`/conversations/${id}/take-over`);
    await page.goto(`/conversations/${id}`);
    await expect(page.getByTestId('thread')).toBeVisible();
  }
  await signIn(business.owner);

  await openConversation('+5511955500101', 23);
  await capture('conversation-window-closing');

  await openConversation('+5511955500102', 25);
  await capture('conversation-window-closed');
  await getButton(page, replyWindow.sendTemplate).click();
  await expect(getButton(page, /^Follow up/)).toBeVisible();
  await capture('conversation-templates');
  await getButton(page, /^Follow up/).click();
  await page.getByLabel(templates.variables.subject).fill('your refund');
  await capture('conversation-template-preview');
});
