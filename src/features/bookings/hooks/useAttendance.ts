import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useToast} from '@shared/components';
import {useAppDispatch, useErrorMessage} from '@shared/hooks';

import {bookingsApi, cacheBookingDetail} from '../services/bookingCache';

const ATTENDANCE_ENDPOINTS = {
  attended: bookingsApi.endpoints.markBookingAttended,
  noShow: bookingsApi.endpoints.markBookingNoShow,
  undo: bookingsApi.endpoints.undoBookingAttendance,
};

type AttendanceChange = keyof typeof ATTENDANCE_ENDPOINTS;

export function useAttendance(bookingId: string) {
  const {t} = useTranslation('bookings');
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [pendingChange, setPendingChange] = useState<AttendanceChange>();

  const changeAttendance = async (change: AttendanceChange) => {
    setPendingChange(change);
    const {data: booking, error} = await dispatch(
      ATTENDANCE_ENDPOINTS[change].initiate({bookingId}, {track: false}),
    );
    setPendingChange(undefined);
    if (booking) {
      dispatch(cacheBookingDetail(booking));
      showToast(t(`attendance.saved.${change}`));
    } else {
      showToast(getErrorMessage(error), 'error');
    }
  };

  return {pendingChange, changeAttendance};
}
