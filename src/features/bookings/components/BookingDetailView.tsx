import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {RefreshControl} from 'react-native';

import type {BookingDetail} from '@core/api/generatedApi';
import {ScreenContainer, ScreenScrollView} from '@shared/components';
import {usePullToRefresh} from '@shared/hooks';

import {useScrollIntoView} from '../hooks/useScrollIntoView';
import {canNotifyClient} from '../services/notice';
import {BookingActions} from './BookingActions';
import {BookingDetailRows} from './BookingDetailRows';
import {BookingHistory} from './BookingHistory';
import {BookingTimeCard} from './BookingTimeCard';
import {CancelBookingSheet} from './CancelBookingSheet';
import {ClientNoticeCard} from './ClientNoticeCard';
import {RescheduleSheet} from './RescheduleSheet';

interface BookingDetailViewProps {
  header: ReactNode;
  booking: BookingDetail;
  isNoticeInitiallyExpanded: boolean;
  onRefresh: () => unknown;
}

export function BookingDetailView({
  header,
  booking,
  isNoticeInitiallyExpanded,
  onRefresh,
}: BookingDetailViewProps) {
  const navigation = useNavigation();
  const refreshProps = usePullToRefresh(onRefresh);
  const {scrollViewProps, scrollIntoView} = useScrollIntoView();
  const [openSheet, setOpenSheet] = useState<'reschedule' | 'cancel'>();
  const [isNoticeExpanded, setIsNoticeExpanded] = useState(
    isNoticeInitiallyExpanded,
  );
  const {clientId, professionalId} = booking;

  const closeSheet = () => setOpenSheet(undefined);
  const handleChanged = () => {
    closeSheet();
    setIsNoticeExpanded(true);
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
      <ScreenScrollView
        {...scrollViewProps}
        refreshControl={<RefreshControl {...refreshProps} />}>
        <BookingTimeCard booking={booking} />
        {canNotifyClient(booking) && (
          <ClientNoticeCard
            // Each change of the booking has its own message.
            key={booking.updatedAt}
            booking={booking}
            isExpanded={isNoticeExpanded}
            onExpandedChange={setIsNoticeExpanded}
            onLayout={event => isNoticeExpanded && scrollIntoView(event)}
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
