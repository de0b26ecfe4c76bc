import {useNavigation, useRoute} from '@react-navigation/native';
import {useCallback, useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {TimeBlock} from '@core/api/generatedApi';
import {
  ErrorPlaceholder,
  FloatingActionButton,
  ScreenContainer,
} from '@shared/components';
import {useBusiness, useErrorMessage, useNow} from '@shared/hooks';
import type {TabScreenProps} from '@shared/types';

import {BlockTimeSheet} from '../components/BlockTimeSheet';
import {CalendarBody} from '../components/CalendarBody';
import {CalendarHeader} from '../components/CalendarHeader';
import {ScheduleNotices} from '../components/ScheduleNotices';
import {TimeBlockDetailSheet} from '../components/TimeBlockDetailSheet';
import {CalendarActionsContext} from '../hooks/useCalendarActions';
import type {CalendarActions} from '../hooks/useCalendarActions';
import {useCalendarLayout} from '../hooks/useCalendarLayout';
import {useSchedule} from '../hooks/useSchedule';
import type {CalendarSelection} from '../hooks/useSchedule';
import {shiftPeriod} from '../services/periods';
import {getDefaultStart} from '../services/timeBlockForm';
import type {TimeBlockPrefill} from '../services/timeBlockForm';
import {getWallClockTime} from '../services/wallClock';

export function CalendarScreen() {
  const {t} = useTranslation('calendar');
  const navigation = useNavigation();
  const {params} = useRoute<TabScreenProps<'Calendar'>['route']>();
  const getErrorMessage = useErrorMessage();
  const now = getWallClockTime(useNow(), useBusiness().timezone);
  const today = now.date;

  const [selection, setSelection] = useState<CalendarSelection>({
    view: 'day',
    date: params?.date ?? today,
    professionalId: null,
  });
  const [timeBlockPrefill, setTimeBlockPrefill] =
    useState<TimeBlockPrefill | null>(null);
  const [openedTimeBlock, setOpenedTimeBlock] = useState<TimeBlock | null>(
    null,
  );
  // A new key remounts the body, which scrolls it to the current time.
  const [bodyKey, setBodyKey] = useState(0);
  const {view, date, professionalId} = selection;
  const {schedule, error, refetch} = useSchedule(selection);
  const layout = useCalendarLayout(view, schedule.professionals.length);

  const changeSelection = useCallback(
    (changes: Partial<CalendarSelection>) =>
      setSelection(current => ({...current, ...changes})),
    [],
  );

  useEffect(() => {
    if (params) {
      changeSelection({date: params.date});
    }
  }, [changeSelection, params]);

  const actions = useMemo(
    (): CalendarActions => ({
      startBooking: prefill =>
        navigation.navigate('NewBooking', {
          professionalId: professionalId ?? undefined,
          ...prefill,
        }),
      openBooking: bookingId =>
        navigation.navigate('BookingDetail', {bookingId}),
      startTimeBlock: setTimeBlockPrefill,
      openTimeBlock: setOpenedTimeBlock,
      openDay: dayDate => changeSelection({view: 'day', date: dayDate}),
    }),
    [changeSelection, navigation, professionalId],
  );

  const handleTodayPress = () => {
    changeSelection({date: today});
    setBodyKey(bodyKey + 1);
  };

  const handleBlockTimePress = () =>
    setTimeBlockPrefill({
      professionalId: professionalId ?? schedule.activeProfessionals[0].id,
      ...getDefaultStart(date, now),
    });

  return (
    <CalendarActionsContext value={actions}>
      <ScreenContainer
        isTab
        background="card"
        header={
          <CalendarHeader
            selection={selection}
            layout={layout}
            schedule={schedule}
            today={today}
            onSelectionChange={changeSelection}
            onTodayPress={handleTodayPress}
            onBlockTimePress={handleBlockTimePress}
          />
        }>
        {error && !schedule.isLoaded ? (
          <ErrorPlaceholder
            title={t('loadError')}
            message={getErrorMessage(error)}
            onRetry={refetch}
          />
        ) : (
          <CalendarBody
            key={bodyKey}
            layout={layout}
            schedule={schedule}
            selectedDate={date}
            today={today}
            onSwipe={offset =>
              changeSelection({date: shiftPeriod(view, date, offset)})
            }
          />
        )}
        {schedule.isLoaded && schedule.activeProfessionals.length > 0 && (
          <>
            <ScheduleNotices schedule={schedule} />
            <FloatingActionButton
              label={t('newBooking')}
              onPress={() =>
                actions.startBooking({date: date < today ? today : date})
              }
            />
          </>
        )}
      </ScreenContainer>
      {timeBlockPrefill && (
        <BlockTimeSheet
          prefill={timeBlockPrefill}
          professionals={schedule.activeProfessionals}
          onSaved={savedDate => changeSelection({date: savedDate})}
          onClose={() => setTimeBlockPrefill(null)}
        />
      )}
      {openedTimeBlock && (
        <TimeBlockDetailSheet
          timeBlock={openedTimeBlock}
          professionals={schedule.professionals}
          onClose={() => setOpenedTimeBlock(null)}
        />
      )}
    </CalendarActionsContext>
  );
}
