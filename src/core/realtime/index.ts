export {collectEvents} from './collectEvents';
export type {
  RealtimeClient,
  RealtimeEventName,
  RealtimeEvents,
} from './RealtimeClient';
export {useRealtimeEvent} from './useRealtimeEvent';
