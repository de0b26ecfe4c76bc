import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {TodayScreen} from '@features/today';
import {renderWithProviders} from '../../support';
import {buildBusiness} from '../../support/fixtures/account';
import {buildToday} from '../../support/fixtures/today';
import {pullToRefresh} from '../../support/pullToRefresh';
import {createTodayApi, renderToday} from './renderToday';

it("shows the day's conversations by who handled them", async () => {
  await renderToday({conversationCount: 42, agentHandledCount: 35});

  expect(screen.getByText('42')).toBeOnTheScreen();
  expect(screen.getByText('35 handled by the agent')).toBeOnTheScreen();
  expect(screen.getByText('7 needed the team')).toBeOnTheScreen();
});

it('greets by the date and time in the business timezone', async () => {
  jest.setSystemTime(new Date('2027-02-17T00:30:00Z'));

  await renderToday();

  expect(screen.getByText('Good evening, Ana')).toBeOnTheScreen();
  expect(screen.getByText(/^Tuesday, 16 February/)).toBeOnTheScreen();
});

it('greets a user whose name starts with a title', async () => {
  await renderToday({}, {user: {name: 'Dr. Paula Reis'}});

  expect(screen.getByText('Good morning, Dr. Paula')).toBeOnTheScreen();
});

it('shows a skeleton until the first response', async () => {
  const api = createTodayApi().neverRespond('GET /today');

  await renderWithProviders(<TodayScreen />, {api});

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

it('loads on Retry after a failure', async () => {
  const api = createTodayApi().reject('GET /today', 429, 'too_many_requests');
  await renderWithProviders(<TodayScreen />, {api});
  await screen.findByText('Couldn’t load Today');

  api.respond('GET /today', buildToday());
  fireEvent.press(screen.getByRole('button', {name: 'Retry'}));

  expect(await screen.findByText('42')).toBeOnTheScreen();
});

it('reloads on pull to refresh', async () => {
  const {api} = await renderToday();
  api.respond('GET /today', buildToday({conversationCount: 43}));

  await pullToRefresh();

  expect(screen.getByText('43')).toBeOnTheScreen();
});

it('names a disconnected channel', async () => {
  await renderToday({disconnectedChannels: ['instagram']});

  expect(screen.getByText('Instagram is disconnected')).toBeOnTheScreen();
});

describe('while the agent is paused', () => {
  const business = {agentPaused: true};

  it('lets the owner resume it', async () => {
    const {api} = await renderToday({}, {business});
    api.respond('POST /business/resume-agent', buildBusiness());

    fireEvent.press(screen.getByRole('button', {name: 'Resume'}));

    await waitFor(() =>
      expect(screen.queryByText('The agent is paused')).toBeNull(),
    );
  });

  it('keeps the notice when resuming fails', async () => {
    const {api} = await renderToday({}, {business});
    api.isReachable = false;

    fireEvent.press(screen.getByRole('button', {name: 'Resume'}));

    await screen.findByText(/Can’t reach Baton/);
    expect(screen.getByText('The agent is paused')).toBeOnTheScreen();
  });

  it('shows staff the notice without Resume', async () => {
    await renderToday({}, {business, user: {role: 'staff'}});

    expect(screen.getByText('The agent is paused')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Resume'})).toBeNull();
  });
});
