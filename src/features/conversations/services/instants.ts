interface Versioned {
  updatedAt: string;
}

/** ISO 8601 strings do not sort as text, because the fraction of a second is optional. */
export function compareInstants(first: string, second: string): number {
  return Date.parse(first) - Date.parse(second);
}

/** Responses and socket events can arrive out of order. */
export function isOutdated(incoming: Versioned, cached: Versioned): boolean {
  return compareInstants(incoming.updatedAt, cached.updatedAt) < 0;
}
