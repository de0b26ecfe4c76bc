import {act, screen} from '@testing-library/react-native';
import type {Message, NewMessage} from '@core/api/generatedApi';
import {endSession} from '@core/session';
import {selectUnsentMessageCount} from '@features/conversations';
import {draftChanged} from '@features/conversations/services/draftsSlice';
import {messageQueued} from '@features/conversations/services/sendQueueSlice';
import {advanceTime, FakeApi} from '../../support';
import {buildMessagePage} from '../../support/fixtures/conversation';
import {renderResponses} from '../../support/formControls';
import {renderApp} from '../../support/renderApp';
import {
  ASSIGNED_TO_COLLEAGUE,
  ASSIGNED_TO_USER,
  buildStoredMessage,
  createThreadApi,
  GET_MESSAGES,
  POST_MESSAGE,
  pressTopButton,
  renderConversationScreen,
  sendText,
} from './renderConversations';

function renderComposer(
  api = new FakeApi().respond(POST_MESSAGE, buildStoredMessage),
) {
  return renderConversationScreen({api, conversation: ASSIGNED_TO_USER});
}

function createFailingApi() {
  return new FakeApi().respond(POST_MESSAGE, () => {
    throw new TypeError('Network request failed');
  });
}

function getSentBodies(api: FakeApi) {
  return api.getRequests(POST_MESSAGE).map(({body}) => body as NewMessage);
}

/** Advances in steps, because the reachability probe starts in an effect. */
async function advanceThroughRetries() {
  for (let step = 0; step < 12; step++) {
    await advanceTime(5_000);
  }
}

describe('offline', () => {
  it('keeps a message pending without using its attempts', async () => {
    const {setNetworkConnected} = await renderComposer();
    await setNetworkConnected(false);

    await sendText('Hello');
    await advanceThroughRetries();

    expect(screen.getByLabelText('Pending')).toBeOnTheScreen();
  });

  it('sends the queue in order when the connection returns', async () => {
    const {api, setNetworkConnected} = await renderComposer();
    await setNetworkConnected(false);
    await sendText('First');
    await sendText('Second');

    await setNetworkConnected(true);
    await renderResponses();

    expect(getSentBodies(api).map(({text}) => text)).toEqual([
      'First',
      'Second',
    ]);
    expect(screen.getAllByLabelText('Sent')).toHaveLength(2);
  });

  it('uses no attempt when the network drops during a request', async () => {
    const {store, setNetworkConnected} = await renderComposer(
      new FakeApi().neverRespond(POST_MESSAGE),
    );
    await sendText('Hello');

    await setNetworkConnected(false);
    await advanceThroughRetries();

    expect(store.getState().sendQueue.messages).toMatchObject([
      {attemptCount: 0},
    ]);
  });

  it('does not retry a message that reaches the server after the reply window', async () => {
    const api = new FakeApi().respond(POST_MESSAGE, request => {
      const message: Message = {
        ...buildStoredMessage(request),
        deliveryState: 'failed',
        failureReason: 'reply_window_closed',
      };
      api.respond(GET_MESSAGES, buildMessagePage([message]));
      return message;
    });
    await renderComposer(api);

    await sendText('Hello');
    await advanceThroughRetries();

    expect(
      screen.getByText('The reply window closed before it could be sent.'),
    ).toBeOnTheScreen();
    expect(getSentBodies(api)).toHaveLength(1);
  });
});

describe('a failing request', () => {
  it('fails the message after 3 attempts with one idempotency key', async () => {
    const {api} = await renderComposer(createFailingApi());

    await sendText('Hello');
    await advanceThroughRetries();

    const [body] = getSentBodies(api);
    expect(getSentBodies(api)).toEqual([body, body, body]);
    expect(screen.getByText('Not sent')).toBeOnTheScreen();
  });

  it('holds back later messages of the conversation until it is retried', async () => {
    const {api} = await renderComposer(createFailingApi());
    await sendText('First');
    await sendText('Second');

    api.respond(POST_MESSAGE, buildStoredMessage);
    await advanceThroughRetries();

    expect(getSentBodies(api).map(({text}) => text)).toEqual([
      'First',
      'First',
      'Second',
    ]);
  });

  it('does not hold back another conversation', async () => {
    const {api, store} = await renderComposer(
      new FakeApi().neverRespond(POST_MESSAGE),
    );
    await sendText('First');

    await act(async () =>
      store.dispatch(messageQueued('other', {kind: 'text', text: 'Second'})),
    );
    await renderResponses();

    expect(api.getRequests('POST /conversations/other/messages')).toHaveLength(
      1,
    );
  });

  it('is not repeated if the server rejects the message', async () => {
    const {api} = await renderComposer(
      new FakeApi().reject(
        POST_MESSAGE,
        409,
        'conversation_already_assigned',
        ASSIGNED_TO_COLLEAGUE,
      ),
    );

    await sendText('Hello');
    await advanceThroughRetries();

    expect(
      screen.getByText('Bruna Reis has taken over this conversation.'),
    ).toBeOnTheScreen();
    expect(getSentBodies(api)).toHaveLength(1);
  });

  it('is repeated with the same idempotency key on Retry', async () => {
    const {api} = await renderComposer(createFailingApi());
    await sendText('Hello');
    await advanceThroughRetries();
    api.respond(POST_MESSAGE, buildStoredMessage);

    await pressTopButton('Retry');

    expect(getSentBodies(api)[3]).toEqual(getSentBodies(api)[0]);
    expect(screen.getByLabelText('Sent')).toBeOnTheScreen();
  });

  it('leaves the queue after a confirmed Delete', async () => {
    const {store} = await renderComposer(createFailingApi());
    await sendText('Hello');
    await advanceThroughRetries();

    await pressTopButton('Delete');
    await pressTopButton('Delete');

    expect(selectUnsentMessageCount(store.getState())).toBe(0);
  });
});

describe('a lost response', () => {
  it('is settled by the socket event', async () => {
    const {api, realtime} = await renderComposer(createFailingApi());
    await sendText('Até amanhã!');
    // A successful refetch would also settle the message.
    api.reject(GET_MESSAGES, 400, 'bad_request');

    realtime.emit(
      'message.created',
      buildStoredMessage(api.getRequests(POST_MESSAGE)[0]),
    );
    await advanceThroughRetries();

    expect(screen.getAllByText('Até amanhã!')).toHaveLength(1);
    expect(getSentBodies(api)).toHaveLength(1);
  });

  it('is settled by a refetch of the thread', async () => {
    const {api, store} = await renderComposer(createFailingApi());
    await sendText('Até amanhã!');

    api.respond(
      GET_MESSAGES,
      buildMessagePage([buildStoredMessage(api.getRequests(POST_MESSAGE)[0])]),
    );
    await advanceThroughRetries();

    expect(selectUnsentMessageCount(store.getState())).toBe(0);
  });
});

describe('the session', () => {
  it('sends a message that was queued before a restart once', async () => {
    const api = createThreadApi({conversation: ASSIGNED_TO_USER}).respond(
      POST_MESSAGE,
      buildStoredMessage,
    );
    const {restartApp, setNetworkConnected} = await renderApp({
      api,
      initialUrl: 'baton://conversations/conversation-marina',
    });
    await renderResponses();
    await setNetworkConnected(false);
    await sendText('Hello');

    await restartApp();
    await setNetworkConnected(true);
    await advanceThroughRetries();

    expect(getSentBodies(api)).toMatchObject([{text: 'Hello'}]);
  });

  it.each([
    ['signedOut', 0],
    ['expired', 1],
  ] as const)(
    'ending as %s leaves %i queued messages and drafts',
    async (reason, expectedCount) => {
      const {store, setNetworkConnected} = await renderComposer();
      await setNetworkConnected(false);
      await sendText('Hello');
      await act(async () =>
        store.dispatch(draftChanged({conversationId: 'other', text: 'Let me'})),
      );

      await act(() => store.dispatch(endSession(reason)));

      expect(selectUnsentMessageCount(store.getState())).toBe(expectedCount);
      expect(Object.keys(store.getState().drafts)).toHaveLength(expectedCount);
    },
  );
});
