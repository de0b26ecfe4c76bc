import {useEffect} from 'react';
import {OFFLINE_RETRY_INTERVAL_MS} from '@core/api/api.config';
import {useDependencies} from '@core/dependencies';
import {selectIsSignedIn} from '@core/session';
import {useAppDispatch, useAppSelector, useIsOffline} from '@shared/hooks';
import {revokeSignedOutSession} from '../services/sessionThunks';

/** Revokes a signed-out session at sign-out and at launch, and retries while the app is offline. */
export function useSessionRevocation(): void {
  const dispatch = useAppDispatch();
  const {crashReporter} = useDependencies();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const isOffline = useIsOffline();

  useEffect(() => {
    const revokeSession = () =>
      dispatch(revokeSignedOutSession()).catch(error =>
        crashReporter.recordError(error),
      );

    revokeSession();
    if (isOffline) {
      const timer = setInterval(revokeSession, OFFLINE_RETRY_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [dispatch, crashReporter, isSignedIn, isOffline]);
}
