import type {Booking} from '@core/api/generatedApi';
import type {WidgetSnapshot} from '@core/widgetStore/WidgetStore';
import {buildWidgetSnapshot} from '@features/widget/services/buildWidgetSnapshot';
import {WIDGET_BOOKING_LIMIT} from '@features/widget/widget.config';
import {createI18n, type Language} from '@shared/i18n';
import {createDateFormatters} from '@shared/utils/dateFormatters';
import {buildBooking} from '../../support/fixtures/calendar';

const TIMEZONE = 'America/Sao_Paulo';

function parseLocalTime(localTime: string) {
  return new Date(`${localTime}:00-03:00`);
}

function buildBookings(...localTimes: string[]) {
  return localTimes.map(localTime =>
    buildBooking({start: parseLocalTime(localTime).toISOString()}),
  );
}

/** The bookings are fetched on Friday 8 January at 10:42. */
function buildSnapshot(bookings: Booking[], language: Language = 'en') {
  const i18n = createI18n(language);
  return buildWidgetSnapshot(bookings, {
    fetchedAtMs: parseLocalTime('2027-01-08T10:42').getTime(),
    timezone: TIMEZONE,
    formatters: createDateFormatters({timezone: TIMEZONE, language, t: i18n.t}),
    t: i18n.getFixedT(language, 'widget'),
  });
}

function selectEntry({entries}: WidgetSnapshot, localTime: string) {
  const nowMs = parseLocalTime(localTime).getTime();
  const startedEntries = entries.filter(entry => entry.startsAtMs <= nowMs);
  return startedEntries[startedEntries.length - 1];
}

function listTimeLabels(snapshot: WidgetSnapshot, localTime: string) {
  return selectEntry(snapshot, localTime).rows.map(row => row.timeLabel);
}

describe('with four bookings today', () => {
  const bookings = buildBookings(
    '2027-01-08T11:00',
    '2027-01-08T11:15',
    '2027-01-08T12:00',
    '2027-01-08T22:30',
  );

  it('lists the next three in the business timezone', () => {
    expect(listTimeLabels(buildSnapshot(bookings), '2027-01-08T10:59')).toEqual(
      ['11:00', '11:15', '12:00'],
    );
  });

  it('advances when the first one starts', () => {
    expect(listTimeLabels(buildSnapshot(bookings), '2027-01-08T11:00')).toEqual(
      ['11:15', '12:00', '22:30'],
    );
  });

  it('has no rows once the last one starts', () => {
    expect(listTimeLabels(buildSnapshot(bookings), '2027-01-08T22:30')).toEqual(
      [],
    );
  });
});

it.each([
  ['2027-01-09T09:00', '2027-01-08T23:59', 'Sat 09:00'],
  ['2027-01-09T09:00', '2027-01-09T00:00', '09:00'],
  ['2027-01-14T09:00', '2027-01-08T10:42', 'Thu 09:00'],
  ['2027-01-15T09:00', '2027-01-08T10:42', '15 Jan 09:00'],
  ['2027-01-15T09:00', '2027-01-15T00:00', '09:00'],
])('labels a booking at %s, seen at %s, as "%s"', (start, now, expected) => {
  const snapshot = buildSnapshot(buildBookings(start));

  expect(listTimeLabels(snapshot, now)).toEqual([expected]);
});

it.each([
  ['2027-01-08T23:59', 'Updated 10:42'],
  ['2027-01-09T00:00', 'Updated 8 Jan, 10:42'],
])('at %s has the subtitle "%s"', (now, expected) => {
  expect(selectEntry(buildSnapshot([]), now).subtitle).toBe(expected);
});

it('links a row to its booking', () => {
  const [booking] = buildBookings('2027-01-08T11:00');

  const [row] = buildSnapshot([{...booking, id: 'b-17'}]).entries[0].rows;

  expect(row.url).toBe('baton://bookings/b-17');
});

it('names the attendee of a booking made for another person', () => {
  const [booking] = buildBookings('2027-01-08T11:00');

  const snapshot = buildSnapshot([{...booking, attendeeName: 'Davi Queiroz'}]);

  expect(snapshot.entries[0].rows[0].clientName).toBe('Davi Queiroz');
});

it("omits the professional's surname", () => {
  const snapshot = buildSnapshot(buildBookings('2027-01-08T11:00'));

  expect(snapshot.entries[0].rows[0].professionalName).toBe('Dr. Paula');
});

it('formats days in the given language', () => {
  const snapshot = buildSnapshot(buildBookings('2027-01-11T09:00'), 'es');

  expect(listTimeLabels(snapshot, '2027-01-08T10:42')).toEqual(['Lun 09:00']);
});

it('reports no upcoming bookings when the list is complete', () => {
  expect(buildSnapshot([]).emptyMessage).toBe('No upcoming bookings');
});

it('asks to open the app when the list may be truncated', () => {
  const localTimes = Array(WIDGET_BOOKING_LIMIT).fill('2027-01-08T11:00');

  expect(buildSnapshot(buildBookings(...localTimes)).emptyMessage).toBe(
    'Open Baton to see your next bookings.',
  );
});
