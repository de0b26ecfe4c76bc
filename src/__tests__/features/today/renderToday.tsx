import {screen} from '@testing-library/react-native';
import type {Today} from '@core/api/generatedApi';
import {TodayScreen} from '@features/today';
import {advanceTime, FakeApi, renderWithProviders} from '../../support';
import {buildToday} from '../../support/fixtures/today';
import type {EnvironmentOptions} from '../../support/testEnvironment';

export function createTodayApi(today: Partial<Today> = {}): FakeApi {
  return new FakeApi()
    .respond('GET /today', buildToday(today))
    .respond('POST /today/views', null);
}

export async function renderToday(
  today?: Partial<Today>,
  options?: EnvironmentOptions,
) {
  const context = await renderWithProviders(<TodayScreen />, {
    api: createTodayApi(today),
    ...options,
  });
  await screen.findByText('Waiting for team');
  await advanceTime(100);
  return context;
}
