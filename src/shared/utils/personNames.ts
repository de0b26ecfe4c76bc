import type {Booking} from '@core/api/generatedApi';

const HONORIFIC_PATTERN = /^(dr|dra|sr|sra|mr|mrs|ms|prof|profa)\.?$/i;

function splitName(name: string): {honorifics: string[]; words: string[]} {
  const words = name.trim().split(/\s+/);
  const honorificCount =
    words.length > 1 && HONORIFIC_PATTERN.test(words[0]) ? 1 : 0;
  return {
    honorifics: words.slice(0, honorificCount),
    words: words.slice(honorificCount).filter(word => /\p{L}/u.test(word)),
  };
}

/** Returns the first letters of the first and last words, or '' if `name` has no letters. */
export function getInitials(name: string): string {
  const [firstLetter = '', ...otherLetters] = splitName(name).words.flatMap(
    word => word.match(/\p{L}/u) ?? [],
  );
  return [firstLetter, ...otherLetters.slice(-1)].join('').toUpperCase();
}

/** "Dr. Paula Reis" gives "Dr. Paula", and "Rita Souza" gives "Rita". */
export function getShortName(name: string): string {
  const {honorifics, words} = splitName(name);
  return words.length > 0 ? [...honorifics, words[0]].join(' ') : name;
}

/** The name of the person who attends `booking`, who may not be its client. */
export function getAttendeeName(
  booking: Pick<Booking, 'attendeeName' | 'client'>,
): string {
  return booking.attendeeName ?? booking.client.name;
}
