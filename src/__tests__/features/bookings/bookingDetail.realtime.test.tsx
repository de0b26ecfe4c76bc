import {screen} from '@testing-library/react-native';

import {buildBooking} from '../../support/fixtures/calendar';
import {buildClient} from '../../support/fixtures/client';
import {renderResponses} from '../../support/formControls';
import {renderBookingDetail} from './bookingScreens';

const DETAIL_ROUTE = 'GET /bookings/booking-1';

it("shows a colleague's cancellation without waiting for a response", async () => {
  const {api, realtime} = await renderBookingDetail();
  api.neverRespond(DETAIL_ROUTE);

  realtime.emit(
    'booking.updated',
    buildBooking({
      status: 'cancelled',
      cancelReason: 'Flu',
      updatedAt: '2027-01-08T13:00:00Z',
    }),
  );

  expect(await screen.findByText('Reason: Flu')).toBeOnTheScreen();
});

it('ignores an event that is older than the booking on screen', async () => {
  const {api, realtime} = await renderBookingDetail();

  realtime.emit(
    'booking.updated',
    buildBooking({status: 'no_show', updatedAt: '2027-01-01T13:00:00Z'}),
  );
  await renderResponses();

  expect(screen.getByText('Scheduled')).toBeOnTheScreen();
  expect(api.getRequests(DETAIL_ROUTE)).toHaveLength(1);
});

it("shows the client's new name", async () => {
  const {realtime} = await renderBookingDetail();

  realtime.emit('client.updated', buildClient({name: 'Marina Queiroz'}));

  expect(await screen.findByText('Marina Queiroz')).toBeOnTheScreen();
});
