import type {ConnectionOptions} from '@core/realtime/RealtimeClient';
import {SocketRealtimeClient} from '@core/realtime/SocketRealtimeClient';
import {ReplayServer} from './ReplayServer';

const BACKOFF = {initialDelayMs: 7, maxDelayMs: 30};
const POLL_INTERVAL_MS = 2;

let server: ReplayServer;
let client: SocketRealtimeClient;

beforeEach(async () => {
  jest.useRealTimers();
  server = new ReplayServer();
  client = new SocketRealtimeClient(await server.start(), BACKOFF);
});

afterEach(async () => {
  client.disconnect();
  await server.stop();
  jest.useFakeTimers();
});

function connectClient(overrides: Partial<ConnectionOptions> = {}) {
  const options = {
    businessId: 'business-aurora',
    getAccessToken: async () => 'valid-token',
    onRefused: jest.fn(async () => {}),
    onSubscribed: jest.fn(),
    ...overrides,
  };
  client.connect(options);
  return options;
}

async function waitForCalls(callback: unknown, callCount: number) {
  while ((callback as jest.Mock).mock.calls.length < callCount) {
    await new Promise<void>(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}

it.each(['conversation.updated', 'message.created', 'message.state'] as const)(
  'delivers %s to its listener',
  async eventName => {
    const listener = jest.fn();
    server.events = [
      ['conversation.updated', {id: 'conversation.updated'}],
      ['message.created', {id: 'message.created'}],
      ['message.state', {id: 'message.state'}],
    ];
    client.addListener(eventName, listener);

    connectClient();

    await waitForCalls(listener, 1);
    expect(listener.mock.calls).toEqual([[{id: eventName}]]);
  },
);

it('does not call a removed listener', async () => {
  const [removedListener, activeListener] = [jest.fn(), jest.fn()];
  server.events = [['message.created', {id: 'message-1'}]];
  const removeListener = client.addListener('message.created', removedListener);
  client.addListener('message.created', activeListener);

  removeListener();
  connectClient();

  await waitForCalls(activeListener, 1);
  expect(removedListener).not.toHaveBeenCalled();
});

it('subscribes again after the transport drops', async () => {
  const {onSubscribed, onRefused} = connectClient();
  await waitForCalls(onSubscribed, 1);

  server.dropTransports();

  await waitForCalls(onSubscribed, 2);
  expect(onRefused).not.toHaveBeenCalled();
});

it('reconnects with the token that onRefused obtained', async () => {
  let accessToken = 'expired-token';

  const {onSubscribed} = connectClient({
    getAccessToken: async () => accessToken,
    onRefused: async () => (accessToken = 'valid-token'),
  });

  await waitForCalls(onSubscribed, 1);
  expect(server.receivedTokens).toEqual(['expired-token', 'valid-token']);
});

it('verifies the session when the server closes the socket', async () => {
  const {onSubscribed, onRefused} = connectClient();
  await waitForCalls(onSubscribed, 1);

  server.disconnectClients();

  await waitForCalls(onSubscribed, 2);
  expect(onRefused).toHaveBeenCalledTimes(1);
});

it('retries a refused subscription', async () => {
  const {onSubscribed, onRefused} = connectClient({businessId: 'other'});

  await waitForCalls(onRefused, 2);

  expect(onSubscribed).not.toHaveBeenCalled();
});

it('doubles the delay after each refusal, up to the maximum', async () => {
  const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');

  const {onRefused} = connectClient({getAccessToken: async () => 'invalid'});

  await waitForCalls(onRefused, 5);
  const delays = setTimeoutSpy.mock.calls
    .map(([, delayMs = 0]) => delayMs)
    .filter(delayMs => delayMs >= BACKOFF.initialDelayMs && delayMs < 1_000);
  setTimeoutSpy.mockRestore();
  expect(delays.slice(0, 4)).toEqual([7, 14, 28, 30]);
});

it('does not report its own disconnect as a refusal', async () => {
  const {onSubscribed, onRefused} = connectClient();
  await waitForCalls(onSubscribed, 1);

  client.disconnect();

  expect(onRefused).not.toHaveBeenCalled();
});
