import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  BottomSheet,
  FeedbackPressable,
  FLOATING_BUTTON_CLEARANCE,
  MaterialIcon,
  ThemedText,
} from '@shared/components';
import {CONTROL_SIZES, SPACING_SCALE} from '@shared/constants';
import {createStylesHook} from '@shared/theme';

import {useCalendarActions} from '../hooks/useCalendarActions';
import type {Schedule} from '../hooks/useSchedule';
import {isBookingEntry} from '../services/entries';
import {BookingRows} from './BookingRows';

interface ScheduleNoticesProps {
  schedule: Schedule;
}

/** The empty state and the cancelled bookings, in bars under the calendar so that they hide no slot. */
export function ScheduleNotices({
  schedule: {entries, cancelledBookings},
}: ScheduleNoticesProps) {
  const styles = useStyles();
  const {t} = useTranslation('calendar');
  const {openBooking} = useCalendarActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const handleBookingPress = (bookingId: string) => {
    setIsSheetOpen(false);
    openBooking(bookingId);
  };

  return (
    <>
      {!entries.some(isBookingEntry) && (
        <View style={[styles.bar, styles.emptyBar]}>
          <MaterialIcon name="calendar-plus" size={20} tone="info" />
          <ThemedText variant="label" tone="info" style={styles.text}>
            {t('empty')}
          </ThemedText>
        </View>
      )}
      {cancelledBookings.length > 0 && (
        <FeedbackPressable
          style={styles.bar}
          onPress={() => setIsSheetOpen(true)}>
          <MaterialIcon name="cancel" size={18} color="textSecondary" />
          <ThemedText variant="label" color="textSecondary" style={styles.text}>
            {t('cancelled.count', {count: cancelledBookings.length})}
          </ThemedText>
          <ThemedText variant="small" weight="semibold" color="link">
            {t('cancelled.show')}
          </ThemedText>
        </FeedbackPressable>
      )}
      <BottomSheet
        isVisible={isSheetOpen}
        title={t('cancelled.title')}
        onClose={() => setIsSheetOpen(false)}>
        <BookingRows
          bookings={cancelledBookings}
          onPress={handleBookingPress}
        />
      </BottomSheet>
    </>
  );
}

const useStyles = createStylesHook(({colors, tones}) => ({
  bar: {
    minHeight: CONTROL_SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING_SCALE.sm,
    paddingLeft: SPACING_SCALE.lg,
    paddingRight: FLOATING_BUTTON_CLEARANCE,
    paddingVertical: SPACING_SCALE.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  emptyBar: {backgroundColor: tones.info.background},
  text: {flexShrink: 1},
}));
