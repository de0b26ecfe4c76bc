import type {Booking} from '@core/api/generatedApi';
import {
  buildBooking,
  buildInstant,
} from '../../src/__tests__/support/fixtures/calendar';
import {
  buildClientRecord,
  buildInstagramClientRecord,
} from '../../src/__tests__/support/fixtures/client';

export const LONG_NAME =
  'Maria Eduarda Bartolomeu de Albuquerque Figueiredo Cavalcanti Montenegro de Lima';

function buildVisit(date: string, time: string, status: Booking['status']) {
  return buildBooking({id: date, start: buildInstant(time, date), status});
}

export const SAMPLE_CLIENTS = {
  regular: buildClientRecord({
    note: 'Prefers afternoons. Sensitive to cold water.',
    adId: '120210000000001',
    source: 'Summer whitening',
    attendedCount: 4,
    noShowCount: 1,
    bookings: [
      buildVisit('2027-01-12', '15:00', 'scheduled'),
      buildVisit('2027-01-05', '10:00', 'attended'),
      buildVisit('2026-12-03', '16:30', 'no_show'),
      buildVisit('2026-11-09', '14:00', 'attended'),
      buildVisit('2026-10-19', '14:00', 'cancelled'),
      buildVisit('2026-09-14', '15:00', 'attended'),
      buildVisit('2026-08-10', '15:00', 'attended'),
    ],
  }),
  instagram: buildInstagramClientRecord(),
  extreme: buildClientRecord({
    id: 'client-extreme',
    name: LONG_NAME,
    phone: '+351912345678',
    source: null,
    sourceChannel: null,
    channelIds: [],
    conversations: [],
  }),
};
