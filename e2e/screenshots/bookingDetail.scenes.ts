import type {Page} from '@playwright/test';
import type {BookingDetail} from '@core/api/generatedApi';
import {
  buildBookingChange,
  buildBookingDetail,
  buildBookingNotice,
  buildFreeTimes,
  buildUnavailableNotice,
} from '../../src/__tests__/support/fixtures/booking';
import {
  buildInstant,
  buildProfessional,
} from '../../src/__tests__/support/fixtures/calendar';
import {getButton, getTextField} from '../support/controls';
import {expect, test} from '../support/sceneFixtures';
import {stubApi, stubApiError} from './apiStubs';
import {SAMPLE_NOW} from './sampleCalendar';
import {SAMPLE_CLIENTS} from './sampleClients';

const BOOKING_PATH = '/bookings/booking-1';
const NOTICE_PATH = `${BOOKING_PATH}/notice`;
const FUTURE_START = buildInstant('15:00', '2027-01-12');
const NOTICE = buildBookingNotice({
  method: 'template',
  text: 'Hi Marina, your appointment was moved to Tuesday 12 January at 15:00.',
});
const HISTORY = [
  buildBookingChange({
    kind: 'rescheduled',
    previousStart: buildInstant('16:00', '2027-01-07'),
    createdAt: buildInstant('11:05', '2027-01-06'),
  }),
  buildBookingChange({actor: 'agent', userName: null, channel: 'whatsapp'}),
];

async function openBooking(page: Page, overrides: Partial<BookingDetail>) {
  await stubApi(
    page,
    BOOKING_PATH,
    buildBookingDetail({createdBy: 'agent', history: HISTORY, ...overrides}),
  );
  await page.goto(BOOKING_PATH);
  await expect(page.getByText('Dr. Paula Reis')).toBeVisible();
}

test.beforeEach(async ({page, business, signIn}) => {
  await page.clock.setSystemTime(SAMPLE_NOW);
  await stubApi(page, '/professionals', {items: [buildProfessional()]});
  await stubApi(page, NOTICE_PATH, NOTICE);
  await signIn(business.owner);
});

test('started booking', async ({page, strings, capture}) => {
  const start = buildInstant('10:30');
  await openBooking(page, {start});
  await capture('booking');

  await stubApi(
    page,
    `${BOOKING_PATH}/attend`,
    buildBookingDetail({
      start,
      status: 'attended',
      history: [
        buildBookingChange({kind: 'attended', createdAt: SAMPLE_NOW}),
        ...HISTORY,
      ],
    }),
  );
  await getButton(page, strings.components.bookingStatus.attended).click();
  await expect(getButton(page, strings.bookings.attendance.undo)).toBeVisible();
  await capture('booking-attended');
});

test('future booking', async ({page, strings, capture}) => {
  const {notice, reschedule, cancel} = strings.bookings;
  await stubApi(page, '/availability', {
    items: buildFreeTimes('2027-01-12', [
      '09:00',
      '09:15',
      '11:00',
      '14:45',
      '15:00',
      '15:15',
      '16:00',
      '16:15',
      '17:00',
    ]),
  });
  await openBooking(page, {start: FUTURE_START});
  await capture('booking-future');

  await getButton(page, reschedule.title).click();
  await expect(getButton(page, '15:15')).toBeVisible();
  await capture('booking-reschedule');
  await getButton(page, strings.components.close).click();

  await getButton(page, strings.components.cancel).click();
  await capture('booking-cancel');
  await getButton(page, cancel.keep).click();

  await page.getByText(notice.title).click();
  await capture('booking-notice');

  await stubApi(page, NOTICE_PATH, {...NOTICE, sentAt: SAMPLE_NOW});
  await getButton(page, notice.send).click();
  await expect(page.getByText(notice.sent)).toBeVisible();
  await capture('booking-notice-sent');

  await page.context().setOffline(true);
  await expect(page.getByText(strings.bookings.detail.offline)).toBeVisible();
  await capture('booking-offline');
});

test('pending reschedule', async ({page, strings, capture}) => {
  const {reschedule} = strings.bookings;
  const saveButton = getButton(page, reschedule.save);
  await stubApi(page, '/availability', {
    items: buildFreeTimes('2027-01-12', ['15:00', '15:15', '16:00']),
  });
  await stubApi(page, `${BOOKING_PATH}/reschedule`, null);
  await openBooking(page, {start: FUTURE_START});

  await getButton(page, reschedule.title).click();
  await getButton(page, '15:15').click();
  await saveButton.click();
  await expect(saveButton).toHaveAttribute('aria-busy', 'true');
  await capture('booking-reschedule-submitting', {isAnimated: true});
});

test('pending cancellation', async ({page, strings, capture}) => {
  const {cancel} = strings.bookings;
  const confirmButton = getButton(page, cancel.confirm);
  await stubApi(page, `${BOOKING_PATH}/cancel`, null);
  await openBooking(page, {start: FUTURE_START});

  await getButton(page, strings.components.cancel).click();
  await getTextField(page, cancel.reason).fill('Travelling for work');
  await confirmButton.click();
  await expect(confirmButton).toHaveAttribute('aria-busy', 'true');
  await capture('booking-cancel-submitting', {isAnimated: true});
});

test('cancelled booking', async ({page, strings, capture}) => {
  const {notice} = strings.bookings;
  await stubApi(
    page,
    NOTICE_PATH,
    buildUnavailableNotice('no_approved_template'),
  );
  await openBooking(page, {
    start: FUTURE_START,
    status: 'cancelled',
    cancelReason: 'Travelling for work until the end of the month',
    client: SAMPLE_CLIENTS.extreme,
    attendeeName: 'Davi Montenegro',
  });
  await capture('booking-cancelled');

  await page.getByText(notice.title).click();
  await expect(page.getByText(notice.unavailable.title)).toBeVisible();
  await capture('booking-notice-unavailable');
});

test('loading, error and not found', async ({page, strings, capture}) => {
  const {detail} = strings.bookings;

  await stubApi(page, BOOKING_PATH, null);
  await page.goto(BOOKING_PATH);
  await expect(
    page.getByRole('heading', {name: detail.title, exact: true}),
  ).toBeVisible();
  await capture('booking-loading', {isAnimated: true});

  await stubApiError(page, BOOKING_PATH, 500, 'internal_error');
  await page.reload();
  await expect(page.getByText(detail.loadFailed)).toBeVisible();
  await capture('booking-error');

  await stubApiError(page, BOOKING_PATH, 404, 'not_found');
  await getButton(page, strings.components.retry).last().click();
  await expect(page.getByText(detail.notFoundTitle)).toBeVisible();
  await capture('booking-not-found');
});
