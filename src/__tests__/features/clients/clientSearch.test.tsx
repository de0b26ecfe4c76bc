import {fireEvent, screen} from '@testing-library/react-native';

import type {ClientListItem} from '@core/api/generatedApi';
import {ClientSearchScreen} from '@features/clients';

import {advanceTime, FakeApi, renderScreen} from '../../support';
import {buildBooking, buildInstant} from '../../support/fixtures/calendar';
import {buildClient, MARINA} from '../../support/fixtures/client';
import {
  enterText,
  pressButton,
  renderResponses,
} from '../../support/formControls';

const SEARCH_LABEL = 'Search by name or phone';
const NEXT_BOOKING = buildBooking({start: buildInstant('15:00', '2027-01-12')});

function buildPage(
  items: Partial<ClientListItem>[],
  nextCursor: string | null = null,
) {
  return {
    items: items.map(item => ({...buildClient(), nextBooking: null, ...item})),
    nextCursor,
  };
}

async function renderSearch(
  api = new FakeApi().respond(
    'GET /clients',
    buildPage([{nextBooking: NEXT_BOOKING}]),
  ),
) {
  const context = await renderScreen(
    'ClientSearch',
    ClientSearchScreen,
    undefined,
    {api},
  );
  await renderResponses();
  return context;
}

it("shows a client's next booking in the results", async () => {
  await renderSearch();

  expect(
    await screen.findByText('Tue 12 Jan, 15:00 · Dr. Paula'),
  ).toBeOnTheScreen();
});

it('searches once typing pauses', async () => {
  const {api} = await renderSearch();

  await enterText(SEARCH_LABEL, 'ma');
  await enterText(SEARCH_LABEL, 'mari ');
  await advanceTime(1000);
  await renderResponses();

  expect(
    api.getRequests('GET /clients').map(({query}) => query.search),
  ).toEqual(['', 'mari']);
});

it('opens the client record', async () => {
  const {navigation} = await renderSearch();

  await pressButton(/Marina Costa/);

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Client',
    params: {clientId: MARINA.id},
  });
});

it('loads the next page at the end of the list', async () => {
  await renderSearch(
    new FakeApi().respond('GET /clients', ({query}) =>
      query.cursor
        ? buildPage([{id: 'client-rita', name: 'Rita Souza'}])
        : buildPage([MARINA], 'page-2'),
    ),
  );

  fireEvent(screen.getByTestId('client-list'), 'endReached');

  expect(await screen.findByText('Rita Souza')).toBeOnTheScreen();
});

it('removes a next booking that is cancelled', async () => {
  const {api, realtime} = await renderSearch();
  await screen.findByText(/Tue 12 Jan/);
  api.respond('GET /clients', buildPage([MARINA]));

  realtime.emit('booking.updated', {...NEXT_BOOKING, status: 'cancelled'});
  await renderResponses();

  expect(screen.queryByText(/Tue 12 Jan/)).toBeNull();
});

it('says when nothing matches', async () => {
  const {api} = await renderSearch();
  api.respond('GET /clients', buildPage([]));

  await enterText(SEARCH_LABEL, 'zzz');

  expect(await screen.findByText('No client found')).toBeOnTheScreen();
});

it('says when the business has no clients', async () => {
  await renderSearch(new FakeApi().respond('GET /clients', buildPage([])));

  expect(screen.getByText('No clients yet')).toBeOnTheScreen();
});

it('shows an error instead of an empty list', async () => {
  await renderSearch(
    new FakeApi().reject('GET /clients', 500, 'internal_error'),
  );

  expect(screen.getByText('Couldn’t search clients')).toBeOnTheScreen();
});
