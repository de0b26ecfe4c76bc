import {isSameMonth, parseISO} from 'date-fns';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {FLOATING_BUTTON_CLEARANCE, ThemedText} from '@shared/components';
import {SPACING_SCALE} from '@shared/constants';
import {createStylesHook} from '@shared/theme';

import type {Schedule} from '../hooks/useSchedule';
import {splitIntoWeeks} from '../services/periods';
import type {PeriodOffset} from '../services/periods';
import type {DayEmphasis} from './DayNumber';
import {MonthCell} from './MonthCell';
import {SwipeArea} from './SwipeArea';
import {WeekdayLabel} from './WeekdayLabel';

interface MonthGridProps {
  schedule: Schedule;
  selectedDate: string;
  today: string;
  onSwipe: (offset: PeriodOffset) => void;
}

export function MonthGrid({
  schedule,
  selectedDate,
  today,
  onSwipe,
}: MonthGridProps) {
  const styles = useStyles();
  const {t} = useTranslation('calendar');
  const weeks = splitIntoWeeks(schedule.dates);

  const getEmphasis = (date: string): DayEmphasis => {
    if (date === today) {
      return 'filled';
    }
    return isSameMonth(parseISO(date), parseISO(selectedDate))
      ? 'plain'
      : 'muted';
  };

  return (
    <>
      <View aria-hidden style={styles.row}>
        {weeks[0].map(date => (
          <View key={date} style={styles.weekday}>
            <WeekdayLabel date={date} />
          </View>
        ))}
      </View>
      <ScrollView contentContainerStyle={styles.content}>
        <SwipeArea
          testID="period-swipe"
          style={styles.swipeArea}
          onSwipe={onSwipe}>
          {weeks.map(week => (
            <View key={week[0]} style={[styles.row, styles.week]}>
              {week.map(date => (
                <MonthCell
                  key={date}
                  date={date}
                  emphasis={getEmphasis(date)}
                  entries={schedule.entries.filter(
                    entry => entry.date === date,
                  )}
                  isLoading={!schedule.isLoaded}
                />
              ))}
            </View>
          ))}
        </SwipeArea>
        <View style={styles.hint}>
          <ThemedText variant="small" color="textSecondary">
            {t('monthHint')}
          </ThemedText>
        </View>
      </ScrollView>
    </>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  row: {
    flexDirection: 'row',
    paddingHorizontal: SPACING_SCALE.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  weekday: {flex: 1, paddingVertical: 6},
  content: {flexGrow: 1},
  swipeArea: {flexGrow: 1},
  week: {minHeight: 97, flexGrow: 1},
  hint: {
    minHeight: FLOATING_BUTTON_CLEARANCE,
    paddingTop: SPACING_SCALE.sm,
    paddingLeft: SPACING_SCALE.lg,
    paddingRight: FLOATING_BUTTON_CLEARANCE,
  },
}));
