import {fireEventAsync, screen} from '@testing-library/react-native';
import {RefreshControl} from 'react-native';
import {advanceTime} from './device';

/** Pulls the list of the most recently mounted screen. */
export async function pullToRefresh(): Promise<void> {
  // A RefreshControl has no role or label to query.
  const [refreshControl] = screen.UNSAFE_getAllByType(RefreshControl).slice(-1);
  await fireEventAsync(refreshControl, 'refresh');
  await advanceTime(100);
}
