export interface PlaybackProgress {
  positionMs: number;
  durationMs: number;
}

export interface PlaybackRequest {
  uri: string;
  positionMs: number;
  rate: number;
  onProgress: (progress: PlaybackProgress) => void;
  onEnd: () => void;
  onError: () => void;
}

/** Commands may be given while the file loads. A failed one is reported to `onError`. */
export interface Playback {
  pause(): void;
  resume(): void;
  seekTo(positionMs: number): void;
  setRate(rate: number): void;
  /** Releases the player. No callback of the request is called afterwards. */
  stop(): void;
}

export interface AudioPlayer {
  startPlayback(request: PlaybackRequest): Playback;
}
