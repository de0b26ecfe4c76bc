import {fireEvent, screen} from '@testing-library/react-native';
import {THEMES} from '@shared/constants';
import {createInboxApi} from '../../support/createInboxApi';
import {pressButton, renderResponses} from '../../support/formControls';
import {renderApp} from '../../support/renderApp';
import {renderSettings} from './renderSettings';

async function renderWithOption(rowName: RegExp, optionName: string) {
  const app = await renderApp({api: createInboxApi()});
  await pressButton('Settings');
  await pressButton(rowName);
  fireEvent.press(screen.getByRole('radio', {name: optionName}));
  await renderResponses();
  return app;
}

it.each([
  ['America/Sao_Paulo', 'Aurora Clinic · São Paulo time'],
  ['America/Argentina/Buenos_Aires', 'Aurora Clinic · Buenos Aires time'],
])(
  'shows the business name with the city of %s',
  async (timezone, expectedText) => {
    await renderSettings({business: {timezone}});

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

it('shows the version', async () => {
  await renderSettings({dependencies: {appVersion: '2.3.4'}});

  expect(screen.getByText('Baton, version 2.3.4')).toBeOnTheScreen();
});

it('opens Saved replies', async () => {
  const {navigation} = await renderSettings();

  await pressButton('Saved replies');

  expect(navigation.getCurrentRoute()?.name).toBe('SavedReplies');
});

describe('a chosen language', () => {
  it('applies at once', async () => {
    await renderWithOption(/Language/, 'Español');

    expect(screen.getByText('Notificaciones')).toBeOnTheScreen();
  });

  it('is sent to the server', async () => {
    const {api} = await renderWithOption(/Language/, 'Português');

    expect(api.getRequests('PUT /me/device').at(-1)?.body).toMatchObject({
      language: 'pt-BR',
    });
  });

  it('survives a restart', async () => {
    const {restartApp} = await renderWithOption(/Language/, 'Español');

    await restartApp();
    await renderResponses();

    expect(screen.getByRole('tab', {name: 'Hoy'})).toBeOnTheScreen();
  });
});

it('applies the chosen appearance', async () => {
  await renderWithOption(/Appearance/, 'Dark');

  expect(screen.getByText('Notifications')).toHaveStyle({
    color: THEMES.dark.colors.text,
  });
});
