/** Returns `peakCount` peaks of `samples`, scaled so that the loudest is 100. */
export function resampleWaveform(
  samples: number[],
  peakCount: number,
): number[] {
  const maxSample = Math.max(0, ...samples) || 1;
  return Array.from({length: peakCount}, (_, index) => {
    const start = Math.floor((index * samples.length) / peakCount);
    const end = Math.floor(((index + 1) * samples.length) / peakCount);
    const peak = Math.max(0, ...samples.slice(start, Math.max(end, start + 1)));
    return Math.round((100 * peak) / maxSample);
  });
}
