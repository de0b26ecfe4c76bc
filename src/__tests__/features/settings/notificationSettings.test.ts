import {screen} from '@testing-library/react-native';
import {InMemoryNotificationDisplay} from '../../../../dev/fakes/InMemoryNotificationDisplay';
import {FakeApi, setAppState} from '../../support';
import {buildUser} from '../../support/fixtures/account';
import {
  getButton,
  pressButton,
  renderResponses,
} from '../../support/formControls';
import {pickDateOrTime} from '../../support/pickers';
import {getSwitch, renderSettings, toggleSwitch} from './renderSettings';

const ROUTE = 'PATCH /me/notif-prefs';
const {notifPrefs} = buildUser();

it.each([
  ['Client waiting', 'waiting'],
  ['Agent booking', 'agentBooking'],
  ['Morning summary', 'summary'],
])('stores only the %s preference', async (label, field) => {
  const api = new FakeApi().respond(ROUTE, {...notifPrefs, [field]: false});
  await renderSettings({api});

  await toggleSwitch(label);

  expect(api.getRequests(ROUTE)[0].body).toEqual({[field]: false});
  expect(getSwitch(label)).not.toBeChecked();
});

it('shows a change before the server responds', async () => {
  await renderSettings({api: new FakeApi().neverRespond(ROUTE)});

  await toggleSwitch('Client waiting');

  expect(getSwitch('Client waiting')).not.toBeChecked();
});

it('undoes a change that failed and shows the error', async () => {
  const {api} = await renderSettings();
  api.isReachable = false;

  await toggleSwitch('Client waiting');

  expect(getSwitch('Client waiting')).toBeChecked();
  expect(screen.getByText(/Can’t reach Baton\. Check/)).toBeOnTheScreen();
});

it('stores the summary time', async () => {
  const api = new FakeApi().respond(ROUTE, {
    ...notifPrefs,
    summaryTime: '07:15',
  });
  await renderSettings({api});

  pickDateOrTime('Summary time, 08:00', '07:15');
  await renderResponses();

  expect(api.getRequests(ROUTE)[0].body).toEqual({summaryTime: '07:15'});
  expect(getButton('Summary time, 07:15')).toBeOnTheScreen();
});

it('disables the summary time while the summary is off', async () => {
  await renderSettings({user: {notifPrefs: {...notifPrefs, summary: false}}});

  expect(getButton('Summary time, 08:00')).toBeDisabled();
});

it('disables the preferences offline and says why', async () => {
  const {setNetworkConnected} = await renderSettings({user: {role: 'staff'}});

  await setNetworkConnected(false);

  expect(getSwitch('Client waiting')).toHaveProp('disabled', true);
  expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
});

describe('without the notification permission', () => {
  function renderWithoutPermission() {
    const notificationDisplay = new InMemoryNotificationDisplay();
    notificationDisplay.hasPermission = false;
    return renderSettings({dependencies: {notificationDisplay}});
  }

  it('shows that notifications are off', async () => {
    await renderWithoutPermission();

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  });

  it('checks again on return from the system settings', async () => {
    await renderWithoutPermission();

    await pressButton('Open phone settings');
    await setAppState('active');

    expect(screen.queryByText('Notifications are off')).toBeNull();
  });
});
