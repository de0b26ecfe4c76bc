import type {Page} from '@playwright/test';
import type {Account, Message} from '@core/api/generatedApi';
import {getButton, pickValue} from './support/controls';
import {expect, test} from './support/fixtures';
import {
  CLIENT_MESSAGE,
  escalateConversation,
  getNotification,
} from './support/notifications';
import type {TestBusiness} from './support/TestBusiness';

function getSwitch(page: Page, name: string) {
  return page.getByRole('switch', {name});
}

function pollAccount({ownerApi}: TestBusiness) {
  return expect.poll(() => ownerApi.get<Account>('/me'));
}

test.beforeEach(async ({page, business, signIn}) => {
  await signIn(business.owner);
  await getButton(page, 'Settings').click();
});

test('notification preferences are stored on the server', async ({
  page,
  business,
}) => {
  await getSwitch(page, 'Agent booking').click();
  await pickValue(page, 'Summary time, 08:00', '07:15');

  await pollAccount(business).toMatchObject({
    user: {
      notifPrefs: {
        waiting: true,
        agentBooking: false,
        summary: true,
        summaryTime: '07:15',
      },
    },
  });
});

test('notifications arrive in the chosen language', async ({
  page,
  business,
}) => {
  await getButton(page, /Language/).click();
  await page.getByRole('radio', {name: 'Español'}).click();
  await pollAccount(business).toMatchObject({user: {language: 'es'}});

  const {id} = await business.receiveWhatsAppMessage(CLIENT_MESSAGE);
  await escalateConversation(business, id);

  await expect(getNotification(page)).toContainText(
    'Marina Costa está esperando',
  );
});

test('the owner enables booking reminders', async ({page, business}) => {
  await getSwitch(page, 'Booking reminders').click();

  await pollAccount(business).toMatchObject({
    business: {remindersEnabled: true},
  });
});

test.describe('after the owner pauses the agent', () => {
  test.use({agentMode: 'scripted'});

  test.beforeEach(async ({page, business}) => {
    await getSwitch(page, 'Pause the agent').click();
    await getButton(page, 'Pause').click();
    await expect(page.locator('[aria-modal]')).toHaveCount(0);
    await pollAccount(business).toMatchObject({business: {agentPaused: true}});
  });

  test('a client message notifies the team', async ({page, business}) => {
    await business.receiveWhatsAppMessage({...CLIENT_MESSAGE, text: 'Hi'});

    await expect(getNotification(page)).toContainText('The agent is paused');
  });

  test('resuming makes the agent answer again', async ({page, business}) => {
    await getSwitch(page, 'Pause the agent').click();
    await pollAccount(business).toMatchObject({business: {agentPaused: false}});

    const {id} = await business.receiveWhatsAppMessage({
      ...CLIENT_MESSAGE,
      text: 'Hi',
    });

    await expect
      .poll(() =>
        business.ownerApi.get<{items: Message[]}>(
          `/conversations/${id}/messages`,
        ),
      )
      .toHaveProperty('items.0.sender', 'agent');
  });
});
