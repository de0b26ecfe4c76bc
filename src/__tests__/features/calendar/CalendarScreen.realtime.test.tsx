import {act, screen} from '@testing-library/react-native';

import {
  buildBooking,
  buildInstant,
  buildTimeBlock,
} from '../../support/fixtures/calendar';
import {buildClient} from '../../support/fixtures/client';
import {pressLabel, pressText, renderCalendar} from './renderCalendar';

it('adds a booking from an event without refetching', async () => {
  const {api, emitEvent} = await renderCalendar();

  await emitEvent('booking.updated', buildBooking());

  expect(screen.getByLabelText(/^Marina Costa/)).toBeOnTheScreen();
  expect(api.getRequests('GET /calendar')).toHaveLength(1);
});

it('replaces a booking whose status changed', async () => {
  const {emitEvent} = await renderCalendar({bookings: [buildBooking()]});

  await emitEvent('booking.updated', buildBooking({status: 'no_show'}));

  expect(screen.getByLabelText(/^Marina Costa/)).toHaveTextContent(/No-show/);
});

it('ignores an event older than the cached booking', async () => {
  const {emitEvent} = await renderCalendar({
    bookings: [
      buildBooking({status: 'attended', updatedAt: '2027-01-08T13:00:00Z'}),
    ],
  });

  await emitEvent(
    'booking.updated',
    buildBooking({updatedAt: '2027-01-08T12:00:00Z'}),
  );

  expect(screen.getByLabelText(/^Marina Costa/)).toHaveTextContent(/Attended/);
});

it('removes a booking that was rescheduled to another week', async () => {
  const {emitEvent} = await renderCalendar({bookings: [buildBooking()]});

  await emitEvent(
    'booking.updated',
    buildBooking({start: buildInstant('11:00', '2027-01-20')}),
  );

  expect(screen.queryByLabelText(/^Marina Costa/)).toBeNull();
});

it('patches a cached range that is not on screen', async () => {
  const {api, emitEvent} = await renderCalendar();
  await pressText('Month');
  api.neverRespond('GET /calendar');

  await emitEvent('booking.updated', buildBooking());
  await pressText('Day');

  expect(screen.getByLabelText(/^Marina Costa/)).toBeOnTheScreen();
});

it('renames the bookings of an updated client', async () => {
  const booking = buildBooking();
  const {emitEvent} = await renderCalendar({bookings: [booking]});

  await emitEvent(
    'client.updated',
    buildClient({id: booking.clientId, name: 'Marina Queiroz'}),
  );

  expect(screen.getByLabelText(/^Marina Queiroz/)).toBeOnTheScreen();
});

it('adds a time block', async () => {
  const {emitEvent} = await renderCalendar();

  await emitEvent('time_block.updated', buildTimeBlock());

  expect(screen.getByText('Lunch')).toBeOnTheScreen();
});

it('removes a deleted time block', async () => {
  const {emitEvent} = await renderCalendar({timeBlocks: [buildTimeBlock()]});

  await emitEvent('time_block.deleted', buildTimeBlock());

  expect(screen.queryByText('Lunch')).toBeNull();
});

it('shows a booking saved on another screen even if its event was lost', async () => {
  const {api, navigation} = await renderCalendar();
  await pressLabel('New booking');
  api.respond('GET /calendar', {bookings: [buildBooking()], timeBlocks: []});

  act(() => navigation.goBack());

  expect(await screen.findByLabelText(/^Marina Costa/)).toBeOnTheScreen();
});
