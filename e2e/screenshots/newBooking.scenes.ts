import {
  buildBookingDetail,
  buildFreeTimes,
  SERVICES,
} from '../../src/__tests__/support/fixtures/booking';
import {buildClientSuggestion} from '../../src/__tests__/support/fixtures/client';
import {getButton, getTextField} from '../support/controls';
import {expect, test} from '../support/sceneFixtures';
import {interceptApiRequest, stubApi, stubApiError} from './apiStubs';
import {buildSampleProfessionals, SAMPLE_NOW} from './sampleCalendar';

const FREE_TIMES = buildFreeTimes('2027-01-08', [
  '10:45',
  '11:00',
  '11:15',
  '13:00',
  '14:30',
  '14:45',
  '16:00',
]);

test.beforeEach(async ({page, business, signIn, strings}) => {
  await page.clock.setSystemTime(SAMPLE_NOW);
  await stubApi(page, '/professionals', {items: buildSampleProfessionals(3)});
  await stubApi(page, '/services', {items: SERVICES});
  await stubApi(page, '/availability', {items: FREE_TIMES});
  await stubApi(page, '/clients/lookup', {suggestion: buildClientSuggestion()});
  await signIn(business.owner);
  await page.getByRole('tab', {name: strings.common.tabs.Calendar}).click();
  await getButton(page, strings.calendar.newBooking).click();
  await getButton(page, '11:00').click();
});

test('saving a booking', async ({page, strings, capture}) => {
  const {newBooking, contact, outsideHours, errors, notice} = strings.bookings;
  const saveButton = getButton(page, newBooking.save);

  await getTextField(page, contact.phone).fill('+55 11 95550-0142');
  await page
    .getByRole('combobox', {name: newBooking.service})
    .selectOption({label: 'Cleaning'});
  await expect(page.getByText('Marina Costa')).toBeVisible();
  await capture('new-booking');

  await getButton(page, /^Marina Costa/).click();
  await stubApiError(page, '/bookings', 409, 'slot_taken', {
    freeTimes: [
      ...FREE_TIMES.slice(3, 5),
      ...buildFreeTimes('2027-01-11', ['09:00', '09:15']),
    ],
  });
  await saveButton.click();
  await expect(page.getByText(errors.slot_taken)).toBeVisible();
  await capture('new-booking-slot-taken');

  await stubApiError(page, '/bookings', 409, 'outside_working_hours');
  await saveButton.click();
  await expect(page.getByText(outsideHours.title)).toBeVisible();
  await capture('new-booking-outside-hours');

  const booking = buildBookingDetail({
    professional: buildSampleProfessionals(1)[0],
  });
  const pendingRoute = interceptApiRequest(page, '/bookings');
  await stubApi(page, '/calendar', {bookings: [booking], timeBlocks: []});
  await getButton(page, outsideHours.confirm).click();
  await expect(page.getByText(outsideHours.title)).toBeHidden();
  await capture('new-booking-submitting', {isAnimated: true});

  await (await pendingRoute).fulfill({json: booking});
  await expect(getButton(page, notice.toastAction)).toBeVisible();
  await capture('new-booking-saved');
});

test('form states', async ({page, strings, capture}) => {
  const {newBooking, contact, slot, discard} = strings.bookings;

  await stubApi(page, '/availability', null);
  await getButton(page, '15 min').click();
  await getButton(page, newBooking.save).click();
  await expect(
    page.getByText(strings.clients.validation.phoneRequired),
  ).toBeInViewport();
  await capture('new-booking-field-errors', {isAnimated: true});

  await stubApi(page, '/availability', {items: []});
  await getTextField(page, contact.phone).fill('11 95550-0142');
  await getTextField(page, contact.name).fill('Davi Costa');
  await page
    .getByRole('combobox', {name: newBooking.service})
    .selectOption({label: 'Whitening'});
  await expect(page.getByText(slot.noFreeTimes)).toBeVisible();
  await page
    .getByRole('combobox', {name: slot.customDuration})
    .scrollIntoViewIfNeeded();
  await capture('new-booking-custom-duration');

  await page.context().setOffline(true);
  await expect(page.getByText(slot.offline)).toBeVisible();
  await capture('new-booking-offline');

  await getButton(page, strings.components.close).click();
  await expect(page.getByText(discard.booking.title)).toBeVisible();
  await capture('new-booking-discard');
});
