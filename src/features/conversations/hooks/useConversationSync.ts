import {useRealtimeEvent} from '@core/realtime';
import {useAppDispatch} from '@shared/hooks';
import {
  cacheBooking,
  cacheClient,
  cacheConversation,
  cacheEvent,
  cacheMessage,
} from '../services/cacheUpdates';

/** Applies socket events to the cached lists and threads. */
export function useConversationSync(): void {
  const dispatch = useAppDispatch();

  useRealtimeEvent('conversation.updated', conversation =>
    dispatch(cacheConversation(conversation)),
  );
  useRealtimeEvent('conversation.event', event => dispatch(cacheEvent(event)));
  useRealtimeEvent('message.created', message =>
    dispatch(cacheMessage(message)),
  );
  useRealtimeEvent('message.state', message => dispatch(cacheMessage(message)));
  useRealtimeEvent('booking.updated', booking =>
    dispatch(cacheBooking(booking)),
  );
  useRealtimeEvent('client.updated', client => dispatch(cacheClient(client)));
}
