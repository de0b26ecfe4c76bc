import {minutesInDay} from 'date-fns/constants';
import {useTranslation} from 'react-i18next';

import type {TimeBlock} from '@core/api/generatedApi';
import {useBusiness, useFormatters} from '@shared/hooks';

import {getWallClockEnd, getWallClockTime} from '../services/wallClock';

/** "Fri 8 Jan, 12:00 – 13:00", "Mon 11 Jan – Fri 15 Jan, all day" and their variants. */
export function useTimeBlockPeriod({start, end}: TimeBlock): string {
  const {t} = useTranslation('calendar');
  const {timezone} = useBusiness();
  const {formatDate, formatDateTime, formatZonedTime} = useFormatters();
  const localStart = getWallClockTime(start, timezone);
  const localEnd = getWallClockEnd(end, timezone);
  const isSingleDay = localStart.date === localEnd.date;

  if (localStart.minute === 0 && localEnd.minute === minutesInDay) {
    const dates = isSingleDay
      ? formatDate(start)
      : `${formatDate(start)} – ${formatDate(localEnd.date)}`;
    return t('timeBlock.wholeDays', {dates});
  }
  return `${formatDateTime(start)} – ${isSingleDay ? formatZonedTime(end) : formatDateTime(end)}`;
}
