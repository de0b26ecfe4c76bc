import {act, fireEvent, screen} from '@testing-library/react-native';

import {FakeApi} from '../../support';
import {buildBooking, buildTimeBlock} from '../../support/fixtures/calendar';
import {pickDateOrTime, pickOption} from '../../support/pickers';
import {
  IVAN,
  PAULA,
  pressLabel,
  pressText,
  renderCalendar,
} from './renderCalendar';

const CREATE_ROUTE = 'POST /time-blocks';

async function openBlockTimeSheet(api = new FakeApi()) {
  api.respondByDefault(CREATE_ROUTE, buildTimeBlock());
  const result = await renderCalendar({api, professionals: [PAULA, IVAN]});
  await pressLabel('Block time');
  return result;
}

function buildConflictApi() {
  return new FakeApi().reject(CREATE_ROUTE, 409, 'time_block_conflict', {
    bookings: [buildBooking()],
  });
}

function getNoteInput() {
  return screen.getByLabelText('Note (optional)');
}

it('sends the professional, date, times and note', async () => {
  const {api} = await openBlockTimeSheet();

  pickOption('Professional', IVAN.id);
  pickDateOrTime('Date', '2027-01-11');
  pickDateOrTime('Start', '14:00');
  pickDateOrTime('End', '16:30');
  fireEvent.changeText(getNoteInput(), ' Training ');
  await pressLabel('Save block');

  expect(api.getRequests(CREATE_ROUTE)[0].body).toEqual({
    professionalId: IVAN.id,
    date: '2027-01-11',
    endDate: '2027-01-11',
    allDay: false,
    startTime: '14:00',
    endTime: '16:30',
    note: 'Training',
  });
});

it('sends a range of whole days without times', async () => {
  const {api} = await openBlockTimeSheet();

  fireEvent(screen.getByLabelText('All day'), 'valueChange', true);
  pickDateOrTime('Until', '2027-01-15');
  await pressLabel('Save block');

  expect(api.getRequests(CREATE_ROUTE)[0].body).toEqual({
    professionalId: PAULA.id,
    date: '2027-01-08',
    endDate: '2027-01-15',
    allDay: true,
    note: null,
  });
});

it('closes and shows the saved block without a socket event', async () => {
  await openBlockTimeSheet();

  await pressLabel('Save block');

  expect(screen.getByLabelText(/^Blocked, Lunch/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Save block')).toBeNull();
});

it('is prefilled by a long press on a slot', async () => {
  await renderCalendar({professionals: [PAULA, IVAN]});

  fireEvent(screen.getByLabelText(/at 15:30 with Dr. Ivan Moura/), 'longPress');

  expect(screen.getByLabelText('Professional')).toHaveAccessibilityValue({
    text: IVAN.name,
  });
  expect(screen.getByLabelText('Start')).toHaveAccessibilityValue({
    text: '15:30',
  });
});

it('rejects an end that is not after the start', async () => {
  const {api} = await openBlockTimeSheet();

  pickDateOrTime('End', '11:00');
  await pressLabel('Save block');

  expect(screen.getByText('End must be after start.')).toBeOnTheScreen();
  expect(api.getRequests(CREATE_ROUTE)).toEqual([]);
});

it('sends one request for two presses', async () => {
  const {api} = await openBlockTimeSheet(
    new FakeApi().neverRespond(CREATE_ROUTE),
  );

  await pressLabel('Save block');
  await pressLabel('Save block');

  expect(api.getRequests(CREATE_ROUTE)).toHaveLength(1);
});

it('lists the conflicting bookings', async () => {
  await openBlockTimeSheet(buildConflictApi());

  await pressLabel('Save block');

  expect(screen.getByText('1 booking is in the way')).toBeOnTheScreen();
  expect(screen.getByText('Marina Costa')).toBeOnTheScreen();
});

it('keeps its input while a conflicting booking is opened', async () => {
  const {navigation} = await openBlockTimeSheet(buildConflictApi());
  fireEvent.changeText(getNoteInput(), 'Training');
  await pressLabel('Save block');

  await pressText('Marina Costa');
  await act(async () => navigation.goBack());

  expect(getNoteInput()).toHaveDisplayValue('Training');
});

it('explains a time that does not exist', async () => {
  await openBlockTimeSheet(
    new FakeApi().reject(CREATE_ROUTE, 422, 'nonexistent_local_time'),
  );

  await pressLabel('Save block');

  expect(screen.getByRole('alert')).toHaveTextContent(/doesn’t exist/);
});

it('is disabled offline and says why', async () => {
  const {setNetworkConnected} = await openBlockTimeSheet();

  await setNetworkConnected(false);

  expect(screen.getByLabelText('Save block')).toBeDisabled();
  expect(
    screen.getByText('You’re offline. Reconnect to block time.'),
  ).toBeOnTheScreen();
});

it('asks before discarding a typed note', async () => {
  await openBlockTimeSheet();
  fireEvent.changeText(getNoteInput(), 'Training');

  await pressLabel('Close');

  expect(screen.getByText('Discard this block?')).toBeOnTheScreen();
});

it('closes when discarding is confirmed', async () => {
  await openBlockTimeSheet();
  fireEvent.changeText(getNoteInput(), 'Training');
  await pressLabel('Close');

  await pressLabel('Discard');

  expect(screen.queryByLabelText('Save block')).toBeNull();
});
