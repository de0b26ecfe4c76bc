import {act, fireEvent, screen} from '@testing-library/react-native';
import {ScrollView} from 'react-native';

import {GRID_VIEWS} from '@features/calendar/calendar.config';

import {setAppState} from '../../support';
import {buildBooking} from '../../support/fixtures/calendar';
import {pickDateOrTime} from '../../support/pickers';
import {
  IVAN,
  PAULA,
  pressLabel,
  pressText,
  renderCalendar,
  swipeCalendar,
} from './renderCalendar';

function expectGridScrolledToHour(hour: number) {
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({
    y: hour * GRID_VIEWS.day.hourHeight,
    animated: false,
  });
}

describe('changing the period', () => {
  it.each([
    [-150, 'Saturday, 9 January'],
    [150, 'Thursday, 7 January'],
    [-30, 'Friday, 8 January'],
  ])('a swipe of %i points shows %s', async (translationX, expectedDate) => {
    await renderCalendar();

    await swipeCalendar(translationX);

    expect(screen.getByLabelText(expectedDate)).toBeSelected();
  });

  it('moves a whole week when the week strip is swiped', async () => {
    await renderCalendar();

    await swipeCalendar(-150, 'week-strip-swipe');

    expect(screen.getByLabelText('Friday, 15 January')).toBeSelected();
  });

  it('requests the whole weeks of the next month', async () => {
    const {api} = await renderCalendar();
    await pressText('Month');

    await pressLabel('Next month');

    expect(api.getRequests('GET /calendar').at(-1)?.query).toEqual({
      from: '2027-02-01',
      to: '2027-02-28',
    });
  });

  it('jumps to a date chosen from the title', async () => {
    await renderCalendar();

    pickDateOrTime('January 2027', '2027-06-15');

    expect(await screen.findByLabelText('Tuesday, 15 June')).toBeSelected();
  });

  it('returns to the current date on Today', async () => {
    await renderCalendar();
    await pressLabel('Previous day');

    await pressText('Today');

    expect(screen.getByLabelText('Friday, 8 January')).toBeSelected();
  });

  it('shows the new day when the app resumes after midnight', async () => {
    await renderCalendar();
    await setAppState('background');
    jest.setSystemTime(new Date('2027-01-09T11:00:00Z'));

    await setAppState('active');

    expect(screen.getByLabelText('Saturday, 9 January')).toBeSelected();
  });
});

describe('the current time', () => {
  it('is in view when the calendar opens', async () => {
    await renderCalendar();

    expectGridScrolledToHour(9);
  });

  it('is marked today', async () => {
    await renderCalendar();

    expect(screen.getByLabelText('Now, 10:42')).toBeOnTheScreen();
  });

  it('is not marked on another day', async () => {
    await renderCalendar();

    await pressLabel('Next day');

    expect(screen.queryByLabelText(/^Now/)).toBeNull();
  });

  it('gives way to the working hours when another day is opened at night', async () => {
    jest.setSystemTime(new Date('2027-01-08T01:00:00Z'));
    await renderCalendar();

    await pressLabel('Next day');

    expectGridScrolledToHour(9);
  });

  it('gives way to the date and time in the route params', async () => {
    const {navigation} = await renderCalendar();

    act(() => navigation.setParams({date: '2027-01-09', startTime: '16:00'}));

    expect(screen.getByLabelText('Saturday, 9 January')).toBeSelected();
    expectGridScrolledToHour(15);
  });
});

describe('starting a booking', () => {
  it('prefills the date, time and professional of a free slot', async () => {
    const {navigation} = await renderCalendar({professionals: [PAULA, IVAN]});

    await pressLabel('Book Fri 8 Jan at 14:30 with Dr. Ivan Moura');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'NewBooking',
      params: {date: '2027-01-08', startTime: '14:30', professionalId: IVAN.id},
    });
  });

  it('offers the time at which the previous booking ends', async () => {
    await renderCalendar({bookings: [buildBooking({durationMinutes: 45})]});

    expect(screen.getByLabelText(/^Book Fri 8 Jan at 11:45/)).toBeOnTheScreen();
  });

  it("prefills a slot of one professional's week", async () => {
    const {navigation} = await renderCalendar();
    await pressText('Week');

    await pressLabel(/^Book Sat 9 Jan at 10:00/);

    expect(navigation.getCurrentRoute()?.params).toEqual({
      date: '2027-01-09',
      startTime: '10:00',
      professionalId: PAULA.id,
    });
  });

  it.each([
    ['several professionals', {professionals: [PAULA, IVAN]}],
    ['a narrow screen', {windowWidth: 320}],
  ])(
    'prefills a day of the week list, used for %s',
    async (_reason, options) => {
      const {navigation} = await renderCalendar(options);
      await pressText('Week');

      await pressLabel('Book Sat 9 Jan with Dr. Paula Reis');

      expect(navigation.getCurrentRoute()?.params).toEqual({
        date: '2027-01-09',
        professionalId: PAULA.id,
      });
    },
  );

  it('prefills a day of the month that already has bookings', async () => {
    const {navigation} = await renderCalendar({bookings: [buildBooking()]});
    await pressText('Month');

    await pressText('Marina');

    expect(navigation.getCurrentRoute()?.params).toEqual({date: '2027-01-08'});
  });

  it('prefills today from the floating button while a past day is shown', async () => {
    const {navigation} = await renderCalendar();
    await pressLabel('Previous day');

    await pressLabel('New booking');

    expect(navigation.getCurrentRoute()?.params).toEqual({date: '2027-01-08'});
  });
});

it.each(['longPress', 'accessibilityAction'])(
  'opens Day on %s of a day in Month',
  async eventName => {
    await renderCalendar({bookings: [buildBooking()]});
    await pressText('Month');

    fireEvent(screen.getByLabelText('Book Fri 8 Jan'), eventName);

    expect(await screen.findByRole('tab', {selected: true})).toHaveTextContent(
      'Day',
    );
  },
);

it('switches the filter to the professional in the route params', async () => {
  const {navigation} = await renderCalendar({professionals: [PAULA, IVAN]});
  await pressLabel('Professional: All professionals');
  await pressText(IVAN.name);

  act(() =>
    navigation.setParams({date: '2027-01-08', professionalId: PAULA.id}),
  );

  expect(
    screen.getByLabelText(`Professional: ${PAULA.name}`),
  ).toBeOnTheScreen();
});

it('opens the client search', async () => {
  const {navigation} = await renderCalendar();

  await pressLabel('Search clients');

  expect(navigation.getCurrentRoute()?.name).toBe('ClientSearch');
});
