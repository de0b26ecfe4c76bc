import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Booking} from '@core/api/generatedApi';
import {BookingStatusTag, PillButton} from '@shared/components';
import {CONTROL_SIZES, SPACING_SCALE} from '@shared/constants';
import {useIsOffline} from '@shared/hooks';
import {getAttendeeName} from '@shared/utils/personNames';
import {
  useAttendanceActions,
  type AttendanceAction,
} from '../hooks/useAttendanceActions';
import {BookingRow} from './BookingRow';

interface AttendanceRowProps {
  booking: Booking;
  onPin: (booking: Booking) => void;
}

export function AttendanceRow({booking, onPin}: AttendanceRowProps) {
  const {t} = useTranslation(['today', 'components']);
  const isOffline = useIsOffline();
  const {pendingAction, runAction} = useAttendanceActions(booking, onPin);

  const getButtonProps = (action: AttendanceAction, label: string) => ({
    label,
    'aria-label': `${label}: ${getAttendeeName(booking)}`,
    size: 'small' as const,
    isLoading: pendingAction === action,
    disabled: isOffline || pendingAction !== undefined,
    onPress: () => runAction(action),
  });

  return (
    <View>
      <BookingRow booking={booking} />
      {booking.status === 'scheduled' ? (
        <View style={styles.actions}>
          <PillButton
            {...getButtonProps(
              'markBookingAttended',
              t('components:bookingStatus.attended'),
            )}
            variant="success"
            icon="check"
            style={styles.markButton}
          />
          <PillButton
            {...getButtonProps(
              'markBookingNoShow',
              t('components:bookingStatus.no_show'),
            )}
            variant="neutral"
            icon="account-off-outline"
            style={styles.markButton}
          />
        </View>
      ) : (
        <View style={styles.actions}>
          <BookingStatusTag status={booking.status} hasIcon />
          <PillButton
            {...getButtonProps('undoBookingAttendance', t('attendance.undo'))}
            variant="outline"
            icon="undo"
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING_SCALE.sm,
    // A button's hit slop works only inside its parent's bounds.
    marginTop: -CONTROL_SIZES.chipHitSlop,
    paddingTop: CONTROL_SIZES.chipHitSlop,
    paddingBottom: SPACING_SCALE.md,
    paddingHorizontal: SPACING_SCALE.lg,
  },
  markButton: {flexGrow: 1},
});
