import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {ClientRecord} from '@core/api/generatedApi';
import {
  ListRow,
  RowGroup,
  SectionHeading,
  TextButton,
} from '@shared/components';

import {COLLAPSED_BOOKING_COUNT} from '../clients.config';
import {ClientBookingRow} from './ClientBookingRow';

interface ClientBookingsSectionProps {
  client: ClientRecord;
}

export function ClientBookingsSection({client}: ClientBookingsSectionProps) {
  const {t} = useTranslation('clients');
  const [isExpanded, setIsExpanded] = useState(false);
  const {bookings, attendedCount, noShowCount} = client;
  const visibleBookings = bookings.filter(
    ({status}, index) =>
      isExpanded || status === 'scheduled' || index < COLLAPSED_BOOKING_COUNT,
  );
  const hiddenCount = bookings.length - visibleBookings.length;
  const attendance = [
    attendedCount > 0 && t('bookings.attended', {count: attendedCount}),
    noShowCount > 0 && t('bookings.noShows', {count: noShowCount}),
  ];

  return (
    <>
      <SectionHeading
        title={t('bookings.title')}
        detail={attendance.filter(Boolean).join(' · ')}
      />
      <RowGroup>
        {bookings.length === 0 && (
          <ListRow
            icon="calendar-blank-outline"
            iconTone="info"
            title={t('bookings.emptyTitle')}
            subtitle={t('bookings.emptyMessage')}
          />
        )}
        {visibleBookings.map(booking => (
          <ClientBookingRow key={booking.id} booking={booking} />
        ))}
        {hiddenCount > 0 && (
          <TextButton
            label={t('bookings.showMore', {hiddenCount})}
            textVariant="small"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowGroup>
    </>
  );
}
