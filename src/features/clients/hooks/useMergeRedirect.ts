import {useNavigation} from '@react-navigation/native';

import {useRealtimeEvent} from '@core/realtime';
import {useAppDispatch} from '@shared/hooks';
import type {StackScreenProps} from '@shared/types';

import {cacheClientRecord} from '../services/clientCache';

/** Replaces the route's `clientId` when a colleague merges that client into another. */
export function useMergeRedirect(clientId: string | undefined): void {
  const dispatch = useAppDispatch();
  const navigation =
    useNavigation<StackScreenProps<'Client' | 'NewBooking'>['navigation']>();

  useRealtimeEvent('client.merged', client => {
    if (client.duplicateId === clientId) {
      dispatch(cacheClientRecord(client));
      navigation.setParams({clientId: client.id});
    }
  });
}
