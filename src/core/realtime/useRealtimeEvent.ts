import {useEffect, useEffectEvent} from 'react';
import {useDependencies} from '../dependencies';
import type {RealtimeEventName, RealtimeListener} from './RealtimeClient';

/** Calls the latest `listener` for each `eventName` event while the component is mounted. */
export function useRealtimeEvent<Name extends RealtimeEventName>(
  eventName: Name,
  listener: RealtimeListener<Name>,
): void {
  const {realtimeClient} = useDependencies();
  const handleEvent = useEffectEvent(listener);

  useEffect(
    () =>
      realtimeClient.addListener(eventName, payload => handleEvent(payload)),
    [realtimeClient, eventName],
  );
}
