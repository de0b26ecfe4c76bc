import type {Page} from '@playwright/test';
import {getButton} from './support/controls';
import {getDeliveredTexts, MARINA, sendText} from './support/conversations';
import {API_URL} from './support/environment';
import {expect, test as base} from './support/fixtures';
import {waitForPersistedState} from './support/waitForPersistedState';

const test = base.extend<{conversationId: string}>({
  /** A conversation that the signed-in user has taken over and opened. */
  conversationId: [
    async ({page, business, staffApi, signIn}, provide) => {
      const {id} = await business.receiveWhatsAppMessage({
        ...MARINA,
        text: 'I was charged twice',
      });
      await staffApi.post(`/conversations/${id}/take-over`);
      await signIn(business.staff);
      await page.goto(`/conversations/${id}`);
      await expect(page.getByText(/You took over/)).toBeVisible();
      await expect(getButton(page, 'Return to agent')).toBeVisible();
      await provide(id);
    },
    {auto: true},
  ],
});

function getAcceptedMarks(page: Page) {
  return page.getByRole('img', {name: /^(Sent|Delivered)$/});
}

async function selectMenuAction(page: Page, name: RegExp) {
  await getButton(page, 'More actions').click();
  await getButton(page, name).click();
}

test('acceptance 12: a text sent offline is pending, then sent when the connection returns', async ({
  page,
  context,
}) => {
  await context.setOffline(true);
  await sendText(page, 'Hello');
  await expect(page.getByRole('img', {name: 'Pending'})).toBeVisible();

  await context.setOffline(false);

  await expect(getAcceptedMarks(page)).toBeVisible();
});

test('a lost response ends in exactly one message', async ({
  page,
  request,
  business,
}) => {
  // Without socket events and refetches, only a second attempt can settle the message.
  await page.routeWebSocket(/socket\.io/, socket => socket.close());
  await page.reload();
  let attemptCount = 0;
  await page.route(/\/messages$/, async route => {
    if (route.request().method() !== 'POST') {
      return route.abort();
    }
    attemptCount += 1;
    const response = await route.fetch();
    return attemptCount === 1 ? route.abort() : route.fulfill({response});
  });

  await sendText(page, 'Até amanhã!');

  await expect.poll(() => attemptCount).toBe(2);
  await page.unrouteAll({behavior: 'wait'});
  await page.reload();
  await expect(getAcceptedMarks(page)).toHaveCount(1);
  await expect(page.getByTestId('thread').getByText('Até amanhã!')).toHaveCount(
    1,
  );
  expect(await getDeliveredTexts(request, business)).toEqual(['Até amanhã!']);
});

test('messages queued before a restart arrive once and in order', async ({
  page,
  context,
  request,
  business,
}) => {
  await context.setOffline(true);
  await sendText(page, 'First');
  await sendText(page, 'Second');
  await waitForPersistedState(page, /Second/);
  // The page needs the network to load its bundle, so only the API stays unreachable.
  await page.route(`${API_URL}/**`, route => route.abort());
  await context.setOffline(false);

  await page.reload();
  await expect(page.getByRole('img', {name: 'Pending'})).toHaveCount(2);
  await page.unrouteAll();

  await expect(getAcceptedMarks(page)).toHaveCount(2);
  expect(await getDeliveredTexts(request, business)).toEqual([
    'First',
    'Second',
  ]);
});

test("a new saved reply reaches the client with the client's first name", async ({
  page,
  request,
  business,
}) => {
  await getButton(page, 'Saved replies').click();
  await getButton(page, 'Add or edit replies').click();
  await getButton(page, 'New saved reply').click();
  await page.getByLabel('Title').fill('Refund');
  await page
    .getByLabel('Reply', {exact: true})
    .fill('{firstName}, it takes 3 days.');
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();

  await getButton(page, 'Saved replies').click();
  await page.getByRole('searchbox').fill('refund');
  await getButton(page, /^Refund/).click();
  await getButton(page, 'Send').click();

  await expect
    .poll(() => getDeliveredTexts(request, business))
    .toEqual(['Marina, it takes 3 days.']);
});

test('an internal note reaches neither the client nor the agent', async ({
  page,
  request,
  business,
  conversationId,
}) => {
  await selectMenuAction(page, /^Add internal note/);
  await page
    .getByLabel('Note', {exact: true})
    .fill('Second complaint this month');
  await getButton(page, 'Add note').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await sendText(page, 'Refunded');

  await expect(page.getByTestId('thread')).toContainText('Second complaint');
  await expect
    .poll(() => getDeliveredTexts(request, business))
    .toEqual(['Refunded']);
  const agentView = JSON.stringify(
    await business.agentApi.get(
      `/agent/conversations/${conversationId}/messages`,
    ),
  );
  expect(agentView).toContain('Refunded');
  expect(agentView).not.toContain('Second complaint');
});

test('a conversation is returned with an instruction', async ({page}) => {
  await selectMenuAction(page, /^Return with an instruction/);
  await page.getByLabel('Instruction for the agent').fill('Offer Monday');
  await getButton(page, 'Send and return').click();

  await expect(page.getByText('Instruction: “Offer Monday”')).toBeVisible();
  await expect(page.getByTestId('handler-badge')).toContainText('AI');
});

test('a conversation is closed from its menu', async ({page}) => {
  await selectMenuAction(page, /^Close conversation/);
  await page
    .getByRole('alertdialog')
    .getByRole('button', {name: 'Close'})
    .click();

  await expect(page.getByTestId('handler-badge')).toContainText('Closed');
});
