/**
 * The business is in São Paulo, where it is Friday 10:42. On the device it is Saturday 02:42.
 *
 * @jest-environment ./src/__tests__/support/deviceTimezoneEnvironment.js
 * @deviceTimezone Pacific/Auckland
 */

import {screen} from '@testing-library/react-native';

import {buildBooking, buildInstant} from '../../support/fixtures/calendar';
import {pressLabel, renderCalendar} from './renderCalendar';

it("opens on the business's date, not the device's", async () => {
  await renderCalendar();

  expect(new Date().getDate()).toBe(9);
  expect(screen.getByLabelText('Friday, 8 January')).toBeSelected();
});

it("marks the business's current time", async () => {
  await renderCalendar();

  expect(screen.getByLabelText('Now, 10:42')).toBeOnTheScreen();
});

it("shows a late booking on the business's day", async () => {
  await renderCalendar({
    bookings: [buildBooking({start: buildInstant('22:00')})],
  });

  expect(
    screen.getByLabelText(/^Marina Costa, Fri 8 Jan, 22:00 – 22:45/),
  ).toBeOnTheScreen();
});

it("shows a time that the device's clock skips", async () => {
  jest.setSystemTime(new Date(buildInstant('10:00', '2027-09-26')));

  await renderCalendar({
    bookings: [buildBooking({start: buildInstant('02:00', '2027-09-26')})],
  });

  expect(
    screen.getByLabelText(/^Marina Costa, Sun 26 Sep, 02:00 – 02:45/),
  ).toBeOnTheScreen();
});

it("blocks time in the business's date and time", async () => {
  const {api} = await renderCalendar();

  await pressLabel('Block time');
  await pressLabel('Save block');

  expect(api.getRequests('POST /time-blocks')[0].body).toMatchObject({
    date: '2027-01-08',
    startTime: '11:00',
  });
});

it("offers no slot in the hour that the business's clock skips", async () => {
  jest.setSystemTime(new Date('2027-03-14T15:00:00Z'));

  await renderCalendar({business: {timezone: 'America/New_York'}});

  expect(screen.getByLabelText('Clocks go forward')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Book Sun 14 Mar at 02:/)).toBeNull();
});
