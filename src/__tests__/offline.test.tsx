import {fireEvent, screen} from '@testing-library/react-native';
import {OFFLINE_CACHE, OFFLINE_RETRY_INTERVAL_MS} from '@core/api/api.config';
import {
  advanceTime,
  buildErrorResponse,
  openLink,
  setAppState,
} from './support';
import {
  CLIENT_MESSAGE,
  CONVERSATION_LINK,
  createInboxApi,
} from './support/createInboxApi';
import {buildBooking, buildProfessional} from './support/fixtures/calendar';
import {buildConversationPage} from './support/fixtures/conversation';
import {buildToday, buildWaitingConversation} from './support/fixtures/today';
import {pullToRefresh} from './support/pullToRefresh';
import {renderApp} from './support/renderApp';

const OFFLINE_BANNER = /You’re offline/;

function pressTab(name: string) {
  fireEvent.press(screen.getByRole('tab', {name}));
}

async function openAndCloseThread() {
  await openLink(CONVERSATION_LINK);
  await screen.findByText(CLIENT_MESSAGE);
  fireEvent.press(screen.getByRole('button', {name: 'Back'}));
}

it('keeps 12 cached rows and shows one banner after an offline refresh', async () => {
  const items = Array.from({length: 12}, (_, index) =>
    buildWaitingConversation(`Client ${index}`, index),
  );
  const api = createInboxApi().respond(
    'GET /conversations',
    buildConversationPage(items),
  );
  const {setNetworkConnected} = await renderApp({api});
  pressTab('Conversations');
  await screen.findByText('Client 11');

  await setNetworkConnected(false);
  await pullToRefresh();

  expect(screen.getAllByText(/^Client \d+$/)).toHaveLength(12);
  expect(screen.getAllByText(OFFLINE_BANNER)).toHaveLength(1);
});

it('keeps a closed thread readable after returning to the foreground offline', async () => {
  const {setNetworkConnected} = await renderApp({api: createInboxApi()});
  await openAndCloseThread();
  await setNetworkConnected(false);

  await setAppState('background');
  await setAppState('active');
  await openLink(CONVERSATION_LINK);

  expect(await screen.findByText(CLIENT_MESSAGE)).toBeOnTheScreen();
});

it('stores the cache without delay when the app enters the background', async () => {
  const {dependencies} = await renderApp({api: createInboxApi()});
  await openAndCloseThread();

  await setAppState('background');

  expect(await dependencies.storage.getItem('persist:api')).toContain(
    'getThread',
  );
});

it('hides the banner by itself when the server is reachable again', async () => {
  const {api} = await renderApp({api: createInboxApi()});
  api.isReachable = false;
  await pullToRefresh();
  expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();

  api.isReachable = true;
  await advanceTime(6_000);

  expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
});

it.each(['PUT /me/device', 'POST /today/views', 'GET /today'])(
  'hides the banner while only %s keeps answering 500',
  async route => {
    const api = createInboxApi().respond(route, async () => {
      // The delay makes the failure the last response of each retry.
      await new Promise<void>(resolve => setTimeout(resolve, 100));
      return buildErrorResponse(500, 'internal_error');
    });
    await renderApp({api});
    await advanceTime(1_000);
    expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();

    await advanceTime(OFFLINE_RETRY_INTERVAL_MS);
    await advanceTime(1_000);

    expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
  },
);

it('refetches when the socket reconnects', async () => {
  const {api, realtime} = await renderApp({api: createInboxApi()});
  await screen.findByText('42');
  api.respond('GET /today', buildToday({conversationCount: 43}));

  realtime.simulateReconnect();

  expect(await screen.findByText('43')).toBeOnTheScreen();
});

describe('after a cold start', () => {
  it('renders Today before any response', async () => {
    const {api, restartApp} = await renderApp({api: createInboxApi()});
    await screen.findByText('42');
    api.neverRespond('GET /me').neverRespond('GET /today');

    await restartApp();

    expect(screen.getByText('42')).toBeOnTheScreen();
  });

  it('shows the conversation list offline', async () => {
    const {api, restartApp} = await renderApp({api: createInboxApi()});
    pressTab('Conversations');
    await screen.findByText('Marina Costa');
    api.isReachable = false;

    await restartApp();
    pressTab('Conversations');

    expect(await screen.findByText('Marina Costa')).toBeOnTheScreen();
  });

  it('shows a recent thread offline', async () => {
    const {api, restartApp} = await renderApp({api: createInboxApi()});
    await openAndCloseThread();
    api.isReachable = false;

    await restartApp();
    await openLink(CONVERSATION_LINK);

    expect(await screen.findByText(CLIENT_MESSAGE)).toBeOnTheScreen();
  });

  it('shows the calendar offline', async () => {
    const api = createInboxApi()
      .respond('GET /professionals', {items: [buildProfessional()]})
      .respond('GET /calendar', {
        bookings: [buildBooking({attendeeName: 'Davi Costa'})],
        timeBlocks: [],
      });
    const {restartApp} = await renderApp({api});
    pressTab('Calendar');
    await screen.findByLabelText(/Davi Costa/);
    api.isReachable = false;

    await restartApp();
    pressTab('Calendar');

    expect(await screen.findByLabelText(/Davi Costa/)).toBeOnTheScreen();
  });

  it('discards a cache of another version but keeps the session', async () => {
    const {api, restartApp} = await renderApp({api: createInboxApi()});
    await screen.findByText('42');
    api.neverRespond('GET /today');
    const version = jest.replaceProperty(
      OFFLINE_CACHE,
      'version',
      OFFLINE_CACHE.version + 1,
    );

    await restartApp();
    version.restore();

    await screen.findByText('Good morning, Ana');
    expect(screen.queryByText('42')).toBeNull();
  });
});
