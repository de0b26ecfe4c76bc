import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Booking} from '@core/api/generatedApi';
import {useIsOffline} from '@shared/hooks';
import {useAttendanceBookings} from '../hooks/useAttendanceBookings';
import {AttendanceRow} from './AttendanceRow';
import {ExpandableRowGroup} from './ExpandableRowGroup';
import {TodaySection} from './TodaySection';

interface AttendanceSectionProps {
  unmarkedBookings: Booking[];
}

export const AttendanceSection = memo(
  ({unmarkedBookings}: AttendanceSectionProps) => {
    const {t} = useTranslation('today');
    const isOffline = useIsOffline();
    const {bookings, pinBooking} = useAttendanceBookings(unmarkedBookings);
    if (bookings.length === 0) {
      return null;
    }

    return (
      <TodaySection
        title={t('attendance.title')}
        count={bookings.filter(({status}) => status === 'scheduled').length}
        countTone="info"
        detail={isOffline ? t('requiresConnection') : undefined}>
        <ExpandableRowGroup>
          {bookings.map(booking => (
            <AttendanceRow
              key={booking.id}
              booking={booking}
              onPin={pinBooking}
            />
          ))}
        </ExpandableRowGroup>
      </TodaySection>
    );
  },
);
