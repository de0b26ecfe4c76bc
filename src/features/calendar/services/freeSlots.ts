import {CONTROL_SIZES} from '@shared/constants';

import {getSpanFrame} from './timeAxis';
import type {TimeAxis} from './timeAxis';
import {subtractSpans, WHOLE_DAY} from './wallClock';
import type {MinuteSpan} from './wallClock';

function fitsTouchTarget(span: MinuteSpan, axis: TimeAxis): boolean {
  return getSpanFrame(span, axis).height >= CONTROL_SIZES.touchTarget;
}

/** Splits `span` at each multiple of `slotMinutes` that leaves a touch target on both sides. */
function splitIntoSlots(
  span: MinuteSpan,
  slotMinutes: number,
  axis: TimeAxis,
): MinuteSpan[] {
  const slots: MinuteSpan[] = [];
  let remainingSpan = span;
  const firstMinute = Math.ceil(span.startMinute / slotMinutes) * slotMinutes;
  for (
    let minute = firstMinute;
    minute < span.endMinute;
    minute += slotMinutes
  ) {
    const spanBefore = {...remainingSpan, endMinute: minute};
    const spanAfter = {...remainingSpan, startMinute: minute};
    if (fitsTouchTarget(spanBefore, axis) && fitsTouchTarget(spanAfter, axis)) {
      slots.push(spanBefore);
      remainingSpan = spanAfter;
    }
  }
  return [...slots, remainingSpan];
}

/** Divides the time outside `occupiedSpans` into slots, none of them shorter than a touch target. */
export function getFreeSlots(
  occupiedSpans: MinuteSpan[],
  slotMinutes: number,
  axis: TimeAxis,
): MinuteSpan[] {
  return subtractSpans(WHOLE_DAY, occupiedSpans)
    .filter(span => fitsTouchTarget(span, axis))
    .flatMap(span => splitIntoSlots(span, slotMinutes, axis));
}
