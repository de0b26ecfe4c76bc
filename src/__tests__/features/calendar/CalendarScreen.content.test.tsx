import {screen} from '@testing-library/react-native';

import {FakeApi} from '../../support';
import {
  buildBooking,
  buildInstant,
  buildProfessional,
  buildTimeBlock,
} from '../../support/fixtures/calendar';
import {
  IVAN,
  PAULA,
  pressLabel,
  pressText,
  renderCalendar,
} from './renderCalendar';

describe('a booking block', () => {
  it('shows the time, client and status', async () => {
    await renderCalendar({bookings: [buildBooking()]});

    expect(screen.getByLabelText(/^Marina Costa/)).toHaveTextContent(
      /11:00.*Marina Costa.*Scheduled/,
    );
  });

  it("shows the attendee instead of the phone's owner", async () => {
    await renderCalendar({
      bookings: [buildBooking({attendeeName: 'Davi Costa'})],
    });

    expect(screen.getByText(/Davi Costa/)).toBeOnTheScreen();
    expect(screen.queryByText(/Marina/)).toBeNull();
  });

  it("marks the agent's booking", async () => {
    await renderCalendar({bookings: [buildBooking({createdBy: 'agent'})]});

    expect(screen.getByLabelText(/Booked by the agent$/)).toBeOnTheScreen();
  });

  it('continues on the next day when it crosses midnight', async () => {
    await renderCalendar({
      professionals: [PAULA, IVAN],
      bookings: [
        buildBooking({start: buildInstant('23:00'), durationMinutes: 120}),
      ],
    });

    await pressLabel('Next day');

    expect(screen.getByLabelText(/^Marina Costa/)).toHaveTextContent(/→01:00/);
  });

  it('opens Booking detail', async () => {
    const {navigation} = await renderCalendar({
      bookings: [buildBooking({id: 'booking-7'})],
    });

    await pressLabel(/^Marina Costa/);

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'BookingDetail',
      params: {bookingId: 'booking-7'},
    });
  });
});

describe('a cancelled booking', () => {
  const bookings = [buildBooking({id: 'booking-7', status: 'cancelled'})];

  it('leaves its slot free', async () => {
    await renderCalendar({bookings});

    expect(screen.getByLabelText(/^Book Fri 8 Jan at 11:00/)).toBeOnTheScreen();
  });

  it('opens from the list of cancelled bookings', async () => {
    const {navigation} = await renderCalendar({bookings});

    await pressText('1 cancelled');
    await pressText('Marina Costa');

    expect(navigation.getCurrentRoute()?.params).toEqual({
      bookingId: 'booking-7',
    });
  });
});

describe('a time block', () => {
  it('removes the slots that it covers', async () => {
    await renderCalendar({timeBlocks: [buildTimeBlock()]});

    expect(screen.queryByLabelText(/^Book Fri 8 Jan at 12:/)).toBeNull();
  });

  it('is labelled in Month only if it covers the whole day', async () => {
    const vacation = buildTimeBlock({
      id: 'vacation',
      start: buildInstant('00:00', '2027-01-11'),
      end: buildInstant('00:00', '2027-01-13'),
      note: 'Vacation',
    });
    await renderCalendar({timeBlocks: [buildTimeBlock(), vacation]});

    await pressText('Month');

    expect(screen.getAllByText('Vacation')).toHaveLength(2);
    expect(screen.queryByText('Lunch')).toBeNull();
  });
});

describe('professionals', () => {
  const inactiveProfessional = buildProfessional({
    id: 'professional-bia',
    name: 'Bia Rocha',
    active: false,
  });

  it("hides other professionals' bookings when one is selected", async () => {
    await renderCalendar({
      professionals: [PAULA, IVAN],
      bookings: [buildBooking({professional: PAULA})],
    });

    await pressLabel('Professional: All professionals');
    await pressText(IVAN.name);

    expect(screen.queryByLabelText(/^Marina Costa/)).toBeNull();
  });

  it('omits an inactive professional without bookings', async () => {
    await renderCalendar({professionals: [PAULA, inactiveProfessional]});

    expect(screen.queryByText('Bia')).toBeNull();
  });

  it("shows an inactive professional's bookings but offers no slots", async () => {
    await renderCalendar({
      professionals: [PAULA, inactiveProfessional],
      bookings: [buildBooking({professional: inactiveProfessional})],
    });

    expect(screen.getByLabelText(/^Marina Costa/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Book .* with Bia Rocha/)).toBeNull();
  });
});

describe('states', () => {
  it('shows a skeleton, not free slots, while loading', async () => {
    await renderCalendar({api: new FakeApi().neverRespond('GET /calendar')});

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Book /)).toBeNull();
  });

  it('invites a first booking', async () => {
    await renderCalendar();

    expect(
      screen.getByText('No bookings — tap a day to add one'),
    ).toBeOnTheScreen();
  });

  it('explains a business without professionals', async () => {
    await renderCalendar({professionals: []});

    expect(screen.getByText('No professionals yet')).toBeOnTheScreen();
  });

  it('mounts the columns past the edge of the screen', async () => {
    const otherProfessionals = Array.from({length: 11}, (_, index) =>
      buildProfessional({id: `professional-${index}`}),
    );

    await renderCalendar({
      professionals: [...otherProfessionals, PAULA],
      bookings: [buildBooking()],
    });

    expect(screen.getByLabelText(/^Marina Costa/)).toBeOnTheScreen();
  });

  it('loads on Retry after an error', async () => {
    const api = new FakeApi().reject('GET /calendar', 400, 'bad_request');
    await renderCalendar({api});
    api.respond('GET /calendar', {bookings: [buildBooking()], timeBlocks: []});

    await pressLabel('Retry');

    expect(await screen.findByLabelText(/^Marina Costa/)).toBeOnTheScreen();
  });

  it('keeps a cached week readable offline', async () => {
    const {setNetworkConnected} = await renderCalendar({
      bookings: [buildBooking()],
    });
    await setNetworkConnected(false);

    await pressText('Month');
    await pressText('Week');

    expect(screen.getByLabelText(/^Marina Costa/)).toBeOnTheScreen();
  });
});
