import {SocketPushGateway} from '@core/push/SocketPushGateway';
import {FakeRealtimeClient} from '../../../../dev/fakes/FakeRealtimeClient';
import {InMemoryStorage} from '../../../../dev/fakes/InMemoryStorage';

const UPDATE = {notifications: [], withdrawnIds: ['notification-1']};

function createGateway(storage = new InMemoryStorage()) {
  return new SocketPushGateway(new FakeRealtimeClient(), storage);
}

it('keeps the device token across launches', async () => {
  const storage = new InMemoryStorage();
  const token = await createGateway(storage).registerDevice();

  expect(await createGateway(storage).registerDevice()).toBe(token);
});

it('gives each installation its own token', async () => {
  const token = await createGateway().registerDevice();

  expect(await createGateway().registerDevice()).not.toBe(token);
});

it('gives concurrent first registrations one token', async () => {
  const gateway = createGateway();

  const tokens = await Promise.all([
    gateway.registerDevice(),
    gateway.registerDevice(),
  ]);

  expect(tokens[0]).toBe(tokens[1]);
});

it('passes socket updates to a listener until it is removed', () => {
  const realtimeClient = new FakeRealtimeClient();
  const gateway = new SocketPushGateway(realtimeClient, new InMemoryStorage());
  const listener = jest.fn();
  const removeListener = gateway.addListener(listener);

  realtimeClient.emit('notifications.updated', UPDATE);
  removeListener();
  realtimeClient.emit('notifications.updated', UPDATE);

  expect(listener.mock.calls).toEqual([[UPDATE]]);
});
