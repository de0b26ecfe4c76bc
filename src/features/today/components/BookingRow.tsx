import {useNavigation} from '@react-navigation/native';
import type {Booking} from '@core/api/generatedApi';
import {Avatar, ListRow} from '@shared/components';
import {useFormatters} from '@shared/hooks';
import {getAttendeeName, getShortName} from '@shared/utils/personNames';

interface BookingRowProps {
  booking: Booking;
}

export function BookingRow({booking}: BookingRowProps) {
  const navigation = useNavigation();
  const {formatRelativeDateTime} = useFormatters();
  const {id, start, professional} = booking;
  const name = getAttendeeName(booking);

  return (
    <ListRow
      title={name}
      titleWeight="semibold"
      subtitle={`${formatRelativeDateTime(start)} · ${getShortName(professional.name)}`}
      leading={<Avatar name={name} />}
      onPress={() => navigation.navigate('BookingDetail', {bookingId: id})}
    />
  );
}
