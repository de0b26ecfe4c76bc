import {act, fireEvent, screen} from '@testing-library/react-native';
import type {Message} from '@core/api/generatedApi';
import {conversationsApi} from '@features/conversations/services/conversationsApi';
import type {AppStore} from '@shared/types';
import {advanceTime, FakeApi, setAppState} from '../../support';
import {
  buildConversation,
  buildMessage,
  buildMessagePage,
  buildMessageRange,
  getInstant,
} from '../../support/fixtures/conversation';
import {renderResponses} from '../../support/formControls';
import {recordRenderedTexts} from '../../support/recordRenderedTexts';
import {
  ASSIGNED_TO_COLLEAGUE,
  ASSIGNED_TO_USER,
  buildStoredMessage,
  createHistoryApi,
  GET_MESSAGES,
  POST_MESSAGE,
  pressTopButton,
  renderConversationScreen,
  scrollList,
  sendText,
} from './renderConversations';

const POST_READ = 'POST /conversations/{id}/read';

function getLoadedMessages(store: AppStore) {
  const selectThread = conversationsApi.endpoints.getThread.select(
    'conversation-marina',
  );
  return selectThread(store.getState()).data?.messages;
}

async function scrollToTop() {
  await advanceTime(500);
  await scrollList('thread', 4100);
  await scrollList('thread', 0);
}

describe('paging', () => {
  it('loads 50 older messages at the top', async () => {
    const {store} = await renderConversationScreen({
      api: createHistoryApi(buildMessageRange(1, 120)),
    });

    await scrollToTop();

    expect(getLoadedMessages(store)).toEqual(buildMessageRange(21, 120));
  });

  it('renders the whole older page once, so that the list measures it', async () => {
    await renderConversationScreen({
      api: createHistoryApi(buildMessageRange(1, 120)),
    });

    const renderedTexts = await recordRenderedTexts(scrollToTop);

    expect(renderedTexts).toEqual(
      expect.arrayContaining(buildMessageRange(21, 70).map(({text}) => text)),
    );
  });

  it('unmounts most rows of the older page after measuring them', async () => {
    await renderConversationScreen({
      api: createHistoryApi(buildMessageRange(1, 120)),
    });

    await scrollToTop();

    expect(screen.getAllByText(/^Message \d+$/).length).toBeLessThan(40);
  });

  it('loads a failed page on Retry', async () => {
    const {api, store} = await renderConversationScreen({
      api: createHistoryApi(buildMessageRange(1, 60)),
    });
    api.isReachable = false;
    await scrollToTop();
    api.isReachable = true;

    await pressTopButton('Couldn’t load more. Retry');

    expect(getLoadedMessages(store)).toHaveLength(60);
  });

  it('polls only the latest page', async () => {
    const {api} = await renderConversationScreen({
      api: createHistoryApi(buildMessageRange(1, 100)),
    });
    await scrollToTop();

    await advanceTime(30_000);

    expect(
      api.getRequests(GET_MESSAGES).map(({query}) => query.cursor),
    ).toEqual([undefined, '50', undefined]);
  });

  it('counts the messages that arrive while the end is out of view', async () => {
    const {realtime} = await renderConversationScreen({
      messages: buildMessageRange(1, 50),
    });
    await scrollToTop();

    buildMessageRange(51, 52).forEach(message =>
      realtime.emit('message.created', message),
    );
    await renderResponses();

    expect(
      screen.getByRole('button', {name: 'Jump to latest'}),
    ).toBeOnTheScreen();
    expect(screen.getByText('2')).toBeOnTheScreen();
  });
});

describe('after 40 minutes in the background', () => {
  async function resumeAfterMissedEvents() {
    const history = buildMessageRange(1, 10);
    const result = await renderConversationScreen({
      api: createHistoryApi(history),
    });
    await setAppState('background');
    jest.setSystemTime(Date.parse(getInstant(40)));
    history.push(...buildMessageRange(11, 70));
    result.api.respond(
      'GET /conversations/{id}',
      buildConversation(ASSIGNED_TO_COLLEAGUE),
    );
    await setAppState('active');
    await renderResponses();
    return result;
  }

  it('has no gap at the page boundary', async () => {
    const {store} = await resumeAfterMissedEvents();

    await scrollToTop();

    expect(getLoadedMessages(store)).toEqual(buildMessageRange(1, 70));
  });

  it('shows the current handler', async () => {
    await resumeAfterMissedEvents();

    expect(screen.getByText('Being handled by Bruna Reis')).toBeOnTheScreen();
  });
});

it('keeps a message that arrives before the first response', async () => {
  const api = new FakeApi().respond(
    GET_MESSAGES,
    () =>
      new Promise(resolve =>
        setTimeout(() => resolve(buildMessagePage([])), 1000),
      ),
  );
  const {realtime} = await renderConversationScreen({api});

  realtime.emit('message.created', buildMessage({text: 'Hello?'}));
  await advanceTime(1000);

  expect(screen.getByText('Hello?')).toBeOnTheScreen();
});

describe('a refetch', () => {
  const LATENCY_MS = 1000;

  async function startSlowRefetch(api: FakeApi, messages: Message[]) {
    api.respond(GET_MESSAGES, async () => {
      await new Promise<void>(resolve => setTimeout(resolve, LATENCY_MS));
      return buildMessagePage(messages);
    });
    await advanceTime(30_000);
  }

  function buildHistoryWithFailure(messageCount: number, failedIndex: number) {
    const history = buildMessageRange(1, messageCount);
    Object.assign(history[failedIndex], {
      sender: 'staff',
      deliveryState: 'failed',
    });
    return history;
  }

  it.each([0, 1, 2])(
    'removes the failed message at index %i of 3 after a missed deletion',
    async failedIndex => {
      const history = buildHistoryWithFailure(3, failedIndex);
      await renderConversationScreen({api: createHistoryApi(history)});
      expect(screen.getByText(/Not sent/)).toBeOnTheScreen();

      history.splice(failedIndex, 1);
      await advanceTime(30_000);

      expect(screen.queryByText(/Not sent/)).toBeNull();
    },
  );

  it('removes a deleted message from an older page', async () => {
    const history = buildHistoryWithFailure(100, 10);
    const {store} = await renderConversationScreen({
      api: createHistoryApi(history),
    });
    await scrollToTop();

    history.splice(10, 1);
    await advanceTime(30_000);

    expect(getLoadedMessages(store)).toEqual(history);
  });

  it('keeps a failed message of an older page that still exists', async () => {
    const history = buildHistoryWithFailure(100, 10);
    const {store} = await renderConversationScreen({
      api: createHistoryApi(history),
    });
    await scrollToTop();

    await advanceTime(30_000);

    expect(getLoadedMessages(store)).toEqual(history);
  });

  it('keeps a message that arrives before its response', async () => {
    const messages = buildMessageRange(1, 2);
    const {api, realtime} = await renderConversationScreen({messages});
    await startSlowRefetch(api, messages);

    realtime.emit('message.created', buildMessageRange(3, 3)[0]);
    await advanceTime(LATENCY_MS);

    expect(screen.getByText('Message 3')).toBeOnTheScreen();
  });

  it('keeps a message that the user sends before its response', async () => {
    const messages = buildMessageRange(1, 2);
    const {api} = await renderConversationScreen({
      api: new FakeApi().respond(POST_MESSAGE, buildStoredMessage),
      conversation: ASSIGNED_TO_USER,
      messages,
    });
    await startSlowRefetch(api, messages);

    await sendText('Hello');
    await advanceTime(LATENCY_MS);

    expect(screen.getByLabelText('Sent')).toBeOnTheScreen();
  });
});

describe('the unread count', () => {
  function renderReadableThread(conversation = {}) {
    return renderConversationScreen({
      api: new FakeApi().respond(POST_READ, () => buildConversation()),
      conversation,
    });
  }

  it('resets when a message arrives in the visible thread', async () => {
    const {api, realtime} = await renderReadableThread();

    realtime.emit('conversation.updated', buildConversation({unreadCount: 1}));
    await renderResponses();

    expect(api.getRequests(POST_READ)).toHaveLength(1);
  });

  it('stays while the app is in the background', async () => {
    const {api, realtime} = await renderReadableThread();
    await setAppState('background');

    realtime.emit('conversation.updated', buildConversation({unreadCount: 2}));
    await renderResponses();

    expect(api.getRequests(POST_READ)).toEqual([]);
  });

  it('stays while another screen covers the thread', async () => {
    const {api, realtime, navigation} = await renderReadableThread();
    await act(async () => navigation.navigate('Settings'));

    realtime.emit('conversation.updated', buildConversation({unreadCount: 2}));
    await renderResponses();

    expect(api.getRequests(POST_READ)).toEqual([]);
  });

  it('resets when a missed conversation is opened', async () => {
    const {api} = await renderReadableThread({
      status: 'closed',
      isMissed: true,
    });

    expect(api.getRequests(POST_READ)).toHaveLength(1);
  });
});

describe('rendering', () => {
  it('renders only the row of an incoming message', async () => {
    const {realtime} = await renderConversationScreen({
      messages: buildMessageRange(1, 5),
    });

    const renderedTexts = await recordRenderedTexts(async () => {
      realtime.emit('message.created', buildMessageRange(6, 6)[0]);
      await renderResponses();
    });

    expect(renderedTexts).toEqual(['Message 6', '10:00']);
  });

  it('renders no bubble again after a refetch without changes', async () => {
    await renderConversationScreen({messages: buildMessageRange(1, 5)});

    const renderedTexts = await recordRenderedTexts(() => advanceTime(31_000));

    expect(renderedTexts.filter(text => text.startsWith('Message'))).toEqual(
      [],
    );
  });

  it('renders no text outside the composer on a keystroke', async () => {
    await renderConversationScreen({conversation: ASSIGNED_TO_USER});

    const renderedTexts = await recordRenderedTexts(async () => {
      fireEvent.changeText(screen.getByLabelText('Message'), 'Hello');
      await renderResponses();
    });

    expect(renderedTexts).toEqual([expect.stringContaining('Hello')]);
  });

  it('mounts a bounded number of rows for 10,000 messages', async () => {
    const page = {
      items: buildMessageRange(1, 10_000).reverse(),
      events: [],
      nextCursor: null,
    };

    await renderConversationScreen({
      api: new FakeApi().respond(GET_MESSAGES, page),
    });

    expect(screen.getAllByText(/^Message \d+$/).length).toBeLessThan(30);
  });
});
