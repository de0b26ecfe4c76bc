import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {FeedbackPressable, MaterialIcon} from '@shared/components';
import {CONTROL_SIZES, RADII, SPACING_SCALE} from '@shared/constants';
import {useFormatters} from '@shared/hooks';
import {createStylesHook} from '@shared/theme';

import {BLOCK_HIT_SLOP, GRID_LAYOUT} from '../calendar.config';
import {useCalendarActions} from '../hooks/useCalendarActions';
import {getWorkSpans} from '../services/columnLayout';
import type {Column} from '../services/columnLayout';
import {BlockedSlot} from './BlockedSlot';
import {BookingBlock} from './BookingBlock';

const BLOCK_SIZE = {
  width: GRID_LAYOUT.minWeekColumnWidth,
  height: CONTROL_SIZES.touchTarget,
};

interface WeekListCellProps {
  column: Column;
}

/** One professional's day as a stack of blocks, followed by a target that starts a booking. */
export function WeekListCell({column}: WeekListCellProps) {
  const styles = useStyles();
  const {t} = useTranslation('calendar');
  const {formatDate} = useFormatters();
  const {startBooking} = useCalendarActions();
  const {date, professional, entries} = column;
  const isDayOff = getWorkSpans(column).length === 0;
  return (
    <View style={styles.cell}>
      {entries.map(entry =>
        entry.kind === 'booking' ? (
          <BookingBlock
            key={entry.id}
            {...BLOCK_SIZE}
            entry={entry}
            style={styles.block}
          />
        ) : (
          <BlockedSlot
            key={entry.id}
            {...BLOCK_SIZE}
            entry={entry}
            professionalName={professional.name}
            style={styles.block}
          />
        ),
      )}
      {professional.active && (
        <FeedbackPressable
          aria-label={t('bookDayWithProfessional', {
            date: formatDate(date),
            professional: professional.name,
          })}
          hitSlop={BLOCK_HIT_SLOP}
          style={[styles.freeArea, isDayOff && styles.dayOff]}
          onPress={() => startBooking({date, professionalId: professional.id})}>
          {!isDayOff && (
            <MaterialIcon name="plus" size={16} color="textSecondary" />
          )}
        </FeedbackPressable>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  cell: {flex: 1, gap: SPACING_SCALE.xxs, paddingHorizontal: 1},
  block: {minHeight: BLOCK_SIZE.height},
  freeArea: {
    minHeight: CONTROL_SIZES.touchTarget,
    flexGrow: 1,
    alignItems: 'center',
    paddingTop: SPACING_SCALE.md,
    borderRadius: RADII.block,
  },
  dayOff: {backgroundColor: colors.page},
}));
