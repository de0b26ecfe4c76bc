import {fireEventAsync, screen} from '@testing-library/react-native';
import {useTranslation} from 'react-i18next';
import {useWidgetSync} from '@features/widget';
import {TextButton} from '@shared/components';
import {InMemoryWidgetStore} from '../../../../dev/fakes/InMemoryWidgetStore';
import {
  advanceTime,
  FakeApi,
  renderWithProviders,
  setAppState,
} from '../../support';
import {buildBooking} from '../../support/fixtures/calendar';
import {renderApp} from '../../support/renderApp';

const ROUTE = 'GET /bookings/upcoming';

function buildResponse(attendeeName: string) {
  return {items: [buildBooking({attendeeName, start: '2027-01-08T18:00:00Z'})]};
}

function listClientNames({snapshot}: InMemoryWidgetStore) {
  return snapshot?.entries[0].rows.map(row => row.clientName);
}

function WidgetSyncHost() {
  const {i18n} = useTranslation();
  useWidgetSync();
  return (
    <TextButton label="Español" onPress={() => i18n.changeLanguage('es')} />
  );
}

async function renderWidgetSync(widgetStore = new InMemoryWidgetStore()) {
  const api = new FakeApi().respond(ROUTE, buildResponse('Omar'));
  const crashReporter = {recordError: jest.fn()};
  const environment = await renderWithProviders(<WidgetSyncHost />, {
    api,
    dependencies: {widgetStore, crashReporter},
  });
  await advanceTime(100);
  return {...environment, widgetStore, crashReporter};
}

it('writes the upcoming bookings', async () => {
  const {widgetStore} = await renderWidgetSync();

  expect(listClientNames(widgetStore)).toEqual(['Omar']);
});

it('rewrites the store when a booking changes', async () => {
  const {api, realtime, widgetStore} = await renderWidgetSync();
  api.respond(ROUTE, buildResponse('Eva'));

  realtime.emit('booking.updated', buildBooking());
  await advanceTime(100);

  expect(listClientNames(widgetStore)).toEqual(['Eva']);
});

it('fetches again for a change that arrives during a request', async () => {
  const {api, realtime, widgetStore} = await renderWidgetSync();
  api.respond(
    ROUTE,
    () =>
      new Promise(resolve =>
        setTimeout(() => resolve(buildResponse('Eva')), 1000),
      ),
  );
  realtime.emit('booking.updated', buildBooking());
  await advanceTime(100);
  api.respond(ROUTE, buildResponse('Júlia'));

  realtime.emit('booking.updated', buildBooking());
  await advanceTime(1000);
  await advanceTime(100);

  expect(listClientNames(widgetStore)).toEqual(['Júlia']);
});

it('rewrites the store on return to the foreground', async () => {
  const {api, widgetStore} = await renderWidgetSync();
  await setAppState('background');
  api.respond(ROUTE, buildResponse('Eva'));

  await setAppState('active');
  await advanceTime(100);

  expect(listClientNames(widgetStore)).toEqual(['Eva']);
});

it('rewrites the store when the language changes', async () => {
  const {widgetStore} = await renderWidgetSync();

  await fireEventAsync.press(screen.getByRole('button', {name: 'Español'}));

  expect(widgetStore.snapshot?.title).toBe('A continuación');
});

it('keeps the update time when a refetch fails', async () => {
  const {api, realtime, widgetStore} = await renderWidgetSync();
  await advanceTime(120_000);
  api.reject(ROUTE, 503, 'unavailable');

  realtime.emit('booking.updated', buildBooking());
  await advanceTime(100);

  expect(widgetStore.snapshot?.entries[0].subtitle).toBe('Updated 10:42');
});

it('reports a failed write', async () => {
  const error = new Error('Disk full');
  const widgetStore = new InMemoryWidgetStore();
  jest.spyOn(widgetStore, 'writeSnapshot').mockRejectedValue(error);

  const {crashReporter} = await renderWidgetSync(widgetStore);

  expect(crashReporter.recordError).toHaveBeenCalledWith(error);
});

it('clears the store when the session ends', async () => {
  const api = new FakeApi().respond(ROUTE, buildResponse('Omar'));
  const {dependencies, realtime} = await renderApp({api});
  await advanceTime(100);
  expect(dependencies.widgetStore.snapshot).not.toBeNull();

  api.reject('GET /me', 403, 'business_not_set_up');
  realtime.simulateReconnect();
  await advanceTime(100);

  expect(dependencies.widgetStore.snapshot).toBeNull();
});

it('clears a leftover snapshot at a signed-out launch', async () => {
  const widgetStore = new InMemoryWidgetStore();
  widgetStore.snapshot = {title: 'Up next', emptyMessage: '', entries: []};

  await renderApp({isSignedIn: false, dependencies: {widgetStore}});

  expect(widgetStore.snapshot).toBeNull();
});
