import {useEffect} from 'react';
import {
  useAppDispatch,
  useCurrentUser,
  useIsForeground,
  useIsOffline,
} from '@shared/hooks';
import {THREAD_PREFETCH} from '../conversations.config';
import {prefetchThreads} from '../services/threadPrefetch';

/** Runs `prefetchThreads` periodically while the app is online and in the foreground. */
export function useThreadPrefetch(): void {
  const dispatch = useAppDispatch();
  const userId = useCurrentUser().id;
  const isForeground = useIsForeground();
  const isOffline = useIsOffline();

  useEffect(() => {
    if (!isForeground || isOffline) {
      return;
    }
    const controller = new AbortController();
    let timer = setTimeout(runPrefetch, THREAD_PREFETCH.initialDelayMs);

    async function runPrefetch() {
      await dispatch(prefetchThreads(userId, controller.signal));
      if (!controller.signal.aborted) {
        timer = setTimeout(runPrefetch, THREAD_PREFETCH.intervalMs);
      }
    }

    return () => {
      controller.abort();
      clearTimeout(timer);
    };
  }, [dispatch, userId, isForeground, isOffline]);
}
