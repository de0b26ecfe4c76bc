import type {BookingDetail} from '@core/api/generatedApi';
import {BookingDetailScreen, NewBookingScreen} from '@features/bookings';
import type {StackRouteParams} from '@shared/types';

import {FakeApi, renderScreen} from '../../support';
import {
  buildBookingDetail,
  buildBookingNotice,
  buildFreeTimes,
  SERVICES,
} from '../../support/fixtures/booking';
import {buildInstant, buildProfessional} from '../../support/fixtures/calendar';
import {enterText, renderResponses} from '../../support/formControls';
import type {EnvironmentOptions} from '../../support/testEnvironment';

export const MONDAY = '2027-01-11';

export const SLOT_PREFILL = {
  date: MONDAY,
  startTime: '10:00',
  professionalId: 'professional-paula',
};

export function createBookingApi(): FakeApi {
  return new FakeApi()
    .respond('GET /professionals', {
      items: [
        buildProfessional({
          id: 'professional-otto',
          name: 'Dr. Otto',
          active: false,
        }),
        buildProfessional(),
        buildProfessional({id: 'professional-ivan', name: 'Dr. Ivan Moura'}),
      ],
    })
    .respond('GET /services', {items: SERVICES})
    .respond('GET /availability', ({query}) => ({
      items: buildFreeTimes(query.date, ['11:00', '11:15', '14:00']),
    }))
    .respond('GET /clients/lookup', {suggestion: null})
    .respond('GET /bookings/{id}/notice', buildBookingNotice())
    .respond(
      'POST /bookings',
      buildBookingDetail({start: buildInstant('10:00', MONDAY)}),
    );
}

export async function renderNewBooking(
  prefill: StackRouteParams['NewBooking'] = SLOT_PREFILL,
  {api = createBookingApi(), ...options}: EnvironmentOptions = {},
) {
  const context = await renderScreen('NewBooking', NewBookingScreen, prefill, {
    api,
    ...options,
  });
  await renderResponses();
  return context;
}

export async function enterContact(
  name = 'Rita Souza',
  phone = '(31) 98812-4455',
) {
  await enterText('Phone', phone);
  await enterText('Client name', name);
}

export async function renderBookingDetail(
  booking: BookingDetail = buildBookingDetail(),
  {api = createBookingApi(), ...options}: EnvironmentOptions = {},
) {
  api.respond(`GET /bookings/${booking.id}`, booking);
  const context = await renderScreen(
    'BookingDetail',
    BookingDetailScreen,
    {bookingId: booking.id},
    {api, ...options},
  );
  await renderResponses();
  return context;
}
