import {fireEvent, screen} from '@testing-library/react-native';
import {MIN_PREFETCH_INTERVAL_MS} from '@core/api/api.config';
import type {Conversation, ConversationFilter} from '@core/api/generatedApi';
import {THREAD_PREFETCH} from '@features/conversations/conversations.config';
import {matchesFilter} from '@features/conversations/services/conversationList';
import {advanceTime, openLink, setAppState} from '../../support';
import {createInboxApi} from '../../support/createInboxApi';
import type {FakeApi} from '../../support/FakeApi';
import {
  buildConversation,
  buildConversationPage,
  buildMessage,
  buildMessagePage,
  getInstant,
} from '../../support/fixtures/conversation';
import {renderApp} from '../../support/renderApp';
import {
  ASSIGNED_TO_COLLEAGUE,
  ASSIGNED_TO_USER,
  GET_MESSAGES,
} from './renderConversations';

const {initialDelayMs, intervalMs, recentCount} = THREAD_PREFETCH;

function buildFirstMessage(conversationId: string) {
  return buildMessage({conversationId, text: `Message in ${conversationId}`});
}

function buildRecentConversations(count: number, idPrefix = 'recent') {
  return Array.from({length: count}, (_, index) =>
    buildConversation({
      id: `${idPrefix}-${index}`,
      lastMessageAt: getInstant(0),
    }),
  );
}

/** `conversations` are newest first. */
function createApi(conversations: Conversation[]): FakeApi {
  return createInboxApi()
    .respond('GET /conversations', ({query}) =>
      buildConversationPage(
        conversations.filter(conversation =>
          matchesFilter(conversation, query.filter as ConversationFilter),
        ),
      ),
    )
    .respond(GET_MESSAGES, ({path}) =>
      buildMessagePage([buildFirstMessage(path.split('/')[2])]),
    );
}

async function renderPrefetchedApp(
  conversations = buildRecentConversations(1),
) {
  const app = await renderApp({api: createApi(conversations)});
  await advanceTime(initialDelayMs);

  async function openThreadAfterOfflineStart(conversationId: string) {
    app.api.isReachable = false;
    await app.restartApp();
    await openLink(`baton://conversations/${conversationId}`);
  }

  /** Moves all earlier conversations out of the most recent ones. */
  async function receiveNewConversations(idPrefix: string) {
    for (const conversation of buildRecentConversations(
      recentCount,
      idPrefix,
    )) {
      app.realtime.emit('conversation.updated', conversation);
    }
    await advanceTime(intervalMs);
  }

  return {...app, openThreadAfterOfflineStart, receiveNewConversations};
}

describe('after a cold start offline', () => {
  it.each<[string, Partial<Conversation>]>([
    ['is waiting', {status: 'waiting'}],
    ['the user handles', ASSIGNED_TO_USER],
  ])('shows an old, unopened thread that %s', async (_description, fields) => {
    const {openThreadAfterOfflineStart} = await renderPrefetchedApp([
      ...buildRecentConversations(recentCount),
      buildConversation({...fields, id: 'old'}),
    ]);

    await openThreadAfterOfflineStart('old');

    expect(await screen.findByText('Message in old')).toBeOnTheScreen();
  });

  it('shows a recent, unopened thread', async () => {
    const {openThreadAfterOfflineStart} = await renderPrefetchedApp();

    await openThreadAfterOfflineStart('recent-0');

    expect(await screen.findByText('Message in recent-0')).toBeOnTheScreen();
  });

  it('shows a message that the socket added to a prefetched thread', async () => {
    const {realtime, openThreadAfterOfflineStart} = await renderPrefetchedApp();
    realtime.emit(
      'message.created',
      buildMessage({
        id: 'message-2',
        conversationId: 'recent-0',
        text: 'Hello?',
      }),
    );

    await openThreadAfterOfflineStart('recent-0');

    expect(await screen.findByText('Hello?')).toBeOnTheScreen();
  });

  it('shows an opened thread after 30 later prefetches', async () => {
    const app = await renderPrefetchedApp();
    await openLink('baton://conversations/recent-0');
    await screen.findByText('Message in recent-0');
    fireEvent.press(screen.getByRole('button', {name: 'Back'}));
    for (const idPrefix of ['first', 'second', 'third']) {
      await app.receiveNewConversations(idPrefix);
    }

    await app.openThreadAfterOfflineStart('recent-0');

    expect(await screen.findByText('Message in recent-0')).toBeOnTheScreen();
  });
});

it('omits an old thread that a colleague handles', async () => {
  const {api} = await renderPrefetchedApp([
    ...buildRecentConversations(recentCount),
    buildConversation({...ASSIGNED_TO_COLLEAGUE, id: 'old'}),
  ]);

  expect(api.getRequests(GET_MESSAGES)).toHaveLength(recentCount);
  expect(api.getRequests('GET /conversations/old/messages')).toEqual([]);
});

it('stores a bounded number of unopened threads', async () => {
  const {dependencies, receiveNewConversations} = await renderPrefetchedApp();

  for (const idPrefix of ['first', 'second', 'third']) {
    await receiveNewConversations(idPrefix);
  }
  await setAppState('background');

  const storedCache = await dependencies.storage.getItem('persist:api');
  expect(storedCache?.match(/getThread\(/g)).toHaveLength(
    recentCount + THREAD_PREFETCH.retainedCount,
  );
});

it('does not mark a prefetched thread as read', async () => {
  const {api} = await renderPrefetchedApp([
    buildConversation({unreadCount: 2}),
  ]);

  expect(api.getRequests(GET_MESSAGES)).toHaveLength(1);
  expect(api.getRequests('POST /conversations/{id}/read')).toEqual([]);
});

it('waits for the response of the first screen', async () => {
  const api = createApi(buildRecentConversations(1)).neverRespond('GET /today');
  await renderApp({api});

  await advanceTime(intervalMs);

  expect(api.getRequests(GET_MESSAGES)).toEqual([]);
});

it('requests one thread at a time', async () => {
  const api = createApi(buildRecentConversations(3)).neverRespond(GET_MESSAGES);
  await renderApp({api});

  await advanceTime(initialDelayMs + intervalMs);

  expect(api.getRequests(GET_MESSAGES)).toHaveLength(1);
});

it('sends no request in the background', async () => {
  const {api} = await renderApp({api: createApi(buildRecentConversations(1))});

  await setAppState('background');
  await advanceTime(intervalMs);

  expect(api.getRequests(GET_MESSAGES)).toEqual([]);
});

it('does not refetch a current thread on reconnect, foreground or poll', async () => {
  const {api, realtime} = await renderPrefetchedApp();
  await advanceTime(MIN_PREFETCH_INTERVAL_MS);

  realtime.simulateReconnect();
  await setAppState('background');
  await setAppState('active');
  await advanceTime(MIN_PREFETCH_INTERVAL_MS);

  expect(api.getRequests(GET_MESSAGES)).toHaveLength(1);
});

it('refetches a thread that lacks the last message of its list row', async () => {
  const {api, realtime} = await renderPrefetchedApp();
  await advanceTime(MIN_PREFETCH_INTERVAL_MS);

  realtime.emit(
    'conversation.updated',
    buildConversation({
      id: 'recent-0',
      lastMessage: buildMessage({id: 'missed'}),
    }),
  );
  await advanceTime(intervalMs);

  expect(api.getRequests(GET_MESSAGES)).toHaveLength(2);
});

it('refetches a thread after a socket message, which may follow a missed one', async () => {
  const {api, realtime} = await renderPrefetchedApp();
  await advanceTime(MIN_PREFETCH_INTERVAL_MS);
  const lastMessage = buildMessage({
    id: 'message-3',
    conversationId: 'recent-0',
    sentAt: getInstant(0),
  });

  realtime.emit('message.created', lastMessage);
  realtime.emit(
    'conversation.updated',
    buildConversation({id: 'recent-0', lastMessage}),
  );
  await advanceTime(intervalMs);

  expect(api.getRequests(GET_MESSAGES)).toHaveLength(2);
});

it('does not repeat a failed list request within a minute', async () => {
  const {api} = await renderApp({api: createApi([])});
  api.reject('GET /conversations', 400, 'bad_request');

  await advanceTime(MIN_PREFETCH_INTERVAL_MS);

  expect(
    api
      .getRequests('GET /conversations')
      .filter(({query}) => query.filter === 'human'),
  ).toHaveLength(1);
});

it('repeats a failed request once a minute', async () => {
  const api = createApi(buildRecentConversations(1)).reject(
    GET_MESSAGES,
    404,
    'not_found',
  );
  await renderApp({api});

  await advanceTime(initialDelayMs + MIN_PREFETCH_INTERVAL_MS + intervalMs);

  expect(api.getRequests(GET_MESSAGES)).toHaveLength(2);
});
