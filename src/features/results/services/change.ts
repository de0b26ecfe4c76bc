import type {Tone} from '@shared/constants';

export type ChangeDirection = 'up' | 'down' | 'none';

export interface Change {
  direction: ChangeDirection;
  /** The absolute change as a fraction of the previous value. */
  ratio: number;
  tone: Tone;
}

/** A smaller change is displayed as 0%. */
const MIN_CHANGE_RATIO = 0.005;

/** Returns null when a percentage is undefined. Without `goodDirection`, any change is neutral. */
export function getChange(
  value: number | null,
  previousValue: number | null,
  goodDirection?: 'up' | 'down',
): Change | null {
  if (value === null || !previousValue) {
    return null;
  }
  const ratio = Math.abs(value - previousValue) / previousValue;
  if (ratio < MIN_CHANGE_RATIO) {
    return {direction: 'none', ratio, tone: 'neutral'};
  }
  const direction = value > previousValue ? 'up' : 'down';
  if (!goodDirection) {
    return {direction, ratio, tone: 'neutral'};
  }
  return {
    direction,
    ratio,
    tone: direction === goodDirection ? 'success' : 'danger',
  };
}
