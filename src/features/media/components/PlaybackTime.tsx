import {useTrackState} from '../hooks/usePlayback';
import {formatSeconds} from '../services/formatSeconds';

interface PlaybackTimeProps {
  trackId: string;
  durationSec?: number | null;
  /** Follows the time, if there is one. */
  suffix?: string;
}

/** Content for a Text: the position of a track that has started, otherwise its duration. */
export function PlaybackTime({
  trackId,
  durationSec,
  suffix = '',
}: PlaybackTimeProps) {
  const {positionMs} = useTrackState(trackId);
  const seconds = positionMs > 0 ? positionMs / 1000 : durationSec;
  return seconds ? formatSeconds(seconds) + suffix : null;
}
