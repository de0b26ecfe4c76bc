import {randomUUID} from 'node:crypto';
import type {Page} from '@playwright/test';
import {addDays} from 'date-fns';
import {formatInTimeZone} from 'date-fns-tz';
import type {
  Booking,
  Calendar,
  Professional,
  ProfessionalList,
} from '@core/api/generatedApi';
import {getButton, pickValue} from './support/controls';
import {test as base, expect} from './support/fixtures';
import {BUSINESS_TIMEZONE} from './support/TestBusiness';

interface CalendarFixtures {
  /** A date a week ahead, which the calendar shows when a test starts. */
  date: string;
  professional: Professional;
  createBooking(startTime: string): Promise<Booking>;
}

const test = base.extend<CalendarFixtures>({
  date: formatInTimeZone(
    addDays(new Date(), 7),
    BUSINESS_TIMEZONE,
    'yyyy-MM-dd',
  ),

  professional: async ({staffApi}, provide) => {
    const {items} = await staffApi.get<ProfessionalList>('/professionals');
    await provide(items[0]);
  },

  createBooking: async ({staffApi, professional, date}, provide) => {
    await provide(startTime =>
      staffApi.post('/bookings', {
        idempotencyKey: randomUUID(),
        clientName: 'Rita Souza',
        clientPhone: '+5511955500142',
        professionalId: professional.id,
        date,
        startTime,
        durationMinutes: 30,
      }),
    );
  },
});

async function submitTimeBlock(page: Page, startTime: string) {
  await getButton(page, 'Block time').click();
  await pickValue(page, 'Start', startTime);
  await page.getByLabel('Note (optional)').fill('Training');
  await getButton(page, 'Save block').click();
}

const MONTH_TITLE = /^\w+ \d{4}$/;

test.beforeEach(async ({page, business, signIn, date}) => {
  await signIn(business.owner);
  await page.getByRole('tab', {name: 'Calendar'}).click();
  await pickValue(page, MONTH_TITLE, date);
  await expect(
    page.getByText('No bookings — tap a day to add one'),
  ).toBeVisible();
});

test("a colleague's booking appears live, in the business timezone", async ({
  page,
  createBooking,
}) => {
  await createBooking('10:00');

  await expect(getButton(page, /^Rita Souza, .* 10:00 – 10:30/)).toBeVisible();
});

test('a cancelled booking frees its slot and stays reachable', async ({
  page,
  staffApi,
  professional,
  createBooking,
}) => {
  const booking = await createBooking('10:00');
  await expect(getButton(page, /^Rita Souza/)).toBeVisible();

  await staffApi.post(`/bookings/${booking.id}/cancel`, {reason: 'Flu'});

  await expect(
    getButton(page, new RegExp(`at 10:00 with ${professional.name}`)),
  ).toBeVisible();
  await getButton(page, /^1 cancelled/).click();
  await expect(getButton(page, /^Rita Souza.*Flu/)).toBeVisible();
});

test('a swipe to the left shows the next month', async ({page}) => {
  await pickValue(page, MONTH_TITLE, '2030-03-15');
  await page.getByRole('tab', {name: 'Month'}).click();
  await getButton(page, 'Book Sat 16 Mar').hover();

  await page.mouse.down();
  const {y, height} = (await getButton(page, 'Book Sat 16 Mar').boundingBox())!;
  await page.mouse.move(60, y + height / 2, {steps: 10});
  await page.mouse.up();

  await expect(getButton(page, 'April 2030')).toBeVisible();
});

test('a time block rejects a booking inside it', async ({
  page,
  createBooking,
}) => {
  await submitTimeBlock(page, '14:00');

  await expect(
    getButton(page, /^Blocked, Training, .* 14:00 – 15:00/),
  ).toBeVisible();
  await expect(createBooking('14:30')).rejects.toThrow('slot_taken');
});

test('a time block over a booking is rejected with that booking', async ({
  page,
  staffApi,
  date,
  createBooking,
}) => {
  await createBooking('14:30');

  await submitTimeBlock(page, '14:00');

  await expect(page.getByText('1 booking is in the way')).toBeVisible();
  await expect(page.getByRole('dialog').getByText('Rita Souza')).toBeVisible();
  const {timeBlocks} = await staffApi.get<Calendar>(
    `/calendar?from=${date}&to=${date}`,
  );
  expect(timeBlocks).toEqual([]);
});

test('a range of whole days is blocked on each day', async ({page}) => {
  await getButton(page, 'Block time').click();
  await page.getByRole('switch', {name: 'All day'}).click();
  await pickValue(page, 'Date', '2030-03-12');
  await pickValue(page, 'Until', '2030-03-14');
  await getButton(page, 'Save block').click();
  await page.getByRole('tab', {name: 'Week'}).click();

  await expect(
    getButton(page, /^Blocked, Tue 12 Mar – Thu 14 Mar, all day/),
  ).toHaveCount(3);
});

test('deleting a time block frees its time', async ({page, createBooking}) => {
  await submitTimeBlock(page, '14:00');

  await getButton(page, /^Blocked, Training/).click();
  await getButton(page, 'Delete block').click();
  await getButton(page, 'Delete').click();

  await expect(page.getByText('Block deleted')).toBeVisible();
  expect(await createBooking('14:30')).toMatchObject({status: 'scheduled'});
});
