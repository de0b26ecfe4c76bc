import {useEffect, useEffectEvent} from 'react';
import {generatedApi} from '@core/api/generatedApi';
import {useDependencies} from '@core/dependencies';
import type {PushListener} from '@core/push/PushGateway';
import {
  useAppDispatch,
  useIsForeground,
  useIsOffline,
  useLanguage,
} from '@shared/hooks';
import {useHasNotificationPermission} from './useHasNotificationPermission';

/** Registers the device, and calls `listener` with each pushed or missed update. */
export function usePushSubscription(listener: PushListener): void {
  const dispatch = useAppDispatch();
  const {crashReporter, pushGateway} = useDependencies();
  const language = useLanguage();
  const isOffline = useIsOffline();
  const isForeground = useIsForeground();
  const hasPermission = useHasNotificationPermission();
  const handleUpdate = useEffectEvent(listener);

  useEffect(
    () => pushGateway.addListener(update => handleUpdate(update)),
    [pushGateway],
  );

  useEffect(() => {
    async function registerDevice() {
      const token = await pushGateway.registerDevice();
      const {data: missedUpdate} = await dispatch(
        generatedApi.endpoints.registerDevice.initiate(
          {deviceRegistration: {token, language}},
          {track: false},
        ),
      );
      if (missedUpdate) {
        handleUpdate(missedUpdate);
      }
    }

    if (isForeground && !isOffline) {
      registerDevice().catch(error => crashReporter.recordError(error));
    }
    // A change of `hasPermission` fetches the notifications that could not be displayed.
  }, [
    dispatch,
    crashReporter,
    pushGateway,
    language,
    isForeground,
    isOffline,
    hasPermission,
  ]);
}
