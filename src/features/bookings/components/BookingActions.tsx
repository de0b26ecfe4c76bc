import {isAfter} from 'date-fns';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Booking} from '@core/api/generatedApi';
import {ThemedText} from '@shared/components';
import {useIsOffline, useNow} from '@shared/hooks';

import {START_CHECK_INTERVAL_MS} from '../bookings.config';
import {useAttendance} from '../hooks/useAttendance';
import {BookingActionButton} from './BookingActionButton';

interface BookingActionsProps {
  booking: Booking;
  onReschedule: () => void;
  onCancel: () => void;
  onBookAgain: () => void;
}

export function BookingActions({
  booking,
  onReschedule,
  onCancel,
  onBookAgain,
}: BookingActionsProps) {
  const {t} = useTranslation(['bookings', 'components']);
  const isOffline = useIsOffline();
  const isFuture = isAfter(booking.start, useNow(START_CHECK_INTERVAL_MS));
  const {pendingChange, changeAttendance} = useAttendance(booking.id);
  const isScheduled = booking.status === 'scheduled';
  const canUndo = booking.status === 'attended' || booking.status === 'no_show';
  const isDisabled = isOffline || pendingChange !== undefined;

  return (
    <>
      {(isOffline || (isScheduled && isFuture)) && (
        <ThemedText variant="small" color="textSecondary" align="center">
          {t(isOffline ? 'detail.offline' : 'attendance.notStarted')}
        </ThemedText>
      )}
      <View style={styles.grid}>
        {isScheduled && (
          <>
            <BookingActionButton
              icon="check"
              label={t('components:bookingStatus.attended')}
              variant={isFuture ? 'neutral' : 'primary'}
              disabled={isDisabled || isFuture}
              isLoading={pendingChange === 'attended'}
              onPress={() => changeAttendance('attended')}
            />
            <BookingActionButton
              icon="account-off-outline"
              label={t('components:bookingStatus.no_show')}
              variant="neutral"
              disabled={isDisabled || isFuture}
              isLoading={pendingChange === 'noShow'}
              onPress={() => changeAttendance('noShow')}
            />
            <BookingActionButton
              icon="calendar-refresh-outline"
              label={t('reschedule.title')}
              variant="info"
              disabled={isDisabled}
              onPress={onReschedule}
            />
            <BookingActionButton
              icon="close"
              label={t('components:cancel')}
              variant="danger"
              disabled={isDisabled}
              onPress={onCancel}
            />
          </>
        )}
        {canUndo && (
          <BookingActionButton
            icon="undo"
            label={t('attendance.undo')}
            variant="neutral"
            disabled={isDisabled}
            isLoading={pendingChange === 'undo'}
            onPress={() => changeAttendance('undo')}
          />
        )}
        {!isScheduled && (
          <BookingActionButton
            icon="calendar-plus"
            label={t('detail.bookAgain')}
            disabled={isDisabled}
            onPress={onBookAgain}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: 10},
});
