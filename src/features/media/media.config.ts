export const MEGABYTE = 1024 * 1024;

export const MAX_UPLOAD_BYTES = {image: 5 * MEGABYTE, video: 16 * MEGABYTE};

export const RECORDING = {
  minDurationMs: 500,
  maxDurationMs: 5 * 60_000,
  /** A shorter press of the microphone starts a hands-free recording. */
  holdThresholdMs: 350,
  /** How far to the left, in points, a held press slides to cancel. */
  cancelDistance: 100,
  /** The number of recent input levels on screen. */
  levelCount: 32,
};

export const PLAYBACK_RATES = [1, 1.5, 2];

/** The width fits a bubble on a screen of 320 points. */
export const THUMBNAIL_SIZE = {width: 220, minHeight: 124, maxHeight: 280};

export const PHOTO_ZOOM = {maxScale: 5, doubleTapScale: 2.5};

/** The theme colors of media controls, by the background that they are drawn on. */
export const SURFACE_COLORS = {
  neutral: {
    text: 'text',
    secondaryText: 'textSecondary',
    button: 'primary',
    buttonIcon: 'onPrimary',
    accent: 'link',
    track: 'borderStrong',
    fill: 'inputFill',
  },
  primary: {
    text: 'onPrimary',
    secondaryText: 'onPrimarySecondary',
    button: 'onPrimary',
    buttonIcon: 'primary',
    accent: 'onPrimary',
    track: 'onPrimaryTrack',
    fill: 'onPrimaryFill',
  },
} as const;

export type Surface = keyof typeof SURFACE_COLORS;
