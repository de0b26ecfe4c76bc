import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {Dimensions, RefreshControl} from 'react-native';
import type {Conversation} from '@core/api/generatedApi';
import {draftChanged} from '@features/conversations/services/draftsSlice';
import {advanceTime, FakeApi, setAppState} from '../../support';
import {
  buildConversation,
  buildConversationPage,
  buildMessage,
  getInstant,
} from '../../support/fixtures/conversation';
import {renderResponses} from '../../support/formControls';
import {recordRenderedTexts} from '../../support/recordRenderedTexts';
import {
  ASSIGNED_TO_COLLEAGUE,
  pressTopButton,
  renderConversationList,
  scrollList,
  SENT_BY_USER,
} from './renderConversations';

const GET_LIST = 'GET /conversations';

function createListApi(conversations: Conversation[]) {
  return new FakeApi().respond(GET_LIST, ({query}) =>
    buildConversationPage(
      conversations.filter(
        ({status, client}) =>
          ['all', status].includes(query.filter) &&
          client.name.includes(query.search),
      ),
    ),
  );
}

function buildConversations(count: number) {
  return Array.from({length: count}, (_, index) =>
    buildConversation({
      id: `conversation-${index}`,
      client: {id: `client-${index}`, name: `Client ${index}`, phone: null},
      lastMessageAt: getInstant(-index - 1),
    }),
  );
}

function getMarinaRow() {
  return screen.getByRole('button', {name: /Marina Costa/});
}

async function typeSearch(text: string) {
  fireEvent.changeText(screen.getByLabelText('Search by name or phone'), text);
  await advanceTime(300);
  await renderResponses();
}

describe('a row', () => {
  it('shows the handler, status, time, preview and unread count', async () => {
    await renderConversationList(
      createListApi([buildConversation({status: 'waiting', unreadCount: 120})]),
    );

    expect(getMarinaRow()).toHaveTextContent(
      /AI.*Waiting.*10:24.*I was charged twice on Tuesday.*99\+/,
    );
  });

  it.each([
    [{...SENT_BY_USER, text: 'Done.\nSee you!'}, 'You: Done. See you!'],
    [{kind: 'audio', text: null, durationSec: 64}, 'Voice message · 1:04'],
    [{deletedAt: '2027-01-08T13:30:00Z'}, 'This message was deleted'],
    [{deliveryState: 'failed', text: 'Hello'}, 'Not sent: Hello'],
  ] as const)('previews %j as "%s"', async (overrides, expectedPreview) => {
    await renderConversationList(
      createListApi([
        buildConversation({lastMessage: buildMessage(overrides)}),
      ]),
    );

    expect(screen.getByText(expectedPreview)).toBeOnTheScreen();
  });

  it('previews a draft', async () => {
    const {store} = await renderConversationList(
      createListApi([buildConversation()]),
    );

    await act(async () =>
      store.dispatch(
        draftChanged({conversationId: 'conversation-marina', text: 'Let me'}),
      ),
    );

    expect(screen.getByText('Draft: Let me')).toBeOnTheScreen();
  });

  it('opens its conversation', async () => {
    const {navigation} = await renderConversationList(
      createListApi([buildConversation()]),
    );

    await pressTopButton(/Marina Costa/);

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Conversation',
      params: {conversationId: 'conversation-marina'},
    });
  });
});

describe('queries', () => {
  it('lists only the conversations of the selected filter', async () => {
    await renderConversationList(
      createListApi([
        ...buildConversations(1),
        buildConversation({status: 'waiting'}),
      ]),
    );

    await pressTopButton('Waiting 1');

    expect(getMarinaRow()).toBeOnTheScreen();
    expect(screen.queryByText('Client 0')).toBeNull();
  });

  it('searches for the trimmed text', async () => {
    await renderConversationList(
      createListApi([...buildConversations(1), buildConversation()]),
    );

    await typeSearch(' Marina ');

    expect(getMarinaRow()).toBeOnTheScreen();
    expect(screen.queryByText('Client 0')).toBeNull();
  });

  it('loads the next page at the end of the list', async () => {
    const conversations = buildConversations(51);
    const api = new FakeApi().respond(GET_LIST, ({query}) =>
      query.cursor === 'page-2'
        ? buildConversationPage(conversations.slice(50))
        : buildConversationPage(conversations.slice(0, 50), {
            nextCursor: 'page-2',
          }),
    );
    await renderConversationList(api);

    await scrollList('conversation-list', 4100);

    expect(screen.getByText('Client 50')).toBeOnTheScreen();
  });
});

describe('states', () => {
  it('shows a skeleton while loading', async () => {
    await renderConversationList(new FakeApi().neverRespond(GET_LIST));

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  it('explains an empty list', async () => {
    await renderConversationList(createListApi([]));

    expect(screen.getByText('No conversations yet')).toBeOnTheScreen();
  });

  it('explains a search without results', async () => {
    await renderConversationList(createListApi([buildConversation()]));

    await typeSearch('Zoe');

    expect(screen.getByText('No results for “Zoe”')).toBeOnTheScreen();
  });

  it('recovers from a failed request with Retry', async () => {
    const {api} = await renderConversationList(
      new FakeApi().reject(GET_LIST, 500, 'internal_error'),
    );
    expect(screen.getByText('Couldn’t load conversations')).toBeOnTheScreen();
    api.respond(GET_LIST, buildConversationPage([buildConversation()]));

    await pressTopButton('Retry');

    expect(getMarinaRow()).toBeOnTheScreen();
  });

  it('keeps 12 cached rows after a pull to refresh in airplane mode', async () => {
    const {setNetworkConnected} = await renderConversationList(
      createListApi(buildConversations(12)),
    );
    await setNetworkConnected(false);

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    await renderResponses();

    expect(screen.getAllByText(/^Client \d+$/)).toHaveLength(12);
    expect(screen.getAllByText(/You’re offline/)).toHaveLength(1);
  });
});

describe('live updates', () => {
  it('counts a conversation that starts waiting, without a refetch', async () => {
    const {api, realtime} = await renderConversationList(createListApi([]));
    const requestCount = api.getRequests(GET_LIST).length;

    realtime.emit(
      'conversation.updated',
      buildConversation({status: 'waiting'}),
    );
    await renderResponses();

    expect(screen.getByRole('button', {name: 'Waiting 1'})).toBeOnTheScreen();
    expect(api.getRequests(GET_LIST)).toHaveLength(requestCount);
  });

  it('keeps an update that arrives before an older response', async () => {
    const api = new FakeApi().respond(
      GET_LIST,
      () =>
        new Promise(resolve =>
          setTimeout(() => resolve(buildConversationPage([])), 1000),
        ),
    );
    const {realtime} = await renderConversationList(api);

    realtime.emit('conversation.updated', buildConversation());
    await advanceTime(1000);

    expect(getMarinaRow()).toBeOnTheScreen();
  });

  it('shows a take-over that happened in the background', async () => {
    const conversations = [buildConversation()];
    await renderConversationList(createListApi(conversations));
    await setAppState('background');
    conversations[0] = buildConversation(ASSIGNED_TO_COLLEAGUE);

    await setAppState('active');
    await renderResponses();

    expect(getMarinaRow()).toHaveTextContent(/Human/);
  });

  it('re-renders only the row of an incoming message', async () => {
    const conversations = buildConversations(8);
    const {realtime} = await renderConversationList(
      createListApi(conversations),
    );

    const renderedTexts = await recordRenderedTexts(async () => {
      realtime.emit('conversation.updated', {
        ...conversations[5],
        lastMessageAt: getInstant(0),
        unreadCount: 1,
      });
      await renderResponses();
    });

    expect(renderedTexts.filter(text => text.startsWith('Client'))).toEqual([
      'Client 5',
    ]);
  });
});

describe('on a narrow screen', () => {
  const window = Dimensions.get('window');
  beforeAll(() => Dimensions.set({window: {...window, width: 320}}));
  afterAll(() => Dimensions.set({window}));

  it("leaves the handler tag's label to screen readers", async () => {
    await renderConversationList(
      createListApi([buildConversation(ASSIGNED_TO_COLLEAGUE)]),
    );

    expect(getMarinaRow()).not.toHaveTextContent(/Human/);
    expect(within(getMarinaRow()).getByLabelText('Human')).toBeOnTheScreen();
  });
});
