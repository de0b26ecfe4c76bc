export const CLIENT_LIMITS = {
  minNameLength: 2,
  maxNameLength: 80,
  maxNoteLength: 10_000,
  maxSearchLength: 100,
};

export const COLLAPSED_BOOKING_COUNT = 5;
