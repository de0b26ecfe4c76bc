import {act, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {generatedApi} from '@core/api/generatedApi';
import {BookingDetailScreen} from '@features/bookings';

import {advanceTime, FakeApi, renderScreen} from '../../support';
import {
  buildBookingChange,
  buildBookingDetail,
} from '../../support/fixtures/booking';
import {buildBooking, buildInstant} from '../../support/fixtures/calendar';
import {getButton, pressButton} from '../../support/formControls';
import {renderBookingDetail} from './bookingScreens';

const STARTED_BOOKING = buildBookingDetail({start: buildInstant('10:30')});

function renderWithApi(api: FakeApi) {
  return renderScreen(
    'BookingDetail',
    BookingDetailScreen,
    {bookingId: 'booking-1'},
    {api},
  );
}

describe('content', () => {
  it("shows the day and time of the business, not the device's", async () => {
    await renderBookingDetail(
      buildBookingDetail({start: '2027-01-09T20:00:00Z'}),
      {
        business: {timezone: 'Pacific/Kiritimati'},
      },
    );

    expect(screen.getByText('10:00 – 10:45')).toBeOnTheScreen();
    expect(screen.getByText('Tomorrow · Sunday, 10 January')).toBeOnTheScreen();
  });

  it('shows the year of a booking in another year', async () => {
    await renderBookingDetail(
      buildBookingDetail({start: buildInstant('14:00', '2026-11-09')}),
    );

    expect(screen.getByText('Monday, 9 November · 2026')).toBeOnTheScreen();
  });

  it('shows both the client and another person who attends', async () => {
    await renderBookingDetail(buildBookingDetail({attendeeName: 'Davi Costa'}));

    expect(screen.getByText('Marina Costa')).toBeOnTheScreen();
    expect(screen.getByText('Davi Costa')).toBeOnTheScreen();
  });

  it.each([
    [
      {actor: 'agent', userName: null, channel: 'whatsapp'},
      /Booked on WhatsApp\s*Agent · Mon 4 Jan, 21:47/,
    ],
    [
      {kind: 'rescheduled', previousStart: buildInstant('16:00', '2027-01-07')},
      /Moved from Thu 7 Jan, 16:00\s*Ana · /,
    ],
    [
      {kind: 'rescheduled', previousProfessionalName: 'Bia Rocha'},
      /Professional changed from Bia Rocha/,
    ],
    [
      {kind: 'rescheduled', previousDurationMinutes: 90},
      /Duration changed from 1 h 30 min/,
    ],
  ] as const)(
    'describes the history entry %j',
    async (change, expectedText) => {
      await renderBookingDetail(
        buildBookingDetail({history: [buildBookingChange(change)]}),
      );

      expect(screen.getByRole('listitem')).toHaveTextContent(expectedText);
    },
  );

  it("shows the calendar's copy when the request fails", async () => {
    const {store} = await renderWithApi(
      new FakeApi().reject('GET /bookings/{id}', 503, 'unavailable'),
    );

    act(() => {
      store.dispatch(
        generatedApi.util.upsertQueryEntries([
          {
            endpointName: 'getCalendar',
            arg: {from: '2027-01-04', to: '2027-01-10'},
            value: {bookings: [buildBooking()], timeBlocks: []},
          },
        ]),
      );
    });

    expect(await screen.findByText('11:00 – 11:45')).toBeOnTheScreen();
  });

  it.each([
    [404, 'not_found', 'Booking not found'],
    [500, 'internal_error', 'Couldn’t load the booking'],
  ])('explains a %d response', async (status, code, title) => {
    await renderWithApi(
      new FakeApi().reject('GET /bookings/{id}', status, code),
    );

    expect(await screen.findByText(title)).toBeOnTheScreen();
  });
});

describe('attendance', () => {
  it('is unavailable before the start', async () => {
    await renderBookingDetail(
      buildBookingDetail({start: buildInstant('10:43')}),
    );

    expect(getButton('Attended')).toBeDisabled();
    expect(getButton('No-show')).toBeDisabled();
  });

  it('becomes available at the start', async () => {
    await renderBookingDetail(
      buildBookingDetail({start: buildInstant('10:43')}),
    );

    await advanceTime(60_000);

    expect(getButton('Attended')).toBeEnabled();
  });

  it.each([
    ['Attended', 'attend', 'attended'],
    ['No-show', 'no-show', 'no_show'],
  ])(
    '%s becomes the status and leaves only Undo',
    async (label, action, status) => {
      const {api} = await renderBookingDetail(STARTED_BOOKING);
      api.respond(`POST /bookings/booking-1/${action}`, {
        ...STARTED_BOOKING,
        status,
      });

      await pressButton(label);

      expect(screen.getByText(label)).toBeOnTheScreen();
      expect(getButton('Undo')).toBeEnabled();
      expect(screen.queryByRole('button', {name: 'Cancel'})).toBeNull();
    },
  );

  it('Undo returns to scheduled', async () => {
    const {api} = await renderBookingDetail({
      ...STARTED_BOOKING,
      status: 'no_show',
    });
    api.respond('POST /bookings/booking-1/undo-attendance', STARTED_BOOKING);

    await pressButton('Undo');

    expect(screen.getByText('Scheduled')).toBeOnTheScreen();
  });

  it('reports that a colleague changed the booking first', async () => {
    const {api} = await renderBookingDetail(STARTED_BOOKING);
    api.reject(
      'POST /bookings/booking-1/attend',
      409,
      'invalid_booking_status',
    );

    await pressButton('Attended');

    expect(
      screen.getByText('Someone has already changed this booking.'),
    ).toBeOnTheScreen();
  });
});

describe('actions', () => {
  it('are disabled offline, with the reason', async () => {
    const {setNetworkConnected} = await renderBookingDetail(STARTED_BOOKING);

    await setNetworkConnected(false);

    for (const name of ['Attended', 'No-show', 'Reschedule', 'Cancel']) {
      expect(getButton(name)).toBeDisabled();
    }
    expect(
      screen.getByText('Reconnect to change this booking.'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['Message', 'Conversation', {conversationId: 'conversation-whatsapp'}],
    ['Marina Costa, client record', 'Client', {clientId: 'client-marina'}],
    [
      'Book again',
      'NewBooking',
      {clientId: 'client-marina', professionalId: 'professional-paula'},
    ],
  ])('"%s" opens %s', async (label, name, params) => {
    const {navigation} = await renderBookingDetail({
      ...STARTED_BOOKING,
      status: 'attended',
    });

    await pressButton(label);

    expect(navigation.getCurrentRoute()).toMatchObject({name, params});
  });

  it('Call dials the client', async () => {
    jest.mocked(Linking.openURL).mockResolvedValue(undefined);
    await renderBookingDetail();

    await pressButton('Call');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:+5511955500142');
  });
});
