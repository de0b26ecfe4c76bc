import {useEffect} from 'react';
import {useDependencies} from '@core/dependencies';
import {selectIsSignedIn} from '@core/session';
import {useAppSelector} from '@shared/hooks';

/** Clears the widget store when a session ends, and at a launch without one. */
export function useWidgetCleanup(): void {
  const {crashReporter, widgetStore} = useDependencies();
  const isSignedIn = useAppSelector(selectIsSignedIn);

  useEffect(() => {
    if (!isSignedIn) {
      widgetStore
        .clearSnapshot()
        .catch(error => crashReporter.recordError(error));
    }
  }, [isSignedIn, widgetStore, crashReporter]);
}
