import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {FeedbackPressable} from '@shared/components';
import {SPACING_SCALE} from '@shared/constants';
import {useFormatters} from '@shared/hooks';

import {GRID_LAYOUT} from '../calendar.config';
import {useCalendarActions} from '../hooks/useCalendarActions';
import type {CalendarLayout} from '../hooks/useCalendarLayout';
import {getLoadedDates, shiftPeriod} from '../services/periods';
import {DayNumber} from './DayNumber';
import type {DayEmphasis} from './DayNumber';
import {SwipeArea} from './SwipeArea';
import {WeekdayLabel} from './WeekdayLabel';

interface WeekStripProps {
  layout: Exclude<CalendarLayout, 'month'>;
  selectedDate: string;
  today: string;
  onDateChange: (date: string) => void;
}

/** Pressing a day starts a booking. In Day, the first press selects it. */
export function WeekStrip({
  layout,
  selectedDate,
  today,
  onDateChange,
}: WeekStripProps) {
  const {t} = useTranslation('calendar');
  const {formatDate} = useFormatters();
  const {startBooking} = useCalendarActions();
  const isDayLayout = layout === 'day';

  const getEmphasis = (date: string): DayEmphasis => {
    if (date === (isDayLayout ? selectedDate : today)) {
      return 'filled';
    }
    return date === today ? 'tinted' : 'plain';
  };

  return (
    <SwipeArea
      testID="week-strip-swipe"
      style={styles.strip}
      onSwipe={offset =>
        onDateChange(shiftPeriod('week', selectedDate, offset))
      }>
      <View style={[styles.dates, styles[layout]]}>
        {getLoadedDates('week', selectedDate).map(date => {
          const isSelected = isDayLayout && date === selectedDate;
          const startsBooking = isSelected || !isDayLayout;
          return (
            <FeedbackPressable
              key={date}
              aria-label={formatDate(date, 'long')}
              aria-selected={isSelected}
              accessibilityHint={startsBooking ? t('newBooking') : undefined}
              style={styles.date}
              onPress={() =>
                startsBooking ? startBooking({date}) : onDateChange(date)
              }>
              <WeekdayLabel date={date} />
              <DayNumber date={date} emphasis={getEmphasis(date)} />
            </FeedbackPressable>
          );
        })}
      </View>
    </SwipeArea>
  );
}

const styles = StyleSheet.create({
  strip: {marginHorizontal: -SPACING_SCALE.lg, marginBottom: -SPACING_SCALE.xs},
  dates: {flexDirection: 'row'},
  date: {flex: 1, alignItems: 'center', gap: SPACING_SCALE.xxs},
  day: {paddingHorizontal: 6},
  weekGrid: {paddingLeft: GRID_LAYOUT.gutterWidth},
  weekList: {paddingHorizontal: SPACING_SCALE.xxs},
});
