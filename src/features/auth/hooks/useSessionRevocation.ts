import {useEffect} from 'react';
import {selectIsNetworkConnected} from '@core/connectivity/connectivitySlice';
import {useDependencies} from '@core/dependencies';
import {selectIsSignedIn} from '@core/session';
import {useAppDispatch, useAppSelector, useIsForeground} from '@shared/hooks';
import {revokeSignedOutSession} from '../services/sessionThunks';

/** Revokes a session at sign-out, or else at the next launch, foreground, reconnect or sign-in. */
export function useSessionRevocation(): void {
  const dispatch = useAppDispatch();
  const {crashReporter} = useDependencies();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const isNetworkConnected = useAppSelector(selectIsNetworkConnected);
  const isForeground = useIsForeground();

  useEffect(() => {
    if (isNetworkConnected && isForeground) {
      dispatch(revokeSignedOutSession()).catch(error =>
        crashReporter.recordError(error),
      );
    }
  }, [dispatch, crashReporter, isSignedIn, isNetworkConnected, isForeground]);
}
