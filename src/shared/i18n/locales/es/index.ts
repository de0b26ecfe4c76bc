import analyst from './analyst.json';
import auth from './auth.json';
import bookings from './bookings.json';
import calendar from './calendar.json';
import clients from './clients.json';
import common from './common.json';
import components from './components.json';
import conversations from './conversations.json';
import media from './media.json';
import notifications from './notifications.json';
import results from './results.json';
import savedReplies from './savedReplies.json';
import settings from './settings.json';
import today from './today.json';
import widget from './widget.json';

export const es = {
  analyst,
  auth,
  bookings,
  calendar,
  clients,
  common,
  components,
  conversations,
  media,
  notifications,
  results,
  savedReplies,
  settings,
  today,
  widget,
};
