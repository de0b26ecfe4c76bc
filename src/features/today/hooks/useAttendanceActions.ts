import {useState} from 'react';
import {generatedApi, type Booking} from '@core/api/generatedApi';
import {useToast} from '@shared/components';
import {useAppDispatch, useErrorMessage} from '@shared/hooks';

export type AttendanceAction =
  'markBookingAttended' | 'markBookingNoShow' | 'undoBookingAttendance';

export function useAttendanceActions(
  booking: Booking,
  pinBooking: (booking: Booking) => void,
) {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [pendingAction, setPendingAction] = useState<AttendanceAction>();

  const runAction = async (action: AttendanceAction) => {
    // The `booking.updated` event can remove the row before the response arrives.
    pinBooking(booking);
    setPendingAction(action);
    const {data, error} = await dispatch(
      generatedApi.endpoints[action].initiate(
        {bookingId: booking.id},
        {track: false},
      ),
    );
    setPendingAction(undefined);
    if (data) {
      pinBooking(data);
    } else {
      showToast(getErrorMessage(error), 'error');
    }
  };

  return {pendingAction, runAction};
}
