import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {TimeBlock} from '@core/api/generatedApi';
import {
  ErrorPlaceholder,
  FloatingActionButton,
  ScreenContainer,
  ScreenScrollView,
} from '@shared/components';
import {useBusiness, useErrorMessage, useNow} from '@shared/hooks';

import {BlockTimeSheet} from '../components/BlockTimeSheet';
import {CalendarBody} from '../components/CalendarBody';
import {CalendarHeader} from '../components/CalendarHeader';
import {ScheduleNotices} from '../components/ScheduleNotices';
import {TimeBlockDetailSheet} from '../components/TimeBlockDetailSheet';
import {CalendarActionsContext} from '../hooks/useCalendarActions';
import type {CalendarActions} from '../hooks/useCalendarActions';
import {useCalendarLayout} from '../hooks/useCalendarLayout';
import {useCalendarSelection} from '../hooks/useCalendarSelection';
import {useSchedule} from '../hooks/useSchedule';
import {shiftPeriod} from '../services/periods';
import {getDefaultStart} from '../services/timeBlockForm';
import type {TimeBlockPrefill} from '../services/timeBlockForm';
import {getWallClockTime} from '../services/wallClock';

export function CalendarScreen() {
  const {t} = useTranslation('calendar');
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const now = getWallClockTime(useNow(), useBusiness().timezone);
  const today = now.date;

  const {selection, scrollRequest, changeSelection, showTime} =
    useCalendarSelection(today);
  const [timeBlockPrefill, setTimeBlockPrefill] =
    useState<TimeBlockPrefill | null>(null);
  const [openedTimeBlock, setOpenedTimeBlock] = useState<TimeBlock | null>(
    null,
  );
  const {view, date, professionalId} = selection;
  const {schedule, error, refetch} = useSchedule(selection);
  const layout = useCalendarLayout(view, schedule.professionals.length);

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
            onTodayPress={() => showTime()}
            onBlockTimePress={handleBlockTimePress}
          />
        }>
        {error && !schedule.isLoaded ? (
          <ScreenScrollView>
            <ErrorPlaceholder
              title={t('loadError')}
              message={getErrorMessage(error)}
              onRetry={refetch}
            />
          </ScreenScrollView>
        ) : (
          <CalendarBody
            layout={layout}
            schedule={schedule}
            scrollRequest={scrollRequest}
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
          onSaved={showTime}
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
