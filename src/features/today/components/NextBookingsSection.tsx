import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Booking} from '@core/api/generatedApi';
import {ListRow, RowGroup} from '@shared/components';
import {BookingRow} from './BookingRow';
import {ExpandableRowGroup} from './ExpandableRowGroup';
import {TodaySection} from './TodaySection';

interface NextBookingsSectionProps {
  bookings: Booking[];
}

export const NextBookingsSection = memo(
  ({bookings}: NextBookingsSectionProps) => {
    const {t} = useTranslation('today');
    const navigation = useNavigation();

    return (
      <TodaySection title={t('nextBookings.title')}>
        {bookings.length > 0 ? (
          <ExpandableRowGroup>
            {bookings.map(booking => (
              <BookingRow key={booking.id} booking={booking} />
            ))}
          </ExpandableRowGroup>
        ) : (
          <RowGroup>
            <ListRow
              icon="calendar-plus"
              iconTone="info"
              title={t('nextBookings.emptyTitle')}
              subtitle={t('nextBookings.emptyMessage')}
              onPress={() => navigation.navigate('NewBooking', {})}
            />
          </RowGroup>
        )}
      </TodaySection>
    );
  },
);
