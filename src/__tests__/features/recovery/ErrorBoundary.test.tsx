import {
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import {Text} from 'react-native';
import {ErrorBoundary} from '@features/recovery';
import {selectAccount, useAppSelector} from '@shared/hooks';
import {AppProviders} from '../../../AppProviders';
import {createAppStore} from '../../../store';
import {createTestEnvironment} from '../../support/testEnvironment';

const RENDER_ERROR = new TypeError('Unexpected cached account');

function ScreenThatRejectsCachedData() {
  if (useAppSelector(selectAccount)) {
    throw RENDER_ERROR;
  }
  return <Text>Recovered</Text>;
}

async function renderFailingScreen() {
  const {dependencies, seedSession} = createTestEnvironment();
  const store = createAppStore(dependencies);
  const crashReporter = {recordError: jest.fn()};
  await seedSession(store);
  await renderAsync(
    <AppProviders dependencies={dependencies} store={store}>
      <ErrorBoundary crashReporter={crashReporter}>
        <ScreenThatRejectsCachedData />
      </ErrorBoundary>
    </AppProviders>,
  );
  return {crashReporter};
}

beforeEach(() => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

it('shows the recovery screen when rendering fails', async () => {
  await renderFailingScreen();

  expect(screen.getByText('Something went wrong')).toBeVisible();
});

it('reports the error', async () => {
  const {crashReporter} = await renderFailingScreen();

  expect(crashReporter.recordError).toHaveBeenCalledWith(RENDER_ERROR);
});

it('renders the children without the cached data after a reload', async () => {
  await renderFailingScreen();

  await fireEventAsync.press(
    screen.getByRole('button', {name: 'Reload Baton'}),
  );

  expect(screen.getByText('Recovered')).toBeVisible();
});
