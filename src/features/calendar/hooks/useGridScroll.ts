import {minutesInHour} from 'date-fns/constants';
import {useEffect, useEffectEvent, useLayoutEffect, useRef} from 'react';
import {useWindowDimensions} from 'react-native';
import type {ScrollView, ScrollViewProps} from 'react-native';

import {FLOATING_BUTTON_CLEARANCE} from '@shared/components';
import {useBusiness} from '@shared/hooks';

import {
  getActiveSpan,
  getLastBookingStart,
  getNearestActiveMinute,
} from '../services/activeHours';
import type {Column} from '../services/columnLayout';
import {
  convertMinuteToOffset,
  convertOffsetToMinute,
} from '../services/timeAxis';
import type {TimeAxis} from '../services/timeAxis';
import {getWallClockTime, parseMinuteOfDay} from '../services/wallClock';
import type {ScrollRequest} from './useCalendarSelection';

/** The largest share of the window's height between the top of the grid and the time that it scrolls to. */
const MAX_LEAD_FRACTION = 0.2;

interface GridScrollOptions {
  view: 'day' | 'week';
  columns: Column[];
  axis: TimeAxis;
  scrollRequest: ScrollRequest;
  /** A position depends on the bookings, so `scrollRequest` waits until they have loaded. */
  isLoaded: boolean;
}

/** Returns the props of the grid's vertical ScrollView. The time at its top survives a change of `axis`. */
export function useGridScroll({
  view,
  columns,
  axis,
  scrollRequest,
  isLoaded,
}: GridScrollOptions) {
  const {timezone} = useBusiness();
  const {height: windowHeight} = useWindowDimensions();
  const ref = useRef<ScrollView>(null);
  const position = useRef({minute: 0, offset: 0});
  const viewportHeight = useRef<number>(null);
  const appliedRequest = useRef<ScrollRequest>(null);
  /** The top minute if the grid opened after hours, otherwise null. */
  const afterHoursMinute = useRef<number>(null);

  const scrollToMinute = (minute: number) => {
    const offset = convertMinuteToOffset(minute, axis);
    position.current = {minute, offset};
    ref.current?.scrollTo({y: offset, animated: false});
  };

  const getMinuteAbove = (minute: number, distance: number) =>
    convertOffsetToMinute(axis[minute] - distance, axis);

  /** Prefers the start of the hour before `minute`. */
  const getLeadMinute = (minute: number) =>
    Math.max(
      minute - (minute % minutesInHour) - minutesInHour,
      getMinuteAbove(minute, windowHeight * MAX_LEAD_FRACTION),
    );

  /**
   * Puts `endMinute` just above the floating button, but starts no later than the last booking
   * and no earlier than the active hours.
   */
  const getTopMinuteEndingAt = (endMinute: number) => {
    const visibleHeight =
      (viewportHeight.current ?? windowHeight) - FLOATING_BUTTON_CLEARANCE;
    const topMinute = Math.min(
      getMinuteAbove(endMinute, visibleHeight),
      getLastBookingStart(columns, endMinute),
    );
    return Math.max(topMinute, getActiveSpan(columns).startMinute);
  };

  const scrollToOpeningPosition = () => {
    afterHoursMinute.current = null;
    const now = getWallClockTime(new Date(), timezone);
    const activeMinute = getNearestActiveMinute(columns, now.minute);
    if (!columns.some(column => column.date === now.date)) {
      scrollToMinute(getActiveSpan(columns).startMinute);
    } else if (activeMinute === now.minute) {
      scrollToMinute(getLeadMinute(now.minute));
    } else if (activeMinute > now.minute) {
      scrollToMinute(activeMinute);
    } else {
      afterHoursMinute.current = getTopMinuteEndingAt(activeMinute);
      scrollToMinute(afterHoursMinute.current);
    }
  };

  const scrollToRequestedTime = () => {
    if (scrollRequest.startTime) {
      scrollToMinute(getLeadMinute(parseMinuteOfDay(scrollRequest.startTime)));
    } else {
      scrollToOpeningPosition();
    }
  };

  /** Another date or view keeps the position, unless it is the after-hours one or would show mostly hours off. */
  const shouldKeepPosition = () => {
    const {minute} = position.current;
    if (
      afterHoursMinute.current !== null &&
      Math.abs(minute - afterHoursMinute.current) < 1
    ) {
      return false;
    }
    const {startMinute, endMinute} = getActiveSpan(columns);
    const visibleMinute = minute + minutesInHour;
    return startMinute <= visibleMinute && visibleMinute < endMinute;
  };

  const handleAxisChange = useEffectEvent(() => {
    const {minute, offset} = position.current;
    // An unnecessary `scrollTo` would interrupt the user's scrolling.
    if (Math.abs(convertMinuteToOffset(minute, axis) - offset) >= 1) {
      scrollToMinute(minute);
    }
  });

  const handleSelectionLoad = useEffectEvent(() => {
    if (appliedRequest.current !== scrollRequest) {
      appliedRequest.current = scrollRequest;
      scrollToRequestedTime();
    } else if (!shouldKeepPosition()) {
      scrollToOpeningPosition();
    }
  });

  useLayoutEffect(() => handleAxisChange(), [axis]);

  const firstDate = columns[0].date;
  useEffect(() => {
    if (isLoaded) {
      handleSelectionLoad();
    }
  }, [firstDate, isLoaded, scrollRequest, view]);

  const onLayout: ScrollViewProps['onLayout'] = ({nativeEvent}) => {
    const isFirstLayout = viewportHeight.current === null;
    viewportHeight.current = nativeEvent.layout.height;
    if (isFirstLayout) {
      scrollToRequestedTime();
    }
  };

  const onScroll: ScrollViewProps['onScroll'] = ({nativeEvent}) => {
    const offset = nativeEvent.contentOffset.y;
    position.current = {minute: convertOffsetToMinute(offset, axis), offset};
  };

  return {
    ref,
    scrollEventThrottle: 50,
    onContentSizeChange: () => scrollToMinute(position.current.minute),
    onLayout,
    onScroll,
  };
}
