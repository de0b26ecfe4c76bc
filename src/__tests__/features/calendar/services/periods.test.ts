/**
 * The device's clock skips midnight on 2024-09-08, which must not affect date arithmetic.
 *
 * @jest-environment ./src/__tests__/support/deviceTimezoneEnvironment.js
 * @deviceTimezone America/Santiago
 */

import {getLoadedDates, shiftPeriod} from '@features/calendar/services/periods';

it('starts the week of a Sunday on the Monday before it', () => {
  const dates = getLoadedDates('week', '2024-09-08');

  expect([dates[0], dates.at(-1), dates.length]).toEqual([
    '2024-09-02',
    '2024-09-08',
    7,
  ]);
});

it('extends a month to whole weeks', () => {
  const dates = getLoadedDates('month', '2024-09-15');

  expect([dates[0], dates.at(-1), dates.length]).toEqual([
    '2024-08-26',
    '2024-10-06',
    42,
  ]);
});

it.each([
  ['day', '2024-09-07', 1, '2024-09-08'],
  ['week', '2027-01-01', -1, '2026-12-25'],
  ['month', '2027-01-31', 1, '2027-02-28'],
] as const)(
  'shifts the %s of %s by %i to %s',
  (view, date, offset, expectedDate) => {
    expect(shiftPeriod(view, date, offset)).toBe(expectedDate);
  },
);
