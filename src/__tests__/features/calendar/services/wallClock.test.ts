import {
  findSkippedSpan,
  formatMinuteOfDay,
  splitByDay,
} from '@features/calendar/services/wallClock';
import type {MinuteSpan} from '@features/calendar/services/wallClock';

function formatSpan({startMinute, endMinute}: MinuteSpan) {
  return `${formatMinuteOfDay(startMinute)}-${formatMinuteOfDay(endMinute)}`;
}

describe('splitByDay in New York', () => {
  const dates = ['2027-01-08', '2027-01-09', '2027-03-14', '2027-11-07'];

  it.each([
    [
      'splits at midnight',
      '2027-01-08T23:00-05:00',
      '2027-01-09T01:00-05:00',
      ['2027-01-08 23:00-24:00', '2027-01-09 00:00-01:00'],
    ],
    [
      'keeps an end at midnight on its day',
      '2027-01-08T23:00-05:00',
      '2027-01-09T00:00-05:00',
      ['2027-01-08 23:00-24:00'],
    ],
    [
      'omits dates that were not requested',
      '2027-01-01T10:00-05:00',
      '2027-01-08T10:00-05:00',
      ['2027-01-08 00:00-10:00'],
    ],
    [
      'uses wall-clock time on a 23-hour day',
      '2027-03-14T10:00-04:00',
      '2027-03-14T11:00-04:00',
      ['2027-03-14 10:00-11:00'],
    ],
    [
      'uses wall-clock time on a 25-hour day',
      '2027-11-07T23:00-05:00',
      '2027-11-07T23:30-05:00',
      ['2027-11-07 23:00-23:30'],
    ],
    [
      'spans the skipped hour',
      '2027-03-14T01:30-05:00',
      '2027-03-14T03:30-04:00',
      ['2027-03-14 01:30-03:30'],
    ],
    [
      'keeps the duration inside the repeated hour',
      '2027-11-07T01:30-04:00',
      '2027-11-07T01:15-05:00',
      ['2027-11-07 01:30-02:15'],
    ],
  ])('%s', (_title, start, end, expectedSegments) => {
    const segments = splitByDay({start, end}, dates, 'America/New_York');

    expect(
      segments.map(segment => `${segment.date} ${formatSpan(segment)}`),
    ).toEqual(expectedSegments);
  });
});

describe('findSkippedSpan', () => {
  it.each([
    ['America/New_York', '2027-03-14', '02:00-03:00'],
    ['Europe/Lisbon', '2027-03-28', '01:00-02:00'],
    ['America/Santiago', '2024-09-08', '00:00-01:00'],
    ['Australia/Lord_Howe', '2027-10-03', '02:00-02:30'],
  ])('finds that %s on %s skips %s', (timezone, date, expectedSpan) => {
    const span = findSkippedSpan(date, timezone);

    expect(span && formatSpan(span)).toBe(expectedSpan);
  });

  it.each(['2027-03-13', '2027-03-15', '2027-11-07'])(
    'finds none in New York on %s',
    date => {
      expect(findSkippedSpan(date, 'America/New_York')).toBeNull();
    },
  );
});
