import {useRoute} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';

import type {TabRouteParams, TabScreenProps} from '@shared/types';

import type {CalendarView} from '../services/periods';

export interface CalendarSelection {
  view: CalendarView;
  date: string;
  /** Null selects all professionals. */
  professionalId: string | null;
}

/** Each new object scrolls the grid: to `startTime`, or without one to its opening position. */
export interface ScrollRequest {
  startTime?: string;
  /** The column to reveal when the columns scroll. */
  professionalId?: string;
}

/** The selected date follows `today` across midnight until the user chooses another. */
export function useCalendarSelection(today: string) {
  const {params} = useRoute<TabScreenProps<'Calendar'>['route']>();
  const [choices, setChoices] = useState<Partial<CalendarSelection>>({
    date: params?.date,
  });
  const [scrollRequest, setScrollRequest] = useState<ScrollRequest>({});
  const {view = 'day', date = today, professionalId = null} = choices;

  const changeSelection = useCallback(
    (changes: Partial<CalendarSelection>) =>
      setChoices(current => ({...current, ...changes})),
    [],
  );

  /** Without `target`, shows the current time. A filter that would hide `target` switches to its professional. */
  const showTime = useCallback((target?: TabRouteParams['Calendar']) => {
    setChoices(current => ({
      ...current,
      date: target?.date,
      professionalId:
        current.professionalId &&
        (target?.professionalId ?? current.professionalId),
    }));
    setScrollRequest({
      startTime: target?.startTime,
      professionalId: target?.professionalId,
    });
  }, []);

  useEffect(() => {
    if (params) {
      showTime(params);
    }
  }, [params, showTime]);

  return {
    selection: {view, date, professionalId},
    scrollRequest,
    changeSelection,
    showTime,
  };
}
