export {BookingDetailScreen} from './screens/BookingDetailScreen';
export {NewBookingScreen} from './screens/NewBookingScreen';
