import {
  buildColumn,
  getOffHourSpans,
  positionEntries,
} from '@features/calendar/services/columnLayout';
import {buildEntries} from '@features/calendar/services/entries';
import {fitColumns} from '@features/calendar/services/gridMetrics';
import {WHOLE_DAY} from '@features/calendar/services/wallClock';

import {
  buildInstant,
  buildProfessional,
  buildTimeBlock,
} from '../../../support/fixtures/calendar';

const FRIDAY = '2027-01-08';

function getLanes(intervals: string[]) {
  const timeBlocks = intervals.map(interval => {
    const [start, end] = interval.split('-').map(time => buildInstant(time));
    return buildTimeBlock({id: interval, start, end});
  });
  const entries = buildEntries(
    {bookings: [], timeBlocks},
    [FRIDAY],
    'America/Sao_Paulo',
  );
  return positionEntries(entries).map(
    ({laneIndex, laneCount}) => `${laneIndex + 1} of ${laneCount}`,
  );
}

describe('positionEntries', () => {
  it('gives adjacent entries the full width', () => {
    expect(getLanes(['10:00-11:00', '11:00-12:00'])).toEqual([
      '1 of 1',
      '1 of 1',
    ]);
  });

  it('places overlapping entries side by side and reuses a free lane', () => {
    expect(getLanes(['09:00-15:00', '10:00-11:00', '12:00-13:00'])).toEqual([
      '1 of 2',
      '2 of 2',
      '2 of 2',
    ]);
  });

  it('gives adjacent 5-minute entries the full width', () => {
    expect(getLanes(['10:00-10:05', '10:05-10:10'])).toEqual([
      '1 of 1',
      '1 of 1',
    ]);
  });
});

describe('getOffHourSpans', () => {
  const professional = buildProfessional({
    workHours: [
      {weekday: 5, start: '09:00', end: '12:00'},
      {weekday: 5, start: '14:00', end: '18:00'},
    ],
  });

  it('includes the break between two work intervals', () => {
    expect(getOffHourSpans(buildColumn(FRIDAY, professional, []))).toEqual([
      {startMinute: 0, endMinute: 9 * 60},
      {startMinute: 12 * 60, endMinute: 14 * 60},
      {startMinute: 18 * 60, endMinute: 24 * 60},
    ]);
  });

  it('covers a day without work intervals', () => {
    expect(
      getOffHourSpans(buildColumn('2027-01-10', professional, [])),
    ).toEqual([WHOLE_DAY]);
  });
});

describe('fitColumns', () => {
  it('divides the width between columns that fit', () => {
    expect(fitColumns(3, 330, 88)).toEqual({
      columnWidth: 110,
      isScrollable: false,
    });
  });

  it('scrolls eight columns instead of narrowing them', () => {
    const {columnWidth, isScrollable} = fitColumns(8, 330, 88);

    expect(isScrollable).toBe(true);
    expect(columnWidth).toBeGreaterThanOrEqual(88);
  });
});
