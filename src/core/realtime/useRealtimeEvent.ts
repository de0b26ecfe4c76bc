import {useEffect, useLayoutEffect, useRef} from 'react';
import {useDependencies} from '../dependencies';
import type {RealtimeEventName, RealtimeListener} from './RealtimeClient';

/** Calls the latest `listener` for each `eventName` event while the component is mounted. */
export function useRealtimeEvent<Name extends RealtimeEventName>(
  eventName: Name,
  listener: RealtimeListener<Name>,
): void {
  const {realtimeClient} = useDependencies();
  // Not `useEffectEvent`: React 19.2 keeps its first callback in a `memo` component.
  const listenerRef = useRef(listener);

  useLayoutEffect(() => {
    listenerRef.current = listener;
  });

  useEffect(
    () =>
      realtimeClient.addListener(eventName, payload =>
        listenerRef.current(payload),
      ),
    [realtimeClient, eventName],
  );
}
