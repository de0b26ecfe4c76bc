import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {RefreshControl} from 'react-native';

import {
  ScreenContainer,
  ScreenScrollView,
  StackHeader,
} from '@shared/components';
import {usePullToRefresh} from '@shared/hooks';
import type {StackScreenProps} from '@shared/types';

import {BookingActions} from '../components/BookingActions';
import {BookingDetailRows} from '../components/BookingDetailRows';
import {BookingHistory} from '../components/BookingHistory';
import {BookingPlaceholder} from '../components/BookingPlaceholder';
import {BookingTimeCard} from '../components/BookingTimeCard';
import {CancelBookingSheet} from '../components/CancelBookingSheet';
import {ClientNoticeCard} from '../components/ClientNoticeCard';
import {RescheduleSheet} from '../components/RescheduleSheet';
import {useBookingDetail} from '../hooks/useBookingDetail';
import {canNotifyClient} from '../services/notice';

export function BookingDetailScreen({
  route,
  navigation,
}: StackScreenProps<'BookingDetail'>) {
  const {t} = useTranslation('bookings');
  const {bookingId, isNoticeExpanded = false} = route.params;
  const {booking, error, refetch} = useBookingDetail(bookingId);
  const refreshProps = usePullToRefresh(refetch);
  const [openSheet, setOpenSheet] = useState<'reschedule' | 'cancel'>();
  const header = <StackHeader title={t('detail.title')} />;

  if (!booking) {
    return (
      <ScreenContainer header={header}>
        <BookingPlaceholder error={error} onRetry={refetch} />
      </ScreenContainer>
    );
  }

  const {clientId, professionalId} = booking;
  const closeSheet = () => setOpenSheet(undefined);
  const handleChanged = () => {
    closeSheet();
    navigation.setParams({isNoticeExpanded: true});
  };
  const sheetProps = {booking, onChanged: handleChanged, onClose: closeSheet};

  return (
    <ScreenContainer
      header={header}
      footer={
        <BookingActions
          booking={booking}
          onReschedule={() => setOpenSheet('reschedule')}
          onCancel={() => setOpenSheet('cancel')}
          onBookAgain={() =>
            navigation.navigate('NewBooking', {clientId, professionalId})
          }
        />
      }>
      <ScreenScrollView refreshControl={<RefreshControl {...refreshProps} />}>
        <BookingTimeCard booking={booking} />
        {canNotifyClient(booking) && (
          <ClientNoticeCard
            // Each change of the booking has its own message.
            key={booking.updatedAt}
            booking={booking}
            isExpanded={isNoticeExpanded}
            onExpandedChange={isExpanded =>
              navigation.setParams({isNoticeExpanded: isExpanded})
            }
          />
        )}
        <BookingDetailRows booking={booking} />
        <BookingHistory changes={booking.history} />
      </ScreenScrollView>
      {openSheet === 'reschedule' && <RescheduleSheet {...sheetProps} />}
      {openSheet === 'cancel' && <CancelBookingSheet {...sheetProps} />}
    </ScreenContainer>
  );
}
