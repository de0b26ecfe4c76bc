import type {Route} from '@playwright/test';
import {subHours, subSeconds} from 'date-fns';
import {getButton} from './support/controls';
import {getDeliveredTexts, MARINA, sendText} from './support/conversations';
import {expect, test} from './support/fixtures';
import {CLIENT_MESSAGE, escalateConversation} from './support/notifications';
import {buildWhatsAppWebhook} from './support/whatsAppWebhook';

test('acceptance 3: taking over and replying delivers the text and ends the wait', async ({
  page,
  business,
  signIn,
}) => {
  const {id} = await business.receiveWhatsAppMessage(CLIENT_MESSAGE);
  await escalateConversation(business, id);
  await signIn(business.staff);
  await page.getByRole('tab', {name: 'Conversations'}).click();
  await getButton(page, 'Waiting 1').click();
  await page.getByTestId('conversation-list').getByText(MARINA.name).click();

  await getButton(page, 'Take over').click();
  await sendText(page, 'Hello');

  await expect(page.getByTestId('handler-badge')).toContainText('Human');
  await expect(page.getByRole('img', {name: 'Delivered'})).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(
    page.getByRole('heading', {name: 'Nobody is waiting'}),
  ).toBeVisible();
});

test('acceptance 4: returning to the agent disables the composer and shows AI', async ({
  page,
  business,
  staffApi,
  signIn,
}) => {
  const {id} = await business.receiveWhatsAppMessage({
    ...MARINA,
    text: 'Thanks!',
  });
  await staffApi.post(`/conversations/${id}/take-over`);
  await signIn(business.staff);
  await page.goto(`/conversations/${id}`);

  await getButton(page, 'Return to agent').click();

  await expect(page.getByLabel('Message', {exact: true})).toBeDisabled();
  await expect(page.getByTestId('handler-badge')).toContainText('AI');
});

test('a new client message moves its row to the top of the open list', async ({
  page,
  business,
  signIn,
}) => {
  await business.receiveWhatsAppMessage({
    ...MARINA,
    text: 'Hi',
    sentAt: subHours(new Date(), 2),
  });
  await business.receiveWhatsAppMessage({
    name: 'Tom Becker',
    phone: '+5511955500102',
    text: 'Hi',
    sentAt: subHours(new Date(), 1),
  });
  await signIn(business.staff);
  await page.getByRole('tab', {name: 'Conversations'}).click();
  const rows = page.getByTestId('conversation-list').getByRole('button');
  const topRowBox = await rows.filter({hasText: 'Tom Becker'}).boundingBox();

  await business.receiveWhatsAppMessage({...MARINA, text: 'Are you open?'});

  await expect
    .poll(() => rows.filter({hasText: 'Are you open?'}).boundingBox())
    .toEqual(topRowBox);
});

test.describe('a thread of 120 messages', () => {
  test.beforeEach(async ({page, business, signIn}) => {
    const startTime = new Date();
    const buildMessage = (number: number) => ({
      ...MARINA,
      text: `Message ${number}.${'\nAnother line'.repeat(number % 3)}`,
      sentAt: subSeconds(startTime, 120 - number),
      fields: {id: `wamid.${business.businessId}.${number}`},
    });
    const {id: conversationId} = await business.receiveWhatsAppMessage(
      buildMessage(1),
    );
    for (let number = 2; number <= 120; number++) {
      await business.postWebhook(
        buildWhatsAppWebhook(
          business.channelAccountIds.whatsapp,
          buildMessage(number),
        ),
      );
    }
    await expect
      .poll(() => business.ownerApi.get(`/conversations/${conversationId}`))
      .toMatchObject({unreadCount: 120});
    await signIn(business.staff);
    await page.goto(`/conversations/${conversationId}`);
    await expect(
      page.getByTestId('thread').getByText('Message 120.'),
    ).toBeInViewport();
  });

  test('loads the older page without moving the visible messages', async ({
    page,
  }) => {
    const thread = page.getByTestId('thread');
    const oldestMessage = thread.getByText('Message 71.');
    const pendingRoute = new Promise<Route>(resolve =>
      page.route(/\/messages\?cursor=/, resolve),
    );
    await thread.evaluate(element => (element.scrollTop = 0));
    const route = await pendingRoute;
    // Measuring rows for the first time corrects the offset, so one scroll may stop short of the top.
    await expect(async () => {
      await thread.evaluate(element => (element.scrollTop = 0));
      await expect(thread.getByRole('progressbar')).toBeInViewport({
        ratio: 1,
        timeout: 500,
      });
    }).toPass();
    const boxBefore = await oldestMessage.boundingBox();

    await route.continue();

    await expect(thread.getByText('Message 70.')).toBeInViewport();
    expect(await oldestMessage.boundingBox()).toEqual(boxBefore);
  });

  test('follows a new message at its end', async ({page, business}) => {
    await business.receiveWhatsAppMessage({...MARINA, text: 'Still there?'});

    await expect(
      page.getByTestId('thread').getByText('Still there?'),
    ).toBeInViewport({ratio: 1});
  });

  test('stays at its end when the window loses the height of a keyboard', async ({
    page,
  }) => {
    await page.setViewportSize({width: 390, height: 500});

    await expect(
      page.getByTestId('thread').getByText('Message 120.'),
    ).toBeInViewport({ratio: 1});
  });

  test('scrolls from a quote to its original, two pages earlier', async ({
    page,
    business,
  }) => {
    await business.receiveWhatsAppMessage({
      ...MARINA,
      text: 'About this one',
      fields: {context: {id: `wamid.${business.businessId}.12`}},
    });

    await getButton(page, 'Reply to Client: Message 12.').click();

    await expect(getButton(page, 'Jump to latest')).toBeVisible();
    await expect(page.getByTestId('highlighted-message')).toBeHidden();
    for (const adjacentText of ['Message 11.', 'Message 13.']) {
      await expect(page.getByText(adjacentText)).toBeInViewport({ratio: 1});
    }
  });

  test('jumps to the latest message', async ({page}) => {
    const thread = page.getByTestId('thread');
    await thread.evaluate(element => (element.scrollTop -= 1500));

    await getButton(page, 'Jump to latest').click();

    await expect(thread.getByText('Message 120.')).toBeInViewport({ratio: 1});
  });
});

test('a template reaches the client after the reply window has closed', async ({
  page,
  request,
  business,
  signIn,
}) => {
  const {id} = await business.receiveWhatsAppMessage({
    ...MARINA,
    text: 'Any news?',
    sentAt: subHours(new Date(), 25),
  });
  await signIn(business.staff);
  await page.goto(`/conversations/${id}`);

  await getButton(page, 'Send template').click();
  await getButton(page, /^Follow up/).click();
  await page.getByLabel('Subject').fill('your refund');
  await getButton(page, 'Send').click();

  await expect(page.getByRole('img', {name: 'Delivered'})).toBeVisible();
  expect(await getDeliveredTexts(request, business)).toEqual([
    expect.stringMatching(/^Hi Marina, .* about your refund\./),
  ]);
});
