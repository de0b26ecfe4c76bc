import {act} from '@testing-library/react-native';
import {useGetAccountQuery} from '@core/api/generatedApi';
import {useLiveQueryOptions} from '@shared/hooks';
import {advanceTime, renderWithProviders, setAppState} from '../../support';

function LiveScreen() {
  useGetAccountQuery(undefined, useLiveQueryOptions());
  return null;
}

async function renderLiveScreen() {
  const context = await renderWithProviders(<LiveScreen />);
  await advanceTime(0);
  const getRefetchCount = () => context.api.getRequests('GET /me').length - 1;
  return {...context, getRefetchCount};
}

it('refetches every 30 s while the screen is focused', async () => {
  const {getRefetchCount} = await renderLiveScreen();

  await advanceTime(61_000);

  expect(getRefetchCount()).toBe(2);
});

it('does not poll under another screen', async () => {
  const {getRefetchCount, navigation} = await renderLiveScreen();

  act(() => navigation.navigate('Settings'));
  await advanceTime(61_000);

  expect(getRefetchCount()).toBe(0);
});

it('does not poll in the background', async () => {
  const {getRefetchCount} = await renderLiveScreen();

  await setAppState('background');
  await advanceTime(61_000);

  expect(getRefetchCount()).toBe(0);
});

it('refetches on return to the foreground', async () => {
  const {getRefetchCount} = await renderLiveScreen();

  await setAppState('background');
  await setAppState('active');
  await advanceTime(0);

  expect(getRefetchCount()).toBe(1);
});

it('refetches when the network returns', async () => {
  const {getRefetchCount, setNetworkConnected} = await renderLiveScreen();

  await setNetworkConnected(false);
  await setNetworkConnected(true);
  await advanceTime(0);

  expect(getRefetchCount()).toBe(1);
});
