import {useTranslation} from 'react-i18next';

import {ScreenContainer, StackHeader} from '@shared/components';
import type {StackScreenProps} from '@shared/types';

import {BookingDetailView} from '../components/BookingDetailView';
import {BookingPlaceholder} from '../components/BookingPlaceholder';
import {useBookingDetail} from '../hooks/useBookingDetail';

export function BookingDetailScreen({
  route,
}: StackScreenProps<'BookingDetail'>) {
  const {t} = useTranslation('bookings');
  const {bookingId, isNoticeExpanded = false} = route.params;
  const {booking, error, refetch} = useBookingDetail(bookingId);
  const header = <StackHeader title={t('detail.title')} />;

  if (!booking) {
    return (
      <ScreenContainer header={header}>
        <BookingPlaceholder error={error} onRetry={refetch} />
      </ScreenContainer>
    );
  }
  return (
    <BookingDetailView
      // A link can replace the booking, and an open sheet must not act on the new one.
      key={bookingId}
      header={header}
      booking={booking}
      isNoticeInitiallyExpanded={isNoticeExpanded}
      onRefresh={refetch}
    />
  );
}
