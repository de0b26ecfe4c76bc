import {screen} from '@testing-library/react-native';

import type {BookingInput} from '@core/api/generatedApi';

import type {FakeApi} from '../../support';
import {buildFreeTimes} from '../../support/fixtures/booking';
import {getButton, pressButton} from '../../support/formControls';
import {enterContact, MONDAY, renderNewBooking} from './bookingScreens';

const FREE_TIMES = [
  ...buildFreeTimes(MONDAY, ['10:30']),
  ...buildFreeTimes('2027-01-12', ['09:00']),
];

async function saveRejectedBooking(
  status: number,
  code: string,
  details?: object,
) {
  const context = await renderNewBooking();
  context.api.reject('POST /bookings', status, code, details);
  await enterContact();
  await pressButton('Save booking');
  return context;
}

function getBookingInputs(api: FakeApi) {
  return api
    .getRequests('POST /bookings')
    .map(({body}) => body as BookingInput);
}

describe('a taken slot', () => {
  it('shows "Slot taken" and keeps the input', async () => {
    await saveRejectedBooking(409, 'slot_taken', {freeTimes: FREE_TIMES});

    expect(screen.getByText('Slot taken')).toBeOnTheScreen();
    expect(screen.getByLabelText('Client name')).toHaveDisplayValue(
      'Rita Souza',
    );
  });

  it('moves to the date and time of a suggested free time', async () => {
    await saveRejectedBooking(409, 'slot_taken', {freeTimes: FREE_TIMES});

    await pressButton('Tue 12 Jan, 09:00');

    expect(
      screen.getByText('Tue 12 Jan, 09:00–09:30 with Dr. Paula'),
    ).toBeOnTheScreen();
  });

  it('says so when no time is free nearby', async () => {
    await saveRejectedBooking(409, 'slot_taken', {freeTimes: []});

    expect(screen.getByText(/the next 7 days are full/)).toBeOnTheScreen();
  });
});

describe('outside working hours', () => {
  it('saves again once the warning is confirmed', async () => {
    const {api} = await saveRejectedBooking(409, 'outside_working_hours');

    await pressButton('Book anyway');

    expect(getBookingInputs(api)).toMatchObject([
      {allowOutsideHours: false},
      {allowOutsideHours: true},
    ]);
  });

  it('returns to the form when the warning is declined', async () => {
    const {api} = await saveRejectedBooking(409, 'outside_working_hours');

    await pressButton('Go back');

    expect(screen.queryByText('Outside working hours')).toBeNull();
    expect(getBookingInputs(api)).toHaveLength(1);
  });
});

it.each([
  ['start_in_past', /That time has already passed/],
  ['nonexistent_local_time', /the clocks go forward/],
  ['professional_inactive', /No longer takes bookings/],
  ['invalid_phone', /This number isn’t valid/],
  ['idempotency_key_reused', /already saved/],
])('explains %s once', async (code, message) => {
  await saveRejectedBooking(422, code);

  expect(screen.getByRole('alert')).toHaveTextContent(message);
});

it('disables Save offline and says why', async () => {
  const {setNetworkConnected} = await renderNewBooking();

  await setNetworkConnected(false);

  expect(getButton('Save booking')).toBeDisabled();
  expect(
    screen.getByText('You’re offline. Reconnect to save.'),
  ).toBeOnTheScreen();
});

it('ignores a second press while saving', async () => {
  const {api} = await renderNewBooking();
  api.neverRespond('POST /bookings');
  await enterContact();

  await pressButton('Save booking');
  await pressButton('Save booking');

  expect(getBookingInputs(api)).toHaveLength(1);
});

it('repeats the same request after a lost response', async () => {
  const {api} = await saveRejectedBooking(504, 'gateway_timeout');

  await pressButton('Retry');
  await pressButton('Save booking');

  const [firstInput, secondInput] = getBookingInputs(api);
  expect(secondInput).toEqual(firstInput);
});
