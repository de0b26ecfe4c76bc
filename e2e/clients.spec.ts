import {randomUUID} from 'node:crypto';
import type {Page} from '@playwright/test';
import {expect, test} from './support/bookingFixtures';
import {getButton, getTextField, pickValue} from './support/controls';
import {MARINA} from './support/conversations';
import {receiveInstagramMessage} from './support/receiveInstagramMessage';

const CLIENT_MESSAGE = 'Can I come tomorrow';

async function openConversation(page: Page) {
  await page.getByRole('tab', {name: 'Conversations'}).click();
  await getButton(page, new RegExp(CLIENT_MESSAGE)).click();
}

test.describe("the agent's booking", () => {
  test.beforeEach(async ({business, slot, signIn}) => {
    const {id} = await business.receiveWhatsAppMessage({
      ...MARINA,
      text: CLIENT_MESSAGE,
    });
    await business.agentApi.post(`/agent/conversations/${id}/bookings`, {
      ...slot,
      service: 'Cleaning',
      idempotencyKey: randomUUID(),
    });
    await signIn(business.owner);
  });

  test('opens Booking detail from "Since your last visit"', async ({page}) => {
    await page.getByText('Agent bookings').click();

    await page
      .getByRole('region', {name: 'Since your last visit'})
      .getByRole('button', {name: 'Tomorrow, 10:00'})
      .click();

    await expect(page.getByText('Booked by the agent')).toBeVisible();
  });

  test('opens Booking detail from the thread', async ({page}) => {
    await openConversation(page);

    await getButton(page, /^Agent booked Cleaning/).click();

    await expect(page.getByText('Booked on WhatsApp')).toBeVisible();
  });
});

test('booking from a conversation saves the phone on its client', async ({
  page,
  business,
  slot,
  signIn,
  strings,
  getClients,
}) => {
  const {clientId} = await receiveInstagramMessage(business, CLIENT_MESSAGE);
  await signIn(business.staff);
  await openConversation(page);
  await getButton(page, strings.conversations.menu.open).click();
  await getButton(page, /^Book/).click();

  await getTextField(page, 'Phone').fill('31 98812-4455');
  await pickValue(page, 'Date', slot.date);
  await pickValue(page, 'Start', slot.startTime);
  await getButton(page, 'Save booking').click();

  await expect(getButton(page, /^You booked/)).toBeVisible();
  expect(await getClients()).toMatchObject([
    {id: clientId, phone: '+5531988124455'},
  ]);
});

test('merging keeps the conversations, bookings and notes of both records', async ({
  page,
  business,
  signIn,
  bookSlot,
  getClients,
}) => {
  await business.receiveWhatsAppMessage({...MARINA, text: 'Hello'});
  await bookSlot();
  await receiveInstagramMessage(business, CLIENT_MESSAGE);
  await signIn(business.staff);
  await openConversation(page);
  await getButton(page, /client record$/).click();
  await getButton(page, 'Add a phone').click();
  await getTextField(page, 'Phone').fill('11 95550-0142');
  await getTextField(page, 'Team note').fill('Asked about whitening.');
  await getButton(page, 'Save').click();

  await getButton(page, 'Merge records').click();
  await getButton(page, 'Merge').click();

  await expect(page.getByRole('heading', {name: MARINA.name})).toBeVisible();
  for (const row of [
    /^WhatsApp/,
    /^Instagram/,
    /^Tomorrow, 10:00/,
    'Asked about whitening.',
  ]) {
    await expect(getButton(page, row)).toBeVisible();
  }
  expect(await getClients()).toMatchObject([MARINA]);
});

test("a search from the Calendar shows the client's next booking", async ({
  page,
  business,
  staffApi,
  signIn,
  bookSlot,
}) => {
  await bookSlot();
  await staffApi.post('/clients', {name: 'Rita Souza', phone: '31 98812-4455'});
  await signIn(business.staff);
  await page.getByRole('tab', {name: 'Calendar'}).click();
  await getButton(page, 'Search clients').click();
  await expect(getButton(page, /^Rita Souza/)).toBeVisible();

  await page.getByRole('searchbox').fill('5550-0142');

  await expect(getButton(page, /^Rita Souza/)).toBeHidden();
  await expect(getButton(page, /^Marina Costa/)).toContainText(
    'Tomorrow, 10:00 · Dr. Paula',
  );
});
