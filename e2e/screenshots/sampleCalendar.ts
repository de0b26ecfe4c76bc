import {addDays, format, getISODay} from 'date-fns';
import type {
  Booking,
  BookingStatus,
  Calendar,
  Professional,
} from '@core/api/generatedApi';
import {
  buildBooking,
  buildInstant,
  buildProfessional,
  buildTimeBlock,
} from '../../src/__tests__/support/fixtures/calendar';

export const SAMPLE_NOW = buildInstant('10:42');

const PROFESSIONAL_NAMES = [
  'Dr. Paula Reis',
  'Dr. Ivan Moura',
  'Bia Rocha',
  'Dra. Maximiliana Albuquerque',
  'Dr. Otto Klein',
  'Lia Prado',
  'Dr. Rui Sato',
  'Yara Nunes',
];
const CLIENT_NAMES = [
  'Rita Souza',
  'Caio Lopes',
  'Mia Torres',
  'Omar Haddad',
  'Eva Martins',
  'Júlia Alves',
  'Nina Duarte',
  'Leo Ferraz',
  'Marina Costa',
  'Zoe Park',
  'Bartolomeu de Albuquerque Figueiredo',
];

type Slot = [startTime: string, durationMinutes: number];

const DAY_PLANS: Slot[][] = [
  [
    ['09:00', 60],
    ['11:00', 45],
    ['13:30', 60],
    ['16:00', 30],
  ],
  [
    ['09:30', 45],
    ['11:15', 75],
    ['14:00', 45],
  ],
  [
    ['09:00', 45],
    ['10:00', 30],
    ['12:00', 60],
    ['15:00', 90],
  ],
];

export function buildSampleProfessionals(count: number): Professional[] {
  return PROFESSIONAL_NAMES.slice(0, count).map((name, index) =>
    buildProfessional({id: `professional-${index}`, name}),
  );
}

function getSampleStatus(start: string, seed: number): BookingStatus {
  if (seed % 17 === 3) {
    return 'cancelled';
  }
  if (start > SAMPLE_NOW) {
    return 'scheduled';
  }
  return seed % 5 === 1 ? 'no_show' : 'attended';
}

function buildSampleBooking(
  professional: Professional,
  date: string,
  [startTime, durationMinutes]: Slot,
  seed: number,
): Booking {
  const start = buildInstant(startTime, date);
  return buildBooking({
    id: `${professional.id}-${start}`,
    professional,
    client: {
      id: `client-${seed}`,
      name: CLIENT_NAMES[seed % CLIENT_NAMES.length],
      phone: null,
    },
    start,
    durationMinutes,
    status: getSampleStatus(start, seed),
    createdBy: seed % 3 === 1 ? 'agent' : 'staff',
  });
}

/** The weekdays of January 2027, with a lunch block for the first professional. */
export function buildSampleCalendar(professionals: Professional[]): Calendar {
  const dates = Array.from({length: 24}, (_, index) =>
    addDays(new Date(2027, 0, 4), index),
  )
    .filter(day => getISODay(day) <= 5)
    .map(day => format(day, 'yyyy-MM-dd'));
  return {
    bookings: dates.flatMap((date, dateIndex) =>
      professionals.flatMap((professional, index) =>
        DAY_PLANS[index % DAY_PLANS.length].map((slot, slotIndex) =>
          buildSampleBooking(
            professional,
            date,
            slot,
            dateIndex * 3 + index * 4 + slotIndex,
          ),
        ),
      ),
    ),
    timeBlocks: dates.map(date =>
      buildTimeBlock({
        id: `lunch-${date}`,
        professionalId: professionals[0].id,
        start: buildInstant('12:00', date),
        end: buildInstant('13:00', date),
      }),
    ),
  };
}

/** Adds 15-minute bookings, a booking across midnight and a vacation. Needs four professionals. */
export function buildExtremeCalendar(professionals: Professional[]): Calendar {
  const [first, , , absent] = professionals;
  const {bookings, timeBlocks} = buildSampleCalendar(
    professionals.filter(professional => professional !== absent),
  );
  return {
    bookings: [
      ...bookings,
      ...['10:00', '10:15', '10:45'].map((startTime, index) =>
        buildSampleBooking(first, '2027-01-08', [startTime, 15], 8 + index),
      ),
      buildSampleBooking(first, '2027-01-08', ['23:00', 120], 4),
    ],
    timeBlocks: [
      ...timeBlocks,
      buildTimeBlock({
        professionalId: absent.id,
        start: buildInstant('00:00', '2027-01-06'),
        end: buildInstant('00:00', '2027-01-13'),
        note: 'Vacation',
      }),
    ],
  };
}

/** Adds back-to-back bookings of 5, 10 and 15 minutes for the first professional. */
export function buildShortBookingsCalendar(
  professionals: Professional[],
): Calendar {
  const {bookings, timeBlocks} = buildSampleCalendar(professionals);
  const slots: Slot[] = [
    ['10:00', 15],
    ['10:15', 15],
    ['10:30', 5],
    ['10:35', 5],
    ['10:40', 10],
    ['10:50', 10],
  ];
  const shortBookings = slots.map((slot, index) =>
    buildSampleBooking(professionals[0], '2027-01-08', slot, 5 + index),
  );
  return {bookings: [...bookings, ...shortBookings], timeBlocks};
}
