import type {Theme, ToneColors} from '@shared/constants';

const HONORIFIC_PATTERN = /^(dr|dra|sr|sra|mr|mrs|ms|prof|profa)\.?\s+/i;

/** Returns the first letters of the first and last words, or '' if `name` has no letters. */
export function getInitials(name: string): string {
  const [firstLetter = '', ...otherLetters] = name
    .trim()
    .replace(HONORIFIC_PATTERN, '')
    .split(/\s+/)
    .flatMap(word => word.match(/\p{L}/u) ?? []);
  return [firstLetter, ...otherLetters.slice(-1)].join('').toUpperCase();
}

/** The same `name` has the same tint on every screen. */
export function getAvatarTint({avatarTints}: Theme, name: string): ToneColors {
  const checksum = [...name].reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return avatarTints[checksum % avatarTints.length];
}
