import {randomUUID} from 'node:crypto';
import {addDays} from 'date-fns';
import {formatInTimeZone} from 'date-fns-tz';
import type {
  Booking,
  Calendar,
  ClientPage,
  ProfessionalList,
} from '@core/api/generatedApi';
import {MARINA} from './conversations';
import {test as base, expect} from './fixtures';

interface BookingFixtures {
  /** Tomorrow from 10:00 to 10:30, with Dr. Paula. */
  slot: {
    professionalId: string;
    date: string;
    startTime: string;
    durationMinutes: number;
  };
  /** Books `slot` for Marina, as a colleague. */
  bookSlot(): Promise<Booking>;
  getBookings(): Promise<Booking[]>;
  getClients(): Promise<ClientPage['items']>;
}

export const test = base.extend<BookingFixtures>({
  slot: async ({staffApi, businessTimezone}, provide) => {
    const {items} = await staffApi.get<ProfessionalList>('/professionals');
    const [professional] = items.filter(({name}) => name === 'Dr. Paula');
    await provide({
      professionalId: professional.id,
      date: formatInTimeZone(
        addDays(new Date(), 1),
        businessTimezone,
        'yyyy-MM-dd',
      ),
      startTime: '10:00',
      durationMinutes: 30,
    });
  },

  bookSlot: async ({staffApi, slot}, provide) => {
    await provide(() =>
      staffApi.post('/bookings', {
        ...slot,
        idempotencyKey: randomUUID(),
        clientName: MARINA.name,
        clientPhone: MARINA.phone,
      }),
    );
  },

  getBookings: async ({staffApi, slot: {date}}, provide) => {
    await provide(async () => {
      const {bookings} = await staffApi.get<Calendar>(
        `/calendar?from=${date}&to=${date}`,
      );
      return bookings;
    });
  },

  getClients: async ({staffApi}, provide) => {
    await provide(async () => {
      const {items} = await staffApi.get<ClientPage>('/clients');
      return items;
    });
  },
});

export {expect};
