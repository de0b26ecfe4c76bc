import type {Page} from '@playwright/test';
import {expect, test} from './support/bookingFixtures';
import {getButton, getTextField, pickValue} from './support/controls';
import {getDeliveredMessages, MARINA} from './support/conversations';

const FREE_SLOT = /^Book .* at 10:00 with Dr\. Paula$/;
const MARINA_BOOKING = /^Marina Costa, .* 10:00 – 10:30, Dr\. Paula/;

async function saveForNewClient(page: Page) {
  await getTextField(page, 'Phone').fill('(31) 98812-4455');
  await getTextField(page, 'Client name').fill('Rita Souza');
  await getButton(page, 'Save booking').click();
}

async function startBookingAt(page: Page, startTime: string) {
  await getButton(page, 'New booking').click();
  await page
    .getByRole('combobox', {name: 'Professional'})
    .selectOption({label: 'Dr. Paula'});
  await pickValue(page, 'Start', startTime);
}

test.beforeEach(async ({page, business, signIn}) => {
  await signIn(business.owner);
  await page.getByRole('tab', {name: 'Calendar'}).click();
  await getButton(page, 'Next day').click();
});

test('acceptance 6: a booking with a new phone creates its client', async ({
  page,
  getClients,
}) => {
  await getButton(page, FREE_SLOT).click();

  await saveForNewClient(page);

  await expect(
    getButton(page, /^Rita Souza, .* 10:00 – 10:30, Dr\. Paula, Scheduled/),
  ).toBeInViewport();
  expect(await getClients()).toMatchObject([
    {name: 'Rita Souza', phone: '+5531988124455'},
  ]);
});

test('acceptance 7: an overlap shows "Slot taken" and saves nothing', async ({
  page,
  bookSlot,
  getBookings,
  getClients,
}) => {
  await bookSlot();
  await startBookingAt(page, '10:15');

  await saveForNewClient(page);

  await expect(page.getByText('Slot taken')).toBeVisible();
  expect(await getBookings()).toHaveLength(1);
  expect(await getClients()).toMatchObject([MARINA]);
});

test('acceptance 8: a booking in blocked time is rejected', async ({
  page,
  getBookings,
}) => {
  await getButton(page, 'Block time').click();
  await page
    .getByRole('combobox', {name: 'Professional'})
    .selectOption({label: 'Dr. Paula'});
  await pickValue(page, 'Start', '14:00');
  await pickValue(page, 'End', '15:00');
  await getButton(page, 'Save block').click();
  await expect(getButton(page, /^Blocked, .* 14:00 – 15:00/)).toBeVisible();
  await startBookingAt(page, '14:30');

  await saveForNewClient(page);

  await expect(page.getByText('Slot taken')).toBeVisible();
  expect(await getBookings()).toEqual([]);
});

test('acceptance 9: a future booking can be cancelled but not marked', async ({
  page,
  bookSlot,
  getBookings,
}) => {
  await bookSlot();
  await getButton(page, MARINA_BOOKING).click();
  await expect(getButton(page, 'Attended')).toBeDisabled();
  await expect(getButton(page, 'No-show')).toBeDisabled();

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Cancel booking').click();

  await expect(page.getByText('Cancelled', {exact: true})).toBeVisible();
  expect(await getBookings()).toMatchObject([{status: 'cancelled'}]);
});

test('a booking outside working hours is saved after the warning', async ({
  page,
}) => {
  await startBookingAt(page, '21:00');
  await saveForNewClient(page);

  await getButton(page, 'Book anyway').click();

  await expect(
    getButton(page, /^Rita Souza, .* 21:00 – 21:30/),
  ).toBeInViewport();
});

test('saving again after a lost response gives one booking', async ({
  page,
  getBookings,
}) => {
  await page.route(
    '**/api/v1/bookings',
    async route => {
      await route.fetch();
      await route.abort();
    },
    {times: 1},
  );
  await getButton(page, FREE_SLOT).click();
  await Promise.all([
    page.waitForEvent('requestfailed'),
    saveForNewClient(page),
  ]);

  // Save is disabled until a request succeeds, at the latest the next periodic refetch.
  await getButton(page, 'Save booking').click({timeout: 60_000});

  await expect(getButton(page, /^Rita Souza, .* 10:00 – 10:30/)).toBeVisible();
  expect(await getBookings()).toHaveLength(1);
});

test('a reschedule keeps the booking and records its previous time', async ({
  page,
  bookSlot,
  getBookings,
}) => {
  const {id, start} = await bookSlot();
  await getButton(page, MARINA_BOOKING).click();

  await getButton(page, 'Reschedule').click();
  await getButton(page, '10:15').click();
  await getButton(page, 'Save new time').click();

  await expect(page.getByText(/^Moved from .*, 10:00$/)).toBeVisible();
  expect(await getBookings()).toMatchObject([{id, rescheduledFrom: start}]);
});

test('the client receives the previewed message about a new booking', async ({
  page,
  request,
  business,
}) => {
  await business.receiveWhatsAppMessage({
    ...MARINA,
    text: 'Can I come tomorrow?',
  });
  await getButton(page, FREE_SLOT).click();
  await getTextField(page, 'Phone').fill('11 95550-0142');
  await getButton(page, /Existing client/).click();
  await getButton(page, 'Save booking').click();

  await getButton(page, 'Tell client').click();
  const previewText = await page.getByText(/^Hi,? Marina.* 10:00/).innerText();
  await getButton(page, 'Send').click();

  await expect(page.getByText('Message sent to the client')).toBeVisible();
  await expect
    .poll(() => getDeliveredMessages(request, business))
    .toMatchObject([{recipientId: '5511955500142', text: previewText}]);
});
