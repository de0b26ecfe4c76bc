import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {useDependencies} from '@core/dependencies';

/** `true` until the first check. Checks again on return from the prompt or the system settings. */
export function useHasNotificationPermission(): boolean {
  const {crashReporter, notificationDisplay} = useDependencies();
  const [hasPermission, setHasPermission] = useState(true);

  useEffect(() => {
    function checkPermission() {
      notificationDisplay
        .checkPermission()
        .then(setHasPermission)
        .catch(error => crashReporter.recordError(error));
    }

    checkPermission();
    const subscription = AppState.addEventListener('change', checkPermission);
    return () => subscription.remove();
  }, [crashReporter, notificationDisplay]);

  return hasPermission;
}
