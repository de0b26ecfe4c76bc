import {useCurrentUser, usePeriodicPrefetch} from '@shared/hooks';
import {THREAD_PREFETCH} from '../conversations.config';
import {prefetchThreads} from '../services/threadPrefetch';

/** Keeps the waiting, assigned and recent threads readable offline, even if they are never opened. */
export function useThreadPrefetch(): void {
  const userId = useCurrentUser().id;
  usePeriodicPrefetch(
    isCancelled => prefetchThreads(userId, isCancelled),
    THREAD_PREFETCH,
  );
}
