import {useFormatters} from '@shared/hooks';
import {MEGABYTE} from '../media.config';

export function useFileSizeFormatter(): (sizeBytes: number) => string {
  const {formatNumber} = useFormatters();
  // Rounds up, so that a file just over a limit does not show the limit as its size.
  return sizeBytes =>
    sizeBytes < MEGABYTE
      ? `${formatNumber(Math.ceil(sizeBytes / 1024))} KB`
      : `${formatNumber(Math.ceil((10 * sizeBytes) / MEGABYTE) / 10)} MB`;
}
