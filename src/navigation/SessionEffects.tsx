import {useAccountSync, useRealtimeConnection} from '@features/auth';
import {useCalendarPrefetch, useCalendarSync} from '@features/calendar';
import {
  useConversationSync,
  useSendQueue,
  useThreadPrefetch,
} from '@features/conversations';
import {useNotifications} from '@features/notifications';
import {useWidgetSync} from '@features/widget';

/** Runs the hooks that must stay active for a whole session, whichever screen is open. */
export function SessionEffects() {
  useRealtimeConnection();
  useAccountSync();
  useCalendarSync();
  useCalendarPrefetch();
  useConversationSync();
  useSendQueue();
  useThreadPrefetch();
  useNotifications();
  useWidgetSync();

  return null;
}
