import {screen} from '@testing-library/react-native';

import {FakeApi} from '../../support';
import {buildInstant, buildTimeBlock} from '../../support/fixtures/calendar';
import {pressLabel, renderCalendar} from './renderCalendar';

const DELETE_ROUTE = 'DELETE /time-blocks/time-block-1';

async function openTimeBlock({
  api = new FakeApi(),
  timeBlock = buildTimeBlock(),
} = {}) {
  api.respondByDefault(DELETE_ROUTE, null);
  const result = await renderCalendar({api, timeBlocks: [timeBlock]});
  await pressLabel(/^Blocked, Lunch/);
  return result;
}

async function confirmDeletion() {
  await pressLabel('Delete block');
  await pressLabel('Delete');
}

it.each([
  ['Fri 8 Jan, 12:00 – 13:00', '12:00', buildInstant('13:00')],
  ['Fri 8 Jan, all day', '00:00', buildInstant('00:00', '2027-01-09')],
  [
    'Fri 8 Jan – Mon 11 Jan, all day',
    '00:00',
    buildInstant('00:00', '2027-01-12'),
  ],
  [
    'Fri 8 Jan, 15:00 – Sat 9 Jan, 10:00',
    '15:00',
    buildInstant('10:00', '2027-01-09'),
  ],
])('describes the period as "%s"', async (expectedText, startTime, end) => {
  await openTimeBlock({
    timeBlock: buildTimeBlock({start: buildInstant(startTime), end}),
  });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('deletes the block after confirmation', async () => {
  const {api} = await openTimeBlock();

  await confirmDeletion();

  expect(api.getRequests(DELETE_ROUTE)).toHaveLength(1);
  expect(screen.queryByText('Lunch')).toBeNull();
});

it('does not delete when the confirmation is cancelled', async () => {
  const {api} = await openTimeBlock();

  await pressLabel('Delete block');
  await pressLabel('Cancel');

  expect(api.getRequests(DELETE_ROUTE)).toEqual([]);
});

it('treats an already deleted block as deleted', async () => {
  await openTimeBlock({
    api: new FakeApi().reject(DELETE_ROUTE, 404, 'not_found'),
  });

  await confirmDeletion();

  expect(screen.queryByText('Lunch')).toBeNull();
});

it('keeps the block and shows the error when deletion fails', async () => {
  await openTimeBlock({
    api: new FakeApi().reject(DELETE_ROUTE, 400, 'bad_request'),
  });

  await confirmDeletion();

  expect(screen.getByRole('alert')).toHaveTextContent(/Something went wrong/);
  expect(screen.getByLabelText(/^Blocked, Lunch/)).toBeOnTheScreen();
});

it('disables deletion offline', async () => {
  const {setNetworkConnected} = await openTimeBlock();

  await setNetworkConnected(false);

  expect(screen.getByLabelText('Delete block')).toBeDisabled();
});
