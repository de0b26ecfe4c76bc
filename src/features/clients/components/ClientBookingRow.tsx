import {useNavigation} from '@react-navigation/native';

import type {Booking} from '@core/api/generatedApi';
import {BookingStatusTag, ListRow} from '@shared/components';
import {BOOKING_STATUS_PRESENTATION} from '@shared/constants';
import {useFormatters, useIsNarrowScreen} from '@shared/hooks';
import {getShortName} from '@shared/utils/personNames';

interface ClientBookingRowProps {
  booking: Booking;
}

export function ClientBookingRow({booking}: ClientBookingRowProps) {
  const navigation = useNavigation();
  const {formatRelativeDateTime} = useFormatters();
  const isNarrow = useIsNarrowScreen();
  const {icon, tone} = BOOKING_STATUS_PRESENTATION[booking.status];
  const details = [
    booking.attendeeName,
    booking.service,
    getShortName(booking.professional.name),
  ];

  return (
    <ListRow
      icon={isNarrow ? undefined : icon}
      iconTone={tone}
      title={formatRelativeDateTime(booking.start)}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={<BookingStatusTag status={booking.status} />}
      onPress={() =>
        navigation.navigate('BookingDetail', {bookingId: booking.id})
      }
    />
  );
}
