import {act, fireEvent, screen} from '@testing-library/react-native';
import type {Results} from '@core/api/generatedApi';
import {ResultsScreen} from '@features/results';
import {FakeApi, renderWithProviders} from '../../support';
import {buildUser} from '../../support/fixtures/account';
import {buildResults} from '../../support/fixtures/results';
import {renderApp} from '../../support/renderApp';

async function renderResults(overrides?: Partial<Results>) {
  const api = new FakeApi().respond('GET /results', buildResults(overrides));
  const view = await renderWithProviders(<ResultsScreen />, {api});
  await screen.findByText('Bookings');
  return {...view, api};
}

it('gives staff no Results tab', async () => {
  await renderApp({user: buildUser({role: 'staff'})});

  expect(await screen.findByRole('tab', {name: 'Today'})).toBeOnTheScreen();
  expect(screen.queryByRole('tab', {name: 'Results'})).toBeNull();
});

it('shows each total with its change', async () => {
  await renderResults();

  expect(screen.getByLabelText('Bookings, 12, up 20%')).toBeOnTheScreen();
  expect(screen.getByLabelText('New leads, 10, down 50%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Ad spend, R$100, unchanged')).toBeOnTheScreen();
  expect(screen.getByLabelText('Cost per lead, R$25')).toBeOnTheScreen();
});

it('shows the cents of a fractional amount', async () => {
  await renderResults({costPerLead: 33.3333});

  expect(screen.getByLabelText('Cost per lead, R$33.33')).toBeOnTheScreen();
});

it('shows a dash for the cost per lead without ad leads', async () => {
  await renderResults({costPerLead: null});

  expect(screen.getByLabelText('Cost per lead, —')).toBeOnTheScreen();
});

it('marks both spend cards when the ad account is not linked', async () => {
  await renderResults({
    adAccountLinked: false,
    adSpend: null,
    costPerLead: null,
  });

  expect(screen.getAllByText('Not connected')).toHaveLength(2);
});

it('names the last imported day of ad spend', async () => {
  await renderResults({lastAdSpendDate: '2027-01-04'});

  expect(screen.getByText('Ad spend imported through 4 Jan')).toBeOnTheScreen();
});

it('shows no change for outdated ad spend', async () => {
  await renderResults({lastAdSpendDate: '2027-01-04', adSpend: 40});

  expect(screen.getByLabelText('Ad spend, R$40')).toBeOnTheScreen();
});

it('explains an empty source breakdown', async () => {
  await renderResults({leadCount: 0, sources: []});

  expect(screen.getByText(/No leads in this period/)).toBeOnTheScreen();
});

it('lists channels and campaigns as sources', async () => {
  await renderResults();

  expect(screen.getByText('Instagram')).toBeOnTheScreen();
  expect(screen.getByText('Ad · R$25 per lead')).toBeOnTheScreen();
});

it('shows the cost of each campaign stage that has leads', async () => {
  await renderResults({
    campaigns: [
      {
        campaign: 'Summer whitening',
        spend: 100,
        leads: {leadCount: 4, costPerLead: 25},
        booked: {leadCount: 2, costPerLead: 50},
        attended: {leadCount: 0, costPerLead: null},
      },
    ],
  });

  const costs = screen.getAllByText(/ each$/).map(text => text.props.children);
  expect(costs).toEqual(['R$25 each', 'R$50 each']);
});

it.each([
  [42, '42 s'],
  [250, '4 min'],
  [5400, '1 h 30 min'],
])('shows a response time of %d seconds as %s', async (seconds, expected) => {
  await renderResults({medianResponseSeconds: seconds});

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('loads the selected period', async () => {
  const {api} = await renderResults();
  api.respond(
    'GET /results',
    buildResults({
      period: '30d',
      dateRange: {from: '2026-12-10', to: '2027-01-08'},
    }),
  );

  fireEvent.press(screen.getByRole('tab', {name: '30 days'}));

  expect(
    await screen.findByText('10 Dec – 8 Jan, compared with the 30 days before'),
  ).toBeOnTheScreen();
  expect(api.getRequests('GET /results').pop()?.query).toEqual({period: '30d'});
});

it('replaces the figures with a skeleton while another period loads', async () => {
  const {api} = await renderResults();
  api.neverRespond('GET /results');

  fireEvent.press(screen.getByRole('tab', {name: 'This month'}));

  expect(await screen.findByLabelText('Loading results')).toBeOnTheScreen();
  expect(screen.queryByText('Bookings')).toBeNull();
});

it('retries after a failed load', async () => {
  const api = new FakeApi().reject('GET /results', 400, 'bad_request');
  await renderWithProviders(<ResultsScreen />, {api});
  await screen.findByText('Couldn’t load results');
  api.respond('GET /results', buildResults());

  fireEvent.press(screen.getByRole('button', {name: 'Retry'}));

  expect(await screen.findByText('Bookings')).toBeOnTheScreen();
});

it('opens the Analyst', async () => {
  const {navigation} = await renderResults();

  fireEvent.press(screen.getByRole('button', {name: 'Analyst'}));

  expect(navigation.getCurrentRoute()?.name).toBe('Analyst');
});

it('refetches when the screen regains focus', async () => {
  const {api, navigation} = await renderResults();
  fireEvent.press(screen.getByRole('button', {name: 'Analyst'}));
  api.respond('GET /results', buildResults({bookingCount: 15}));

  act(() => navigation.goBack());

  expect(await screen.findByLabelText(/^Bookings, 15/)).toBeOnTheScreen();
});
