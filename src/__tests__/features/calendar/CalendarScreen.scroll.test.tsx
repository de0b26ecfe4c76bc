import {fireEvent, screen} from '@testing-library/react-native';
import {ScrollView, StyleSheet} from 'react-native';

import {GRID_VIEWS} from '@features/calendar/calendar.config';
import {FLOATING_BUTTON_CLEARANCE} from '@shared/components';

import {advanceTime, FakeApi} from '../../support';
import {
  buildBooking,
  buildInstant,
  buildProfessional,
} from '../../support/fixtures/calendar';
import {pressLabel, pressText, renderCalendar} from './renderCalendar';

const HOUR_HEIGHT = GRID_VIEWS.day.hourHeight;
/** The height of the grid above the floating button. */
const VISIBLE_HEIGHT = 360;

function setLocalTime(time: string, date?: string) {
  jest.setSystemTime(new Date(buildInstant(time, date)));
}

function fireGridLayout() {
  fireEvent(screen.getByTestId('time-grid'), 'layout', {
    nativeEvent: {layout: {height: VISIBLE_HEIGHT + FLOATING_BUTTON_CLEARANCE}},
  });
}

function scrollGrid(y: number) {
  fireEvent.scroll(screen.getByTestId('time-grid'), {
    nativeEvent: {contentOffset: {y}},
  });
}

function expectScrollOffset(y: number) {
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({
    y,
    animated: false,
  });
}

describe('with working hours from 09:00 to 18:00', () => {
  it('opens on the start of the day at 03:00', async () => {
    setLocalTime('03:00');

    await renderCalendar();

    expectScrollOffset(9 * HOUR_HEIGHT);
  });

  it.each([
    ['Day', GRID_VIEWS.day.hourHeight],
    ['Week', GRID_VIEWS.week.hourHeight],
  ])('opens %s on the end of the day at 23:00', async (view, hourHeight) => {
    setLocalTime('23:00');
    await renderCalendar();
    fireGridLayout();

    await pressText(view);

    expectScrollOffset(18 * hourHeight - VISIBLE_HEIGHT);
  });

  it('opens on the last booking at 23:00 if the end of the day would hide it', async () => {
    setLocalTime('23:00');
    await renderCalendar({
      bookings: [
        buildBooking({id: 'first', start: buildInstant('10:00')}),
        buildBooking({id: 'last', start: buildInstant('13:00')}),
      ],
    });

    fireGridLayout();

    expectScrollOffset(13 * HOUR_HEIGHT);
  });

  it("keeps the user's position on another date at 23:00", async () => {
    setLocalTime('23:00');
    await renderCalendar();
    scrollGrid(12 * HOUR_HEIGHT);
    jest.mocked(ScrollView.prototype.scrollTo).mockClear();

    await pressLabel('Previous day');

    expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
  });

  it('opens on a late booking that is nearer than the working hours', async () => {
    setLocalTime('21:00');

    await renderCalendar({
      bookings: [buildBooking({start: buildInstant('22:00')})],
    });

    expectScrollOffset(22 * HOUR_HEIGHT);
  });

  it('opens on the current time during a late booking that loads slowly', async () => {
    setLocalTime('22:15');
    const api = new FakeApi().respond('GET /calendar', async () => {
      await new Promise<void>(resolve => setTimeout(resolve, 500));
      return {
        bookings: [buildBooking({start: buildInstant('22:00')})],
        timeBlocks: [],
      };
    });
    await renderCalendar({api});

    await advanceTime(1_000);

    expectScrollOffset(21 * HOUR_HEIGHT);
  });

  it('opens a day off on 08:00 at 03:00', async () => {
    setLocalTime('03:00', '2027-01-10');

    await renderCalendar();

    expectScrollOffset(8 * HOUR_HEIGHT);
  });
});

it('opens on the current time during a break', async () => {
  setLocalTime('13:15');
  const workHours = [
    {weekday: 5, start: '09:00', end: '12:00'},
    {weekday: 5, start: '14:00', end: '18:00'},
  ];

  await renderCalendar({professionals: [buildProfessional({workHours})]});

  expectScrollOffset(12 * HOUR_HEIGHT);
});

it('opens a short working day on its start at 23:00', async () => {
  setLocalTime('23:00');
  const workHours = [{weekday: 5, start: '09:00', end: '11:00'}];
  await renderCalendar({professionals: [buildProfessional({workHours})]});

  fireGridLayout();

  expectScrollOffset(9 * HOUR_HEIGHT);
});

describe('when a 15-minute booking arrives', () => {
  it('keeps the time at the top if the booking is above it', async () => {
    const {emitEvent} = await renderCalendar();
    scrollGrid(14 * HOUR_HEIGHT);

    await emitEvent(
      'booking.updated',
      buildBooking({start: buildInstant('10:00'), durationMinutes: 15}),
    );

    const {style} = screen.getByLabelText(/^Book Fri 8 Jan at 14:00/).props;
    expectScrollOffset(StyleSheet.flatten(style).top);
  });

  it('does not scroll if the booking is below the top', async () => {
    const {emitEvent} = await renderCalendar();
    scrollGrid(14 * HOUR_HEIGHT + 1);
    jest.mocked(ScrollView.prototype.scrollTo).mockClear();

    await emitEvent(
      'booking.updated',
      buildBooking({start: buildInstant('16:00'), durationMinutes: 15}),
    );

    expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
  });
});
