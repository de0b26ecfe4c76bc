import type {NotificationKind} from '@core/api/generatedApi';

export const NOTIFICATION_CHANNELS: {
  id: NotificationKind;
  isUrgent: boolean;
}[] = [
  {id: 'client_waiting', isUrgent: true},
  {id: 'client_message', isUrgent: true},
  {id: 'agent_booking', isUrgent: false},
  {id: 'morning_summary', isUrgent: false},
];
