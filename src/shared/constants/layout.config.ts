export const SPACING_SCALE = {
  xxs: 2,
  xs: 4,
  sm: 8,
  /** Gap between cards. */
  md: 12,
  /** Screen and card padding. */
  lg: 16,
  xl: 20,
  xxl: 24,
} as const;

export const RADII = {
  bubbleCorner: 4,
  block: 8,
  tag: 10,
  tile: 10,
  input: 12,
  card: 16,
  bubble: 18,
  dialog: 20,
  sheet: 24,
  pill: 999,
} as const;

export const CONTROL_SIZES = {
  touchTarget: 44,
  button: 50,
  input: 46,
  chip: 34,
  /** Extends a control of `chip` height to `touchTarget`. */
  chipHitSlop: 5,
  header: 50,
  iconTile: 36,
  avatar: 42,
  floatingButton: 56,
} as const;

/** Spread into a style. */
export const ELEVATIONS = {
  card: {boxShadow: '0 1px 2px rgba(17, 24, 39, 0.06)'},
  raised: {boxShadow: '0 1px 3px rgba(17, 24, 39, 0.16)'},
  primaryButton: {boxShadow: '0 4px 10px rgba(37, 99, 235, 0.24)'},
  floatingButton: {boxShadow: '0 6px 16px rgba(37, 99, 235, 0.36)'},
  overlay: {boxShadow: '0 12px 32px rgba(0, 0, 0, 0.22)'},
} as const;

export const MOTION = {
  spring: {damping: 15, stiffness: 120},
  transitionDurationMs: 220,
  pressedOpacity: 0.7,
  pressedScale: 0.98,
  disabledOpacity: 0.45,
} as const;
