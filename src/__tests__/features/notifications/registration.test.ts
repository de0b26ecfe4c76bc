import {advanceTime, setAppState} from '../../support';
import {
  buildAccount,
  buildBusiness,
  buildUser,
} from '../../support/fixtures/account';
import {buildBooking} from '../../support/fixtures/calendar';
import {pressButton, renderResponses} from '../../support/formControls';
import {renderApp} from '../../support/renderApp';
import {createInboxApi} from '../../support/createInboxApi';
import {submitSignInForm} from '../../support/submitSignInForm';
import {
  REGISTER_ROUTE,
  renderNotifiedApp,
  WAITING_UPDATE,
} from './renderNotifiedApp';

it('requests the permission only after sign-in', async () => {
  const {dependencies} = await renderApp({
    api: createInboxApi(),
    isSignedIn: false,
  });
  expect(dependencies.notificationDisplay.permissionRequestCount).toBe(0);

  await submitSignInForm();
  await renderResponses();

  expect(dependencies.notificationDisplay.permissionRequestCount).toBe(1);
});

it('registers the device token with the language of the app', async () => {
  const {api, dependencies} = await renderApp({
    api: createInboxApi(),
    language: 'es',
  });
  await renderResponses();

  const token = await dependencies.pushGateway.registerDevice();
  expect(api.getRequests(REGISTER_ROUTE)).toMatchObject([
    {body: {token, language: 'es'}},
  ]);
});

it('displays a missed notification on return to the foreground', async () => {
  const {api, display} = await renderNotifiedApp();
  await setAppState('background');
  api.respond(REGISTER_ROUTE, WAITING_UPDATE);

  await setAppState('active');
  await renderResponses();

  expect(display.notifications).toHaveLength(1);
});

it('displays a missed notification when the network returns', async () => {
  const {api, display, setNetworkConnected} = await renderNotifiedApp();
  await setNetworkConnected(false);
  api.respond(REGISTER_ROUTE, WAITING_UPDATE);

  await setNetworkConnected(true);
  await renderResponses();

  expect(display.notifications).toHaveLength(1);
});

describe('when another business signs in after an offline sign-out', () => {
  async function renderNextUser() {
    const app = await renderNotifiedApp();
    const {api} = app;
    const booking = buildBooking({
      attendeeName: 'Marina',
      start: '2027-01-08T18:00:00Z',
    });
    api.respond('GET /bookings/upcoming', {items: [booking]});
    app.realtime.simulateReconnect();
    await app.pushUpdate(WAITING_UPDATE);
    await advanceTime(2_000);
    expect(JSON.stringify(app.dependencies.widgetStore.snapshot)).toContain(
      'Marina',
    );

    await app.setNetworkConnected(false);
    await pressButton('Settings');
    await pressButton('Sign out');

    api
      .neverRespond('GET /today')
      .neverRespond('GET /conversations')
      .neverRespond('GET /bookings/upcoming')
      .respond('POST /auth/login', {
        accessToken: 'access-caio',
        refreshToken: 'refresh-caio',
      })
      .respond(
        'GET /me',
        buildAccount({
          user: buildUser({id: 'user-caio'}),
          business: buildBusiness({id: 'business-nova'}),
        }),
      );
    await app.setNetworkConnected(true);
    await submitSignInForm('caio@nova.example');
    await advanceTime(2_000);
    return app;
  }

  it('registers the same device token for the new user', async () => {
    const {api} = await renderNextUser();

    const requests = api.getRequests(REGISTER_ROUTE);
    expect(requests.at(-1)).toMatchObject({
      bearerToken: 'access-caio',
      body: requests[0].body,
    });
  });

  it('leaves no data of the previous user on the device', async () => {
    const {display, dependencies} = await renderNextUser();

    const deviceData = [
      display.notifications,
      dependencies.widgetStore.snapshot,
      ...dependencies.storage.items.values(),
    ];
    expect(JSON.stringify(deviceData)).not.toContain('Marina');
  });
});
