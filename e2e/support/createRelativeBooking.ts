import {addMinutes} from 'date-fns';
import {formatInTimeZone} from 'date-fns-tz';
import {randomUUID} from 'node:crypto';
import type {Booking, Professional} from '@core/api/generatedApi';
import type {TestBusiness} from './TestBusiness';

interface RelativeBooking {
  clientName: string;
  clientPhone: string;
  /** The server accepts a start at most 15 minutes in the past. */
  startsInMinutes: number;
}

export async function createRelativeBooking(
  {ownerApi, timezone}: TestBusiness,
  {startsInMinutes, ...client}: RelativeBooking,
): Promise<Booking> {
  const {items} = await ownerApi.get<{items: Professional[]}>('/professionals');
  const start = addMinutes(new Date(), startsInMinutes);
  return ownerApi.post('/bookings', {
    ...client,
    idempotencyKey: randomUUID(),
    professionalId: items[0].id,
    date: formatInTimeZone(start, timezone, 'yyyy-MM-dd'),
    startTime: formatInTimeZone(start, timezone, 'HH:mm'),
    durationMinutes: 30,
    allowOutsideHours: true,
  });
}
