import {daysInWeek} from 'date-fns/constants';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {EmptyPlaceholder} from '@shared/components';

import type {CalendarLayout} from '../hooks/useCalendarLayout';
import type {ScrollRequest} from '../hooks/useCalendarSelection';
import type {Schedule} from '../hooks/useSchedule';
import type {PeriodOffset} from '../services/periods';
import {CalendarSkeleton} from './CalendarSkeleton';
import {MonthGrid} from './MonthGrid';
import {SwipeArea} from './SwipeArea';
import {TimeGrid} from './TimeGrid';
import {WeekList} from './WeekList';

const DAY_SKELETON_COLUMN_COUNT = 3;

interface CalendarBodyProps {
  layout: CalendarLayout;
  schedule: Schedule;
  scrollRequest: ScrollRequest;
  selectedDate: string;
  today: string;
  onSwipe: (offset: PeriodOffset) => void;
}

export function CalendarBody({
  layout,
  schedule,
  scrollRequest,
  selectedDate,
  today,
  onSwipe,
}: CalendarBodyProps) {
  const {t} = useTranslation(['calendar', 'components']);
  const hasProfessionals = schedule.professionals.length > 0;
  // The month grid draws its own placeholders under its dates.
  const isMonthGridShown = layout === 'month' && hasProfessionals;

  const renderLayout = () => {
    if (!hasProfessionals) {
      return (
        <EmptyPlaceholder
          icon="account-multiple-outline"
          title={t('noProfessionals.title')}
          message={t('noProfessionals.message')}
        />
      );
    }
    switch (layout) {
      case 'day':
      case 'weekGrid':
        return (
          <TimeGrid
            view={layout === 'day' ? 'day' : 'week'}
            schedule={schedule}
            scrollRequest={scrollRequest}
            onSwipe={onSwipe}
          />
        );
      case 'weekList':
        return (
          <SwipeArea
            testID="period-swipe"
            style={styles.fill}
            onSwipe={onSwipe}>
            <WeekList schedule={schedule} />
          </SwipeArea>
        );
      case 'month':
        return (
          <MonthGrid
            schedule={schedule}
            selectedDate={selectedDate}
            today={today}
            onSwipe={onSwipe}
          />
        );
    }
  };

  return (
    <>
      <View aria-hidden={!schedule.isLoaded} style={styles.fill}>
        {renderLayout()}
      </View>
      {!schedule.isLoaded && (
        <View
          accessible
          role="progressbar"
          aria-label={t('components:loading')}
          style={StyleSheet.absoluteFill}>
          {!isMonthGridShown && (
            <CalendarSkeleton
              columnCount={
                layout === 'day' ? DAY_SKELETON_COLUMN_COUNT : daysInWeek
              }
            />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
