import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import type {ConversationBooking} from '@core/api/generatedApi';
import {
  BookingStatusTag,
  Card,
  ListRow,
  type MaterialIconName,
} from '@shared/components';
import {SPACING_SCALE} from '@shared/constants';
import {useFormatters} from '@shared/hooks';

interface BookingEventCardProps {
  booking: ConversationBooking;
  icon: MaterialIconName;
  title: string;
  isByAgent: boolean;
}

export function BookingEventCard({
  booking,
  icon,
  title,
  isByAgent,
}: BookingEventCardProps) {
  const navigation = useNavigation();
  const {formatDateTime} = useFormatters();

  return (
    <Card isPadded={false} style={styles.card}>
      <ListRow
        icon={icon}
        iconTone={isByAgent ? 'agent' : 'info'}
        title={title}
        titleWeight="semibold"
        subtitle={`${formatDateTime(booking.start)} · ${booking.professionalName}`}
        trailing={
          booking.status !== 'scheduled' && (
            <BookingStatusTag status={booking.status} />
          )
        }
        onPress={() =>
          navigation.navigate('BookingDetail', {bookingId: booking.id})
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {marginHorizontal: SPACING_SCALE.lg, marginVertical: SPACING_SCALE.xs},
});
