import {useEffect} from 'react';
import {useAppStore} from '@shared/hooks';
import {startSendQueueWorker} from '../services/sendQueueWorker';

/** Sends queued messages for as long as the calling component is mounted. */
export function useSendQueue(): void {
  const store = useAppStore();
  useEffect(() => startSendQueueWorker(store), [store]);
}
