import {getISODay, parseISO} from 'date-fns';

import {getApiError, getErrorCode} from '@core/api/apiError';
import type {FreeTime, Professional} from '@core/api/generatedApi';
import type {StackRouteParams} from '@shared/types';

import {CUSTOM_DURATION, DEFAULT_DURATION_MINUTES} from '../bookings.config';

/** `date` and `startTime` are in the business timezone. */
export interface Slot {
  professionalId: string;
  date: string;
  startTime: string | null;
  durationMinutes: number;
}

export type RejectedField = 'professionalId' | 'startTime' | 'phone';

const FIELDS_BY_ERROR_CODE: Record<string, RejectedField | undefined> = {
  professional_inactive: 'professionalId',
  start_in_past: 'startTime',
  nonexistent_local_time: 'startTime',
  invalid_phone: 'phone',
};

function hasWorkHoursOn({workHours}: Professional, date: string): boolean {
  return workHours.some(({weekday}) => weekday === getISODay(parseISO(date)));
}

/** A prefill in the past becomes `today`, without its time. */
export function buildInitialSlot(
  {professionalId, date, startTime}: StackRouteParams['NewBooking'],
  professionals: Professional[],
  today: string,
): Slot {
  const isBookableDate = date !== undefined && date >= today;
  const slotDate = isBookableDate ? date : today;
  const professional =
    professionals.find(({id}) => id === professionalId) ??
    professionals.find(candidate => hasWorkHoursOn(candidate, slotDate)) ??
    professionals[0];
  return {
    professionalId: professional.id,
    date: slotDate,
    startTime: isBookableDate ? (startTime ?? null) : null,
    durationMinutes: DEFAULT_DURATION_MINUTES,
  };
}

/** Includes `currentMinutes`, since a service can have any duration. */
export function getCustomDurations(currentMinutes: number): number[] {
  const {stepMinutes, maxMinutes} = CUSTOM_DURATION;
  const durations = Array.from(
    {length: maxMinutes / stepMinutes},
    (_, index) => (index + 1) * stepMinutes,
  );
  return [...new Set([...durations, currentMinutes])].sort((a, b) => a - b);
}

/** Returns the form field that a failed request's `error` belongs under. */
export function getRejectedField(error: unknown): RejectedField | undefined {
  return FIELDS_BY_ERROR_CODE[getErrorCode(error) ?? ''];
}

export function isOutsideHoursError(error: unknown): boolean {
  return getErrorCode(error) === 'outside_working_hours';
}

/** Returns the nearest free times of a `slot_taken` error, or null for any other `error`. */
export function getAlternativeTimes(error: unknown): FreeTime[] | null {
  const apiError = getApiError(error);
  return apiError?.code === 'slot_taken'
    ? (apiError.details.freeTimes as FreeTime[])
    : null;
}
