import {screen} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';

import {GRID_VIEWS} from '@features/calendar/calendar.config';

import {
  buildBooking,
  buildInstant,
  buildTimeBlock,
} from '../../support/fixtures/calendar';
import {pressText, renderCalendar} from './renderCalendar';

const BOOKING_LABEL = /^Marina Costa/;
const FREE_SLOT_LABEL = /^Book Fri 8 Jan at/;

function buildBookings(startTimes: string[], durationMinutes: number) {
  return startTimes.map(startTime =>
    buildBooking({
      id: startTime,
      start: buildInstant(startTime),
      durationMinutes,
    }),
  );
}

function getFrames(label: RegExp): {top: number; height: number}[] {
  return screen
    .getAllByLabelText(label)
    .map(element => StyleSheet.flatten(element.props.style));
}

function getMinHeight(label: RegExp): number {
  return Math.min(...getFrames(label).map(frame => frame.height));
}

describe.each(['Day', 'Week'])('in %s', view => {
  describe.each([5, 10, 15, 30])(
    'back-to-back %i-minute bookings',
    durationMinutes => {
      const bookings = buildBookings(
        ['10:10', `10:${10 + durationMinutes}`],
        durationMinutes,
      );

      it('are 44 points tall', async () => {
        await renderCalendar({bookings});

        await pressText(view);

        expect(getMinHeight(BOOKING_LABEL)).toBe(44);
      });

      it('do not overlap', async () => {
        await renderCalendar({bookings});

        await pressText(view);

        const [first, second] = getFrames(BOOKING_LABEL);
        expect(second.top).toBeGreaterThan(first.top + first.height);
      });
    },
  );

  it('no free slot is under 44 points tall', async () => {
    await renderCalendar({
      bookings: buildBookings(['09:10', '10:00', '11:00'], 45),
    });

    await pressText(view);

    expect(getMinHeight(FREE_SLOT_LABEL)).toBeGreaterThanOrEqual(44);
  });

  it('a 15-minute gap between bookings is a free slot', async () => {
    await renderCalendar({bookings: buildBookings(['10:00', '11:00'], 45)});

    await pressText(view);

    expect(screen.getByLabelText(/^Book Fri 8 Jan at 10:45/)).toBeOnTheScreen();
  });
});

it('draws a 5-minute time block 44 points tall', async () => {
  await renderCalendar({
    timeBlocks: [buildTimeBlock({end: buildInstant('12:05')})],
  });

  expect(getMinHeight(/Lunch/)).toBe(44);
});

it('gives a booking in the narrowest week grid a 44-point wide target', async () => {
  await renderCalendar({bookings: [buildBooking()], windowWidth: 358});

  await pressText('Week');

  const {style, hitSlop} = screen.getByLabelText(BOOKING_LABEL).props;
  expect(hitSlop.left + StyleSheet.flatten(style).width + hitSlop.right).toBe(
    44,
  );
});

it('keeps the scale of the hours around a short booking', async () => {
  await renderCalendar({bookings: buildBookings(['10:00'], 5)});

  expect(getMinHeight(/^Book Fri 8 Jan at 11:00/)).toBe(
    GRID_VIEWS.day.hourHeight / 2,
  );
});

it('does not stretch a day of 30- and 60-minute bookings', async () => {
  await renderCalendar({
    bookings: [
      ...buildBookings(['09:00', '09:30'], 30),
      ...buildBookings(['10:30'], 60),
    ],
  });

  const [noonSlot] = getFrames(/^Book Fri 8 Jan at 12:00/);
  expect(noonSlot.top).toBe(12 * GRID_VIEWS.day.hourHeight);
});
