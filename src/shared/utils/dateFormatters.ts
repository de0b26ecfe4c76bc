import {
  differenceInCalendarDays,
  format,
  isSameMonth,
  parseISO,
  type Locale,
} from 'date-fns';
import {formatInTimeZone, getTimezoneOffset} from 'date-fns-tz';
import {minutesInDay, minutesInHour} from 'date-fns/constants';
import {enUS} from 'date-fns/locale/en-US';
import {es} from 'date-fns/locale/es';
import {ptBR} from 'date-fns/locale/pt-BR';
import type {TFunction} from 'i18next';
import type {Language} from '../i18n';
import type {RESOURCES} from '../i18n/resources';

/** An instant, or a `yyyy-MM-dd` date that is already in the business timezone. */
export type DateInput = Date | number | string;
export type DateStyle = keyof typeof RESOURCES.en.common.dateFormats;

interface DateFormatterOptions {
  timezone: string;
  language: Language;
  t: TFunction;
}

/** date-fns abbreviates "sábado" without its accent. */
const PT_BR_LOCALE: Locale = {
  ...ptBR,
  localize: {
    ...ptBR.localize,
    day: (day, options) =>
      ptBR.localize.day(day, options).replace('sab', 'sáb'),
  },
};
const DATE_LOCALES = {en: enUS, 'pt-BR': PT_BR_LOCALE, es};
const LOCAL_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const DAYS_IN_WEEK = 7;

/** Returns the `yyyy-MM-dd` date of `value` in `timezone`. */
export function getZonedDate(value: DateInput, timezone: string): string {
  return typeof value === 'string' && LOCAL_DATE_PATTERN.test(value)
    ? value
    : formatInTimeZone(value, timezone, 'yyyy-MM-dd');
}

/**
 * Returns the `HH:mm` time of `instant` in `timezone`. It applies the UTC offset itself,
 * because `formatInTimeZone` shifts a time that daylight saving skips on the device.
 */
export function getZonedTime(instant: DateInput, timezone: string): string {
  const offsetMs = getTimezoneOffset(
    formatInTimeZone(instant, timezone, 'xxx'),
  );
  return new Date(new Date(instant).getTime() + offsetMs)
    .toISOString()
    .slice(11, 16);
}

export function createDateFormatters({
  timezone,
  language,
  t,
}: DateFormatterOptions) {
  function getLocalDate(value: DateInput = Date.now()): string {
    return getZonedDate(value, timezone);
  }

  function getDayOffset(value: DateInput, now: DateInput): number {
    return differenceInCalendarDays(
      parseISO(getLocalDate(value)),
      parseISO(getLocalDate(now)),
    );
  }

  /** "09:30" */
  function formatZonedTime(instant: DateInput): string {
    return getZonedTime(instant, timezone);
  }

  /** "Mon 11 Jan". `dateFormats` in common.json lists the styles. */
  function formatDate(value: DateInput, style: DateStyle = 'medium'): string {
    const text = format(
      parseISO(getLocalDate(value)),
      t(`dateFormats.${style}`),
      {locale: DATE_LOCALES[language]},
    );
    return text.charAt(0).toUpperCase() + text.slice(1);
  }

  /** "2 – 8 Jan" or "28 Dec 2026 – 3 Jan 2027", from two `yyyy-MM-dd` dates. */
  function formatDateRange(
    firstDate: string,
    lastDate: string,
    style: 'short' | 'full' = 'short',
  ): string {
    if (firstDate === lastDate) {
      return formatDate(lastDate, style);
    }
    const start = isSameMonth(parseISO(firstDate), parseISO(lastDate))
      ? parseISO(firstDate).getDate()
      : formatDate(firstDate, style);
    return `${start} – ${formatDate(lastDate, style)}`;
  }

  /** "Mon 11 Jan, 09:30" */
  function formatDateTime(instant: DateInput, style?: DateStyle): string {
    return `${formatDate(instant, style)}, ${formatZonedTime(instant)}`;
  }

  /** "Yesterday", "Today", "Tomorrow", "Mon 11 Jan", or "11 Jan 2025" in another year. */
  function formatRelativeDay(
    value: DateInput,
    now: DateInput = Date.now(),
  ): string {
    switch (getDayOffset(value, now)) {
      case -1:
        return t('days.yesterday');
      case 0:
        return t('days.today');
      case 1:
        return t('days.tomorrow');
    }
    const currentYear = getLocalDate(now).slice(0, 4);
    const isCurrentYear = getLocalDate(value).startsWith(currentYear);
    return formatDate(value, isCurrentYear ? 'medium' : 'full');
  }

  /** "Yesterday, 18:20" */
  function formatRelativeDateTime(instant: DateInput): string {
    return `${formatRelativeDay(instant)}, ${formatZonedTime(instant)}`;
  }

  /** "09:30" today, then "Yesterday", "Mon" within a week, and "11/01/27". */
  function formatListTimestamp(
    instant: DateInput,
    now: DateInput = Date.now(),
  ): string {
    const elapsedDays = -getDayOffset(instant, now);
    if (elapsedDays <= 0) {
      return formatZonedTime(instant);
    }
    if (elapsedDays === 1) {
      return t('days.yesterday');
    }
    return formatDate(
      instant,
      elapsedDays < DAYS_IN_WEEK ? 'weekday' : 'numeric',
    );
  }

  /** "45 min", "1 h 30 min", "2 d 3 h" */
  function formatDuration(totalMinutes: number): string {
    const days = Math.floor(totalMinutes / minutesInDay);
    const hours = Math.floor((totalMinutes % minutesInDay) / minutesInHour);
    const minutes = Math.floor(totalMinutes % minutesInHour);
    if (days > 0) {
      return t(hours ? 'duration.daysHours' : 'duration.days', {days, hours});
    }
    if (hours > 0) {
      return t(minutes ? 'duration.hoursMinutes' : 'duration.hours', {
        hours,
        minutes,
      });
    }
    return t('duration.minutes', {minutes});
  }

  return {
    getLocalDate,
    formatZonedTime,
    formatDate,
    formatDateRange,
    formatDateTime,
    formatRelativeDay,
    formatRelativeDateTime,
    formatListTimestamp,
    formatDuration,
  };
}
