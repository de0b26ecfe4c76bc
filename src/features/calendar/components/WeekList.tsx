import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {SectionList, View} from 'react-native';

import {
  Avatar,
  FLOATING_BUTTON_CLEARANCE,
  ThemedText,
} from '@shared/components';
import {SPACING_SCALE} from '@shared/constants';
import {createStylesHook} from '@shared/theme';

import type {Schedule} from '../hooks/useSchedule';
import {buildColumn} from '../services/columnLayout';
import {isBookingEntry} from '../services/entries';
import {WeekListCell} from './WeekListCell';

/** Three sections: each has a header, a row and a footer. */
const INITIAL_CELL_COUNT = 9;

interface WeekListProps {
  schedule: Schedule;
}

/** A section per professional, with a column per day. Simultaneous bookings never share a column's width. */
export const WeekList = memo(function WeekListContent({
  schedule: {dates, professionals, entries},
}: WeekListProps) {
  const styles = useStyles();
  const {t} = useTranslation('calendar');
  const sections = professionals.map(professional => {
    const columns = dates.map(date => buildColumn(date, professional, entries));
    const bookingIds = columns.flatMap(column =>
      column.entries.filter(isBookingEntry).map(entry => entry.id),
    );
    return {
      key: professional.id,
      name: professional.name,
      bookingCount: new Set(bookingIds).size,
      data: [columns],
    };
  });

  return (
    <SectionList
      sections={sections}
      stickySectionHeadersEnabled
      initialNumToRender={INITIAL_CELL_COUNT}
      windowSize={5}
      contentContainerStyle={styles.content}
      renderSectionHeader={({section}) => (
        <View style={styles.header}>
          <Avatar name={section.name} size={26} />
          <ThemedText
            role="heading"
            variant="small"
            weight="semibold"
            numberOfLines={1}
            style={styles.name}>
            {section.name}
          </ThemedText>
          <ThemedText variant="small" color="textSecondary">
            {t('bookingCount', {count: section.bookingCount})}
          </ThemedText>
        </View>
      )}
      renderItem={({item: columns}) => (
        <View style={styles.row}>
          {columns.map(column => (
            <WeekListCell key={column.date} column={column} />
          ))}
        </View>
      )}
    />
  );
});

const useStyles = createStylesHook(({colors}) => ({
  content: {paddingBottom: FLOATING_BUTTON_CLEARANCE},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING_SCALE.sm,
    paddingHorizontal: SPACING_SCALE.md,
    paddingVertical: SPACING_SCALE.sm,
    backgroundColor: colors.card,
  },
  name: {flex: 1},
  row: {
    flexDirection: 'row',
    paddingHorizontal: SPACING_SCALE.xxs,
    paddingBottom: SPACING_SCALE.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
}));
