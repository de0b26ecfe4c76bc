import {selectIsOffline} from '@core/connectivity/connectivitySlice';
import {useAppSelector} from './storeHooks';

/** True without a network, and after a request that failed with a transient error. */
export function useIsOffline(): boolean {
  return useAppSelector(selectIsOffline);
}
