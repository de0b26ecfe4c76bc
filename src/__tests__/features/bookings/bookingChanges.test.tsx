import {screen} from '@testing-library/react-native';

import {
  buildBookingDetail,
  buildFreeTimes,
} from '../../support/fixtures/booking';
import {buildInstant} from '../../support/fixtures/calendar';
import {enterText, getButton, pressButton} from '../../support/formControls';
import {pickDateOrTime, pickOption} from '../../support/pickers';
import {MONDAY, renderBookingDetail} from './bookingScreens';

const RESCHEDULE_ROUTE = 'POST /bookings/booking-1/reschedule';
const CANCEL_ROUTE = 'POST /bookings/booking-1/cancel';

async function openSheet(name: 'Reschedule' | 'Cancel') {
  const context = await renderBookingDetail();
  await pressButton(name);
  return context;
}

describe('Reschedule', () => {
  it('sends the new date, time, professional and duration', async () => {
    const {api} = await openSheet('Reschedule');

    pickOption('Professional', 'professional-ivan');
    pickDateOrTime('Date', MONDAY);
    pickDateOrTime('Start', '15:30');
    await pressButton('1 h');
    await pressButton('Save new time');

    expect(api.getRequests(RESCHEDULE_ROUTE)[0].body).toEqual({
      professionalId: 'professional-ivan',
      date: MONDAY,
      startTime: '15:30',
      durationMinutes: 60,
      allowOutsideHours: false,
    });
  });

  it('shows the new time', async () => {
    const {api} = await openSheet('Reschedule');
    api.respond(
      RESCHEDULE_ROUTE,
      buildBookingDetail({start: buildInstant('14:00')}),
    );

    await pressButton('14:00');
    await pressButton('Save new time');

    expect(screen.getByText('14:00 – 14:45')).toBeOnTheScreen();
  });

  it("starts from the booking's time in the business timezone", async () => {
    await renderBookingDetail(
      buildBookingDetail({start: '2027-01-09T20:00:00Z'}),
      {
        business: {timezone: 'Pacific/Kiritimati'},
      },
    );

    await pressButton('Reschedule');

    expect(
      screen.getByText('Sun 10 Jan, 10:00–10:45 with Dr. Paula'),
    ).toBeOnTheScreen();
  });

  it("counts the booking's own time as free", async () => {
    const {api} = await openSheet('Reschedule');

    expect(api.getRequests('GET /availability')[0].query).toMatchObject({
      excludedBookingId: 'booking-1',
    });
  });

  it('offers the nearest free times when the slot is taken', async () => {
    const {api} = await openSheet('Reschedule');
    api.reject(RESCHEDULE_ROUTE, 409, 'slot_taken', {
      freeTimes: buildFreeTimes(MONDAY, ['09:00']),
    });

    await pressButton('14:00');
    await pressButton('Save new time');

    expect(screen.getByText('Slot taken')).toBeOnTheScreen();
    expect(getButton('Mon 11 Jan, 09:00')).toBeOnTheScreen();
  });

  it('closes without a request when nothing changed', async () => {
    const {api} = await openSheet('Reschedule');

    await pressButton('Save new time');

    expect(screen.queryByText('Free times')).toBeNull();
    expect(api.getRequests(RESCHEDULE_ROUTE)).toEqual([]);
  });
});

describe('Cancel', () => {
  it('changes the status to cancelled, without a reason', async () => {
    const {api} = await openSheet('Cancel');
    api.respond(CANCEL_ROUTE, buildBookingDetail({status: 'cancelled'}));

    await pressButton('Cancel booking');

    expect(screen.getByText('Cancelled')).toBeOnTheScreen();
  });

  it('sends the reason', async () => {
    const {api} = await openSheet('Cancel');

    await enterText('Reason (optional)', ' Flu ');
    await pressButton('Cancel booking');

    expect(api.getRequests(CANCEL_ROUTE)[0].body).toEqual({reason: 'Flu'});
  });

  it('sends nothing after Keep booking', async () => {
    const {api} = await openSheet('Cancel');

    await pressButton('Keep booking');

    expect(screen.queryByText('Cancel this booking?')).toBeNull();
    expect(api.getRequests(CANCEL_ROUTE)).toEqual([]);
  });

  it('disables Keep booking while the request is pending', async () => {
    const {api} = await openSheet('Cancel');
    api.neverRespond(CANCEL_ROUTE);

    await pressButton('Cancel booking');

    expect(getButton('Keep booking')).toBeDisabled();
  });

  it('asks before discarding a typed reason', async () => {
    await openSheet('Cancel');
    await enterText('Reason (optional)', 'Flu');

    await pressButton('Close');

    expect(screen.getByText('Discard the reason?')).toBeOnTheScreen();
  });

  it('keeps the reason when the request fails', async () => {
    const {api} = await openSheet('Cancel');
    api.reject(CANCEL_ROUTE, 409, 'invalid_booking_status');
    await enterText('Reason (optional)', 'Flu');

    await pressButton('Cancel booking');

    expect(
      screen.getByText('Someone has already changed this booking.'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Reason (optional)')).toHaveDisplayValue(
      'Flu',
    );
  });
});
