import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {
  IconButton,
  SegmentedControl,
  TabHeader,
  TextButton,
} from '@shared/components';
import {SPACING_SCALE} from '@shared/constants';

import type {CalendarLayout} from '../hooks/useCalendarLayout';
import type {CalendarSelection} from '../hooks/useCalendarSelection';
import type {Schedule} from '../hooks/useSchedule';
import {CALENDAR_VIEWS} from '../services/periods';
import {PeriodNavigator} from './PeriodNavigator';
import {ProfessionalPicker} from './ProfessionalPicker';
import {WeekStrip} from './WeekStrip';

interface CalendarHeaderProps {
  selection: CalendarSelection;
  layout: CalendarLayout;
  schedule: Schedule;
  today: string;
  onSelectionChange: (changes: Partial<CalendarSelection>) => void;
  onTodayPress: () => void;
  onBlockTimePress: () => void;
}

export function CalendarHeader({
  selection,
  layout,
  schedule,
  today,
  onSelectionChange,
  onTodayPress,
  onBlockTimePress,
}: CalendarHeaderProps) {
  const {t} = useTranslation('calendar');
  const navigation = useNavigation();
  const handleDateChange = (date: string) => onSelectionChange({date});

  return (
    <TabHeader
      leading={
        <TextButton
          label={t('today')}
          style={styles.today}
          onPress={onTodayPress}
        />
      }
      titleContent={
        <PeriodNavigator
          view={selection.view}
          date={selection.date}
          onDateChange={handleDateChange}
        />
      }
      trailing={
        <View style={styles.actions}>
          <IconButton
            icon="magnify"
            label={t('searchClients')}
            onPress={() => navigation.navigate('ClientSearch')}
          />
          <IconButton
            icon="calendar-lock-outline"
            label={t('blockTime.title')}
            disabled={schedule.activeProfessionals.length === 0}
            onPress={onBlockTimePress}
          />
        </View>
      }>
      <View style={styles.filters}>
        <ProfessionalPicker
          professionals={schedule.activeProfessionals}
          selectedProfessional={schedule.professionals.find(
            ({id}) => id === selection.professionalId,
          )}
          onChange={professionalId => onSelectionChange({professionalId})}
        />
        <SegmentedControl
          options={CALENDAR_VIEWS.map(view => ({
            value: view,
            label: t(`views.${view}`),
          }))}
          value={selection.view}
          style={styles.views}
          onChange={view => onSelectionChange({view})}
        />
      </View>
      {layout !== 'month' && (
        <WeekStrip
          layout={layout}
          selectedDate={selection.date}
          today={today}
          onDateChange={handleDateChange}
        />
      )}
    </TabHeader>
  );
}

const styles = StyleSheet.create({
  today: {alignItems: 'flex-start'},
  // The margin aligns the last icon, not its touch target, with the screen padding.
  actions: {flexDirection: 'row', marginRight: -10},
  filters: {flexDirection: 'row', alignItems: 'center', gap: SPACING_SCALE.sm},
  views: {flex: 1},
});
