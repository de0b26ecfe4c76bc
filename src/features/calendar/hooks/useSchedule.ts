import {useNavigation} from '@react-navigation/native';
import {useEffect, useMemo} from 'react';

import {
  useGetCalendarQuery,
  useListProfessionalsQuery,
} from '@core/api/generatedApi';
import type {Booking, Professional} from '@core/api/generatedApi';
import {useBusiness, useLiveQueryOptions} from '@shared/hooks';

import {
  buildEntries,
  filterVisibleProfessionals,
  isCancelledEntry,
  listCancelledBookings,
} from '../services/entries';
import type {CalendarEntry} from '../services/entries';
import {getLoadedDates, getLoadedRange} from '../services/periods';
import type {CalendarSelection} from './useCalendarSelection';

/** The content of a CalendarSelection. */
export interface Schedule {
  dates: string[];
  professionals: Professional[];
  /** Excludes cancelled bookings, whose slots are free. */
  entries: CalendarEntry[];
  cancelledBookings: Booking[];
  /** The professionals that can be selected or blocked. */
  activeProfessionals: Professional[];
  isLoaded: boolean;
}

export function useSchedule({view, date, professionalId}: CalendarSelection) {
  const navigation = useNavigation();
  const {timezone} = useBusiness();
  const queryOptions = useLiveQueryOptions();
  const {
    currentData: calendar,
    error: calendarError,
    refetch: refetchCalendar,
  } = useGetCalendarQuery(getLoadedRange(view, date), queryOptions);
  const {
    data: professionalList,
    error: professionalsError,
    refetch: refetchProfessionals,
  } = useListProfessionalsQuery(undefined, queryOptions);

  // A change saved on another screen must appear even if its socket event was lost.
  useEffect(
    () => navigation.addListener('focus', refetchCalendar),
    [navigation, refetchCalendar],
  );

  const schedule = useMemo((): Schedule => {
    const isSelected = (id: string) =>
      professionalId === null || id === professionalId;
    const allProfessionals = professionalList?.items ?? [];
    const dates = view === 'day' ? [date] : getLoadedDates(view, date);
    const allEntries = calendar ? buildEntries(calendar, dates, timezone) : [];
    const selectedEntries = allEntries.filter(entry =>
      isSelected(entry.professionalId),
    );
    const entries = selectedEntries.filter(entry => !isCancelledEntry(entry));
    return {
      dates,
      professionals:
        professionalId === null
          ? filterVisibleProfessionals(allProfessionals, entries)
          : allProfessionals.filter(({id}) => isSelected(id)),
      entries,
      cancelledBookings: listCancelledBookings(selectedEntries),
      activeProfessionals: allProfessionals.filter(({active}) => active),
      isLoaded: Boolean(calendar && professionalList),
    };
  }, [calendar, date, professionalId, professionalList, timezone, view]);

  const refetch = () =>
    Promise.all([refetchCalendar(), refetchProfessionals()]);

  return {schedule, error: calendarError ?? professionalsError, refetch};
}
