export {useCalendarPrefetch} from './hooks/useCalendarPrefetch';
export {useCalendarSync} from './hooks/useCalendarSync';
export {CalendarScreen} from './screens/CalendarScreen';
export {cacheCalendarBooking} from './services/calendarCache';
