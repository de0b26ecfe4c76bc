import {useAccountSync, useRealtimeConnection} from '@features/auth';

/** Runs the hooks that must stay active for a whole session, whichever screen is open. */
export function SessionEffects() {
  useRealtimeConnection();
  useAccountSync();

  return null;
}
