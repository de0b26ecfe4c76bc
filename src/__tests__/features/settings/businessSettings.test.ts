import {screen} from '@testing-library/react-native';
import {FakeApi} from '../../support';
import {buildBusiness} from '../../support/fixtures/account';
import {pressButton} from '../../support/formControls';
import {getSwitch, renderSettings, toggleSwitch} from './renderSettings';

const PAUSE_ROUTE = 'POST /business/pause-agent';
const REMINDERS_ROUTE = 'PUT /reminders/settings';

it('hides the business settings from staff', async () => {
  await renderSettings({user: {role: 'staff'}});

  expect(screen.queryByText('Pause the agent')).toBeNull();
  expect(screen.queryByText('Booking reminders')).toBeNull();
});

it('pauses the agent after a confirmation', async () => {
  const api = new FakeApi().respond(
    PAUSE_ROUTE,
    buildBusiness({agentPaused: true}),
  );
  await renderSettings({api});

  await toggleSwitch('Pause the agent');
  await pressButton('Pause');

  expect(getSwitch('Pause the agent')).toBeChecked();
});

it('keeps the agent running when the confirmation is cancelled', async () => {
  const {api} = await renderSettings();

  await toggleSwitch('Pause the agent');
  await pressButton('Cancel');

  expect(api.getRequests(PAUSE_ROUTE)).toEqual([]);
  expect(getSwitch('Pause the agent')).not.toBeChecked();
});

it('resumes the agent without a confirmation', async () => {
  const api = new FakeApi().respond(
    'POST /business/resume-agent',
    buildBusiness(),
  );
  await renderSettings({api, business: {agentPaused: true}});

  await toggleSwitch('Pause the agent');

  expect(getSwitch('Pause the agent')).not.toBeChecked();
});

it('enables booking reminders', async () => {
  const api = new FakeApi().respond(
    REMINDERS_ROUTE,
    buildBusiness({remindersEnabled: true}),
  );
  await renderSettings({api});

  await toggleSwitch('Booking reminders');

  expect(api.getRequests(REMINDERS_ROUTE)[0].body).toEqual({enabled: true});
  expect(getSwitch('Booking reminders')).toBeChecked();
});

it('undoes a change that the server rejects and shows the error', async () => {
  await renderSettings({
    api: new FakeApi().reject(REMINDERS_ROUTE, 403, 'forbidden'),
  });

  await toggleSwitch('Booking reminders');

  expect(getSwitch('Booking reminders')).not.toBeChecked();
  expect(screen.getByText('Only the owner can do this.')).toBeOnTheScreen();
});
