import {fireEvent, screen} from '@testing-library/react-native';
import {Text} from 'react-native';

import {ScreenContainer, StackHeader} from '@shared/components';

import {renderWithProviders} from '../../support';

function renderPushedScreen() {
  return renderWithProviders(
    <ScreenContainer header={<StackHeader title="Booking" />}>
      <Text>Content</Text>
    </ScreenContainer>,
  );
}

it('goes back from the header', async () => {
  const {navigation} = await renderPushedScreen();

  fireEvent.press(screen.getByRole('button', {name: 'Back'}));

  expect(navigation.getCurrentRoute()?.name).toBe('Tabs');
});

it('has no banner while online', async () => {
  await renderPushedScreen();

  expect(screen.queryByRole('alert')).toBeNull();
});

it('shows the time of the last update while offline', async () => {
  const {setNetworkConnected} = await renderPushedScreen();

  await setNetworkConnected(false);

  expect(screen.getByRole('alert')).toHaveTextContent(
    'You’re offline. Last updated 10:42.',
  );
});

it('includes the date when the last update was on an earlier day', async () => {
  const {setNetworkConnected} = await renderPushedScreen();
  jest.setSystemTime(new Date('2027-01-09T12:00:00Z'));

  await setNetworkConnected(false);

  expect(screen.getByRole('alert')).toHaveTextContent(/Fri 8 Jan, 10:42/);
});
