import {useTranslation} from 'react-i18next';

import {
  OverlayBoundary,
  ScreenContainer,
  StackHeader,
} from '@shared/components';
import type {StackRouteParams, StackScreenProps} from '@shared/types';

import {BookingDetailView} from '../components/BookingDetailView';
import {BookingPlaceholder} from '../components/BookingPlaceholder';
import {useBookingDetail} from '../hooks/useBookingDetail';

export function BookingDetailScreen({
  route,
}: StackScreenProps<'BookingDetail'>) {
  return (
    <OverlayBoundary id={route.params.bookingId}>
      {bookingId => (
        <BookingDetailContent {...route.params} bookingId={bookingId} />
      )}
    </OverlayBoundary>
  );
}

function BookingDetailContent({
  bookingId,
  isNoticeExpanded = false,
}: StackRouteParams['BookingDetail']) {
  const {t} = useTranslation('bookings');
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
      header={header}
      booking={booking}
      isNoticeInitiallyExpanded={isNoticeExpanded}
      onRefresh={refetch}
    />
  );
}
