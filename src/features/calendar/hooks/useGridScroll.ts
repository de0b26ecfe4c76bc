import {minutesInHour} from 'date-fns/constants';
import {useEffect, useEffectEvent, useRef} from 'react';
import {useWindowDimensions} from 'react-native';
import type {ScrollView, ScrollViewProps} from 'react-native';

import {useBusiness} from '@shared/hooks';

import type {Column} from '../services/columnLayout';
import {
  convertMinutesToPoints,
  convertPointsToMinutes,
  getActiveSpan,
} from '../services/gridMetrics';
import {getWallClockTime, parseMinuteOfDay} from '../services/wallClock';
import type {ScrollRequest} from './useCalendarSelection';

/** The largest share of the window's height between the top of the grid and the time that it scrolls to. */
const MAX_LEAD_FRACTION = 0.2;

/** Returns the props of the grid's vertical ScrollView. The time at its top survives a change of `hourHeight`. */
export function useGridScroll(
  columns: Column[],
  hourHeight: number,
  scrollRequest: ScrollRequest,
) {
  const {timezone} = useBusiness();
  const {height: windowHeight} = useWindowDimensions();
  const ref = useRef<ScrollView>(null);
  const topMinute = useRef(0);

  const restoreTopMinute = () =>
    ref.current?.scrollTo({
      y: convertMinutesToPoints(topMinute.current, hourHeight),
      animated: false,
    });

  /** Prefers the start of the hour before `minute`. */
  const getTopMinuteAbove = (minute: number) =>
    Math.max(
      minute - (minute % minutesInHour) - minutesInHour,
      minute -
        convertPointsToMinutes(windowHeight * MAX_LEAD_FRACTION, hourHeight),
      0,
    );

  const scrollToTime = useEffectEvent(({startTime}: ScrollRequest) => {
    const now = getWallClockTime(new Date(), timezone);
    if (startTime) {
      topMinute.current = getTopMinuteAbove(parseMinuteOfDay(startTime));
    } else if (columns.some(column => column.date === now.date)) {
      topMinute.current = getTopMinuteAbove(now.minute);
    } else {
      topMinute.current = getActiveSpan(columns).startMinute;
    }
    restoreTopMinute();
  });

  // The position carries over to another date, unless it would show mostly hours off.
  const handleDateChange = useEffectEvent(() => {
    const {startMinute, endMinute} = getActiveSpan(columns);
    const visibleMinute = topMinute.current + minutesInHour;
    if (visibleMinute < startMinute || visibleMinute >= endMinute) {
      scrollToTime({});
    }
  });

  const firstDate = columns[0].date;
  useEffect(() => handleDateChange(), [firstDate]);
  useEffect(() => scrollToTime(scrollRequest), [scrollRequest]);

  const onScroll: ScrollViewProps['onScroll'] = ({nativeEvent}) => {
    topMinute.current = convertPointsToMinutes(
      nativeEvent.contentOffset.y,
      hourHeight,
    );
  };

  return {
    ref,
    scrollEventThrottle: 50,
    onContentSizeChange: restoreTopMinute,
    onScroll,
  };
}
