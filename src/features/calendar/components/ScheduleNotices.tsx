import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  BottomSheet,
  Card,
  Chip,
  FLOATING_BUTTON_CLEARANCE,
  IconTile,
  ThemedText,
} from '@shared/components';
import {CONTROL_SIZES, ELEVATIONS, SPACING_SCALE} from '@shared/constants';
import {createStylesHook} from '@shared/theme';

import {useCalendarActions} from '../hooks/useCalendarActions';
import type {Schedule} from '../hooks/useSchedule';
import {isBookingEntry} from '../services/entries';
import {BookingRows} from './BookingRows';

interface ScheduleNoticesProps {
  schedule: Schedule;
}

/** The empty state and the cancelled bookings. They float, so that every slot stays bookable. */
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
    <View style={styles.notices}>
      {cancelledBookings.length > 0 && (
        <Chip
          icon="cancel"
          label={t('cancelled.count', {count: cancelledBookings.length})}
          style={ELEVATIONS.raised}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {!entries.some(isBookingEntry) && (
        <Card isPadded={false} style={styles.emptyNotice}>
          <IconTile icon="calendar-plus" tone="info" />
          <ThemedText variant="label" style={styles.emptyText}>
            {t('empty')}
          </ThemedText>
        </Card>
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
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  notices: {
    position: 'absolute',
    left: SPACING_SCALE.lg,
    right: FLOATING_BUTTON_CLEARANCE,
    bottom: SPACING_SCALE.lg,
    minHeight: CONTROL_SIZES.floatingButton,
    alignItems: 'flex-start',
    justifyContent: 'center',
    gap: SPACING_SCALE.sm,
    pointerEvents: 'box-none',
  },
  emptyNotice: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING_SCALE.sm,
    padding: 9,
    borderWidth: 1,
    borderColor: colors.border,
    pointerEvents: 'none',
    ...ELEVATIONS.raised,
  },
  emptyText: {flexShrink: 1},
}));
