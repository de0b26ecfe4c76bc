import {useAccountSync, useRealtimeConnection} from '@features/auth';
import {useCalendarSync} from '@features/calendar';
import {useConversationSync, useSendQueue} from '@features/conversations';
import {useNotifications} from '@features/notifications';
import {useWidgetSync} from '@features/widget';

/** Runs the hooks that must stay active for a whole session, whichever screen is open. */
export function SessionEffects() {
  useRealtimeConnection();
  useAccountSync();
  useCalendarSync();
  useConversationSync();
  useSendQueue();
  useNotifications();
  useWidgetSync();

  return null;
}
