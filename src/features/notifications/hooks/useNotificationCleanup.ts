import {useEffect} from 'react';
import {useDependencies} from '@core/dependencies';
import {selectIsSignedIn} from '@core/session';
import {useAppSelector} from '@shared/hooks';

/** Removes the displayed notifications when a session ends, and at a launch without one. */
export function useNotificationCleanup(): void {
  const {crashReporter, notificationDisplay} = useDependencies();
  const isSignedIn = useAppSelector(selectIsSignedIn);

  useEffect(() => {
    if (!isSignedIn) {
      notificationDisplay
        .cancelAllNotifications()
        .catch(error => crashReporter.recordError(error));
    }
  }, [isSignedIn, notificationDisplay, crashReporter]);
}
