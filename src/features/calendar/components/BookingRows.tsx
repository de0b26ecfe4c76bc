import {Fragment} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Booking} from '@core/api/generatedApi';
import {Divider, ListRow} from '@shared/components';
import {BOOKING_STATUS_PRESENTATION, SPACING_SCALE} from '@shared/constants';
import {useFormatters} from '@shared/hooks';
import {getAttendeeName, getShortName} from '@shared/utils/personNames';

interface BookingRowsProps {
  bookings: Booking[];
  onPress: (bookingId: string) => void;
}

/** A list of bookings that spans the width of a sheet. */
export function BookingRows({bookings, onPress}: BookingRowsProps) {
  const {formatDateTime} = useFormatters();
  return (
    <View style={styles.rows}>
      {bookings.map((booking, index) => {
        const {icon, tone} = BOOKING_STATUS_PRESENTATION[booking.status];
        const details = [
          formatDateTime(booking.start),
          getShortName(booking.professional.name),
          booking.cancelReason,
        ];
        return (
          <Fragment key={booking.id}>
            {index > 0 && <Divider />}
            <ListRow
              icon={icon}
              iconTone={tone}
              title={getAttendeeName(booking)}
              subtitle={details.filter(Boolean).join(' · ')}
              onPress={() => onPress(booking.id)}
            />
          </Fragment>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: {
    marginHorizontal: -SPACING_SCALE.lg,
    marginVertical: -SPACING_SCALE.xs,
  },
});
