import {screen} from '@testing-library/react-native';

import {buildFreeTimes} from '../../support/fixtures/booking';
import {buildBooking, buildProfessional} from '../../support/fixtures/calendar';
import {
  enterText,
  getButton,
  pressButton,
  renderResponses,
} from '../../support/formControls';
import {pickDateOrTime, pickOption} from '../../support/pickers';
import {
  createBookingApi,
  enterContact,
  MONDAY,
  renderNewBooking,
  SLOT_PREFILL,
} from './bookingScreens';

describe('saving', () => {
  it('sends the prefilled slot with the trimmed name and the E.164 phone', async () => {
    const {api} = await renderNewBooking();
    await enterContact(' Rita Souza ', '031 98812 4455');

    await pressButton('Save booking');

    expect(api.getRequests('POST /bookings')[0].body).toEqual({
      ...SLOT_PREFILL,
      durationMinutes: 30,
      clientName: 'Rita Souza',
      clientPhone: '+5531988124455',
      allowOutsideHours: false,
      idempotencyKey: expect.any(String),
    });
  });

  it('returns to the Calendar at the saved booking', async () => {
    const {navigation} = await renderNewBooking();
    await enterContact();

    await pressButton('Save booking');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Tabs',
      params: {screen: 'Calendar', params: SLOT_PREFILL},
    });
  });

  it('offers to tell the client', async () => {
    const {navigation} = await renderNewBooking();
    await enterContact();
    await pressButton('Save booking');

    await pressButton('Tell client');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'BookingDetail',
      params: {bookingId: 'booking-1', isNoticeExpanded: true},
    });
  });

  it('shows the errors of an empty form and sends nothing', async () => {
    const {api} = await renderNewBooking();

    await pressButton('Save booking');

    expect(screen.getByText('Enter the client’s phone.')).toBeOnTheScreen();
    expect(screen.getByText('Enter the client’s name.')).toBeOnTheScreen();
    expect(api.getRequests('POST /bookings')).toEqual([]);
  });

  it('removes a field error once the field is valid', async () => {
    await renderNewBooking();
    await enterContact('R');
    await pressButton('Save booking');
    const error = screen.getByText('Name must be 2–80 characters.');

    await enterText('Client name', 'Ri');

    expect(error).not.toBeOnTheScreen();
  });
});

describe('slot', () => {
  it("defaults to today's first free time of the first active professional", async () => {
    await renderNewBooking({});

    expect(
      await screen.findByText('Fri 8 Jan, 11:00–11:30 with Dr. Paula'),
    ).toBeOnTheScreen();
  });

  it("defaults to the business's date when the device is on another day", async () => {
    await renderNewBooking({}, {business: {timezone: 'Pacific/Kiritimati'}});

    expect(
      await screen.findByText('Sat 9 Jan, 11:00–11:30 with Dr. Paula'),
    ).toBeOnTheScreen();
  });

  it('defaults to a professional who works on the prefilled day', async () => {
    const api = createBookingApi().respond('GET /professionals', {
      items: [
        buildProfessional(),
        buildProfessional({
          id: 'professional-ivan',
          name: 'Dr. Ivan Moura',
          workHours: [{weekday: 6, start: '09:00', end: '15:00'}],
        }),
      ],
    });

    await renderNewBooking({date: '2027-01-09'}, {api});

    expect(
      await screen.findByText(/^Sat 9 Jan, .* with Dr. Ivan$/),
    ).toBeOnTheScreen();
  });

  it('says that today replaces a prefilled day in the past', async () => {
    await renderNewBooking({date: '2027-01-05'});

    expect(
      await screen.findByText('Tue 5 Jan has passed, so the date is today.'),
    ).toBeOnTheScreen();
  });

  it('takes the start from a free-time chip', async () => {
    await renderNewBooking();

    await pressButton('14:00');

    expect(getButton('Start')).toHaveAccessibilityValue({text: '14:00'});
  });

  it('saves a service with its default duration', async () => {
    const {api} = await renderNewBooking();
    await enterContact();

    pickOption('Service (optional)', 'service-whitening');
    await pressButton('Save booking');

    expect(api.getRequests('POST /bookings')[0].body).toMatchObject({
      service: 'Whitening',
      durationMinutes: 90,
    });
  });

  it('accepts a duration that has no chip', async () => {
    await renderNewBooking();

    await pressButton('Other');
    pickOption('Other duration', '75');

    expect(await screen.findByText(/10:00–11:15/)).toBeOnTheScreen();
  });

  it('requests the free times of the chosen professional, date and duration', async () => {
    const {api} = await renderNewBooking();

    pickOption('Professional', 'professional-ivan');
    pickDateOrTime('Date', '2027-01-12');
    await pressButton('1 h');

    expect(api.getRequests('GET /availability').pop()?.query).toEqual({
      professionalId: 'professional-ivan',
      date: '2027-01-12',
      durationMinutes: '60',
    });
  });

  it('removes a free time that a colleague books', async () => {
    const {api, realtime} = await renderNewBooking();
    await screen.findByRole('button', {name: '11:00'});
    api.respond('GET /availability', {
      items: buildFreeTimes(MONDAY, ['14:00']),
    });

    realtime.emit('booking.updated', buildBooking());
    await renderResponses();

    expect(screen.queryByRole('button', {name: '11:00'})).toBeNull();
  });

  it('asks for a start on a day without free times', async () => {
    const api = createBookingApi().respond('GET /availability', {items: []});
    await renderNewBooking({date: MONDAY}, {api});
    await enterContact();

    await pressButton('Save booking');

    expect(screen.getByText(/^None on this day/)).toBeOnTheScreen();
    expect(screen.getByText('Choose a start time.')).toBeOnTheScreen();
  });

  it('shows the wall-clock end of a booking across a DST change', async () => {
    await renderNewBooking(
      {date: '2027-03-14', startTime: '01:45'},
      {business: {timezone: 'America/New_York'}},
    );

    expect(await screen.findByText(/01:45–03:15/)).toBeOnTheScreen();
  });
});

describe('closing', () => {
  it('closes at once when nothing was typed', async () => {
    const {navigation} = await renderNewBooking();

    await pressButton('Close');

    expect(navigation.getCurrentRoute()?.name).toBe('Tabs');
  });

  it('keeps the typed text after Keep editing', async () => {
    await renderNewBooking();
    await enterText('Client name', 'Rita');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Client name')).toHaveDisplayValue('Rita');
  });

  it('closes after Discard', async () => {
    const {navigation} = await renderNewBooking();
    await enterText('Client name', 'Rita');

    await pressButton('Close');
    await pressButton('Discard');

    expect(navigation.getCurrentRoute()?.name).toBe('Tabs');
  });
});

describe('without professionals', () => {
  it('offers Retry when they fail to load', async () => {
    const api = createBookingApi().reject('GET /professionals', 500, 'error');

    await renderNewBooking({}, {api});

    expect(screen.getByText('Couldn’t start the booking')).toBeOnTheScreen();
  });

  it('explains that the business has none', async () => {
    const api = createBookingApi().respond('GET /professionals', {items: []});

    await renderNewBooking({}, {api});

    expect(screen.getByText('No professionals yet')).toBeOnTheScreen();
  });
});
