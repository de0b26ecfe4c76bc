/** Labels are `bookingStatus.<status>` in the `components` namespace. */
export const BOOKING_STATUS_PRESENTATION = {
  scheduled: {tone: 'info', icon: 'clock-outline'},
  attended: {tone: 'success', icon: 'check-circle'},
  no_show: {tone: 'danger', icon: 'close-circle'},
  cancelled: {tone: 'neutral', icon: 'cancel'},
} as const;
