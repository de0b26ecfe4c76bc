import {act, fireEvent, screen} from '@testing-library/react-native';
import type {NewLead, TodayView} from '@core/api/generatedApi';
import {advanceTime, setAppState, type FakeApi} from '../../support';
import {buildBooking} from '../../support/fixtures/calendar';
import {
  buildVisitActivity,
  buildWaitingConversation,
} from '../../support/fixtures/today';
import {renderApp} from '../../support/renderApp';
import {createTodayApi, renderToday} from './renderToday';

function buildLead(name: string): NewLead {
  return {
    clientId: `client-${name}`,
    conversationId: `conversation-${name}`,
    name,
    channel: 'whatsapp',
    createdAt: '2027-01-08T12:00:00Z',
  };
}

function getVisitIds(api: FakeApi) {
  return api
    .getRequests('POST /today/views')
    .map(({body}) => (body as TodayView).visitId);
}

async function suspendApp(minutes: number) {
  await setAppState('background');
  jest.setSystemTime(Date.now() + minutes * 60_000);
  await setAppState('active');
  await advanceTime(100);
}

it.each([
  ['New leads: 1', 'Lucas', {conversationId: 'conversation-Lucas'}],
  ['Agent bookings: 1', 'Marina Costa', {bookingId: 'booking-1'}],
  ['Flagged: 1', 'Diego', {conversationId: 'conversation-Diego'}],
])('opens an item of "%s"', async (tileName, clientName, expectedParams) => {
  const {navigation} = await renderToday({
    sinceLastVisit: buildVisitActivity({
      leads: [buildLead('Lucas')],
      agentBookings: [buildBooking()],
      flaggedConversations: [buildWaitingConversation('Diego', 7)],
    }),
  });

  fireEvent.press(screen.getByRole('button', {name: tileName}));
  fireEvent.press(screen.getByText(clientName));

  expect(navigation.getCurrentRoute()?.params).toEqual(expectedParams);
});

it('shows the baseline in the business timezone', async () => {
  await renderToday({
    sinceLastVisit: buildVisitActivity({since: '2027-01-07T21:20:00Z'}),
  });

  expect(screen.getByText('Yesterday, 18:20')).toBeOnTheScreen();
});

it('shows the rest of a long list on request', async () => {
  const leads = ['Lucas', 'Sofia', 'Helen', 'Omar'].map(buildLead);
  await renderToday({sinceLastVisit: buildVisitActivity({leads})});
  expect(screen.queryByText('Omar')).toBeNull();

  fireEvent.press(screen.getByRole('button', {name: 'Show 1 more'}));

  expect(screen.getByText('Omar')).toBeOnTheScreen();
});

it('continues the visit after 29 minutes in the background', async () => {
  const {api} = await renderToday();
  const [visitId] = getVisitIds(api);

  await suspendApp(29);

  expect(getVisitIds(api)).toEqual([visitId, visitId]);
});

it('starts a new visit after 30 minutes in the background', async () => {
  const {api} = await renderToday();

  await suspendApp(30);

  expect(new Set(getVisitIds(api)).size).toBe(2);
});

it('continues the visit after an hour on another screen', async () => {
  const {api, navigation} = await renderToday();
  const [visitId] = getVisitIds(api);

  act(() => navigation.navigate('Settings'));
  jest.setSystemTime(Date.now() + 3_600_000);
  act(() => navigation.goBack());
  await advanceTime(100);

  expect(getVisitIds(api)).toEqual([visitId, visitId]);
});

it('continues the visit after a restart', async () => {
  const {api, restartApp} = await renderApp({api: createTodayApi()});
  const [visitId] = getVisitIds(api);

  await restartApp();

  expect(getVisitIds(api)).toEqual([visitId, visitId]);
});
