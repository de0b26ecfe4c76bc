import {useEffect, useState, type ReactNode} from 'react';
import {useDependencies} from '@core/dependencies';
import {useInterruption} from '../hooks/useInterruption';
import {PlaybackContext} from '../hooks/usePlayback';
import {PlaybackController} from '../services/PlaybackController';

interface PlaybackProviderProps {
  children: ReactNode;
}

/** Shares one audio player among a screen's voice messages. */
export function PlaybackProvider({children}: PlaybackProviderProps) {
  const {audioPlayer} = useDependencies();
  const [controller] = useState(() => new PlaybackController(audioPlayer));

  useEffect(() => () => controller.stopTrack(), [controller]);
  useInterruption(() => controller.pauseTrack());

  return <PlaybackContext value={controller}>{children}</PlaybackContext>;
}
