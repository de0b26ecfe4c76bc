import type {SavedReply} from '@core/api/generatedApi';

function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Returns the replies whose title or text has every word of `search`, ignoring case and accents. */
export function searchSavedReplies(
  savedReplies: SavedReply[],
  search: string,
): SavedReply[] {
  const words = normalizeText(search).split(/\s+/);
  return savedReplies.filter(({title, text}) => {
    const content = normalizeText(`${title} ${text}`);
    return words.every(word => content.includes(word));
  });
}
