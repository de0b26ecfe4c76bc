import type {
  RealtimeClient,
  RealtimeEventName,
  RealtimeEvents,
} from './RealtimeClient';

/**
 * Resolves with the events received until `request` settles. Its response may predate
 * them, so a cache that the response replaces must apply them again.
 */
export async function collectEvents<Name extends RealtimeEventName>(
  realtimeClient: RealtimeClient,
  eventName: Name,
  request: Promise<unknown>,
): Promise<RealtimeEvents[Name][]> {
  const events: RealtimeEvents[Name][] = [];
  const removeListener = realtimeClient.addListener(eventName, event =>
    events.push(event),
  );
  await Promise.allSettled([request]);
  removeListener();
  return events;
}
