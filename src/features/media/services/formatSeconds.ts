/** A `totalSeconds` of 84.6 gives "1:24". */
export function formatSeconds(totalSeconds: number): string {
  const seconds = String(Math.floor(totalSeconds % 60)).padStart(2, '0');
  return `${Math.floor(totalSeconds / 60)}:${seconds}`;
}
