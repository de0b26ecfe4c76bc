import {fireEvent, screen} from '@testing-library/react-native';
import {advanceTime} from '../../support';
import {buildBooking, buildInstant} from '../../support/fixtures/calendar';
import {renderToday} from './renderToday';

const PAST_BOOKING = buildBooking({start: buildInstant('09:00')});

function getButton(label: string) {
  return screen.getByRole('button', {name: `${label}: Marina Costa`});
}

async function pressButton(label: string) {
  fireEvent.press(getButton(label));
  await advanceTime(100);
}

it('lists the next bookings under their attendee', async () => {
  await renderToday({upcomingBookings: [buildBooking({attendeeName: 'Davi'})]});

  expect(screen.getByLabelText('Next bookings')).toHaveTextContent(
    /DaviToday, 11:00 · Dr. Paula/,
  );
});

it('removes a booking when it is cancelled', async () => {
  const {realtime} = await renderToday({upcomingBookings: [buildBooking()]});

  realtime.emit('booking.updated', buildBooking({status: 'cancelled'}));

  expect(await screen.findByText('Nothing booked yet')).toBeOnTheScreen();
});

it.each([
  ['Attended', 'attend', 'attended'],
  ['No-show', 'no-show', 'no_show'],
])('marks a past booking as %s in one tap', async (label, path, status) => {
  const {api} = await renderToday({unmarkedBookings: [PAST_BOOKING]});
  api.respond(`POST /bookings/booking-1/${path}`, {...PAST_BOOKING, status});

  await pressButton(label);

  expect(getButton('Undo')).toBeOnTheScreen();
  expect(screen.getByText(label)).toBeOnTheScreen();
});

it('undoes a mark', async () => {
  const {api} = await renderToday({unmarkedBookings: [PAST_BOOKING]});
  api.respond('POST /bookings/{id}/attend', {
    ...PAST_BOOKING,
    status: 'attended',
  });
  api.respond('POST /bookings/{id}/undo-attendance', PAST_BOOKING);
  await pressButton('Attended');

  await pressButton('Undo');

  expect(getButton('No-show')).toBeEnabled();
});

it('reports a failed mark and offers it again', async () => {
  const {api} = await renderToday({unmarkedBookings: [PAST_BOOKING]});
  api.reject('POST /bookings/{id}/attend', 400, 'bad_request');

  await pressButton('Attended');

  expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen();
  expect(getButton('Attended')).toBeEnabled();
});

it('disables marking offline and says why', async () => {
  const {setNetworkConnected} = await renderToday({
    unmarkedBookings: [PAST_BOOKING],
  });

  await setNetworkConnected(false);

  expect(getButton('Attended')).toBeDisabled();
  expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
});
