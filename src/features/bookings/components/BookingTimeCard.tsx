import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Booking} from '@core/api/generatedApi';
import {BookingStatusTag, Card, Tag, ThemedText} from '@shared/components';
import {SPACING_SCALE} from '@shared/constants';
import {useFormatters} from '@shared/hooks';

import {formatBookingDay} from '../services/bookingText';

interface BookingTimeCardProps {
  booking: Booking;
}

export function BookingTimeCard({booking}: BookingTimeCardProps) {
  const {t} = useTranslation('bookings');
  const formatters = useFormatters();
  const {formatZonedTime} = formatters;
  const {status, start, end, createdBy, cancelReason} = booking;
  const isCancelled = status === 'cancelled';

  return (
    <Card style={styles.card}>
      <View style={styles.tags}>
        <BookingStatusTag hasIcon status={status} />
        {createdBy === 'agent' && (
          <Tag tone="agent" icon="creation" label={t('detail.bookedByAgent')} />
        )}
      </View>
      <ThemedText
        variant="hero"
        color={isCancelled ? 'textSecondary' : 'text'}
        style={isCancelled && styles.cancelledTime}>
        {formatZonedTime(start)} – {formatZonedTime(end)}
      </ThemedText>
      <ThemedText color="textSecondary">
        {formatBookingDay(start, formatters)}
      </ThemedText>
      {cancelReason && (
        <ThemedText style={styles.reason}>
          {t('detail.cancelReason', {reason: cancelReason})}
        </ThemedText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: SPACING_SCALE.xl},
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    marginBottom: SPACING_SCALE.sm,
  },
  cancelledTime: {textDecorationLine: 'line-through'},
  reason: {marginTop: SPACING_SCALE.sm},
});
