import {createContext, useContext, useSyncExternalStore} from 'react';
import type {
  PlaybackController,
  TrackState,
} from '../services/PlaybackController';

export const PlaybackContext = createContext<PlaybackController | null>(null);

export function usePlaybackController(): PlaybackController {
  const controller = useContext(PlaybackContext);
  if (!controller) {
    throw new Error('usePlaybackController requires a PlaybackProvider');
  }
  return controller;
}

export function useTrackState(trackId: string): TrackState {
  const controller = usePlaybackController();
  return useSyncExternalStore(controller.subscribe, () =>
    controller.getTrackState(trackId),
  );
}

export function usePlaybackRate(): number {
  const controller = usePlaybackController();
  return useSyncExternalStore(controller.subscribe, () => controller.getRate());
}
