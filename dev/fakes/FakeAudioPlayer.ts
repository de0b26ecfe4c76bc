import type {
  AudioPlayer,
  Playback,
  PlaybackRequest,
} from '@core/audio/AudioPlayer';

class FakePlayback implements Playback {
  state: 'playing' | 'paused' | 'stopped' = 'playing';
  positionMs: number;
  rate: number;

  constructor(readonly request: PlaybackRequest) {
    this.positionMs = request.positionMs;
    this.rate = request.rate;
  }

  pause(): void {
    this.state = 'paused';
  }

  resume(): void {
    this.state = 'playing';
  }

  seekTo(positionMs: number): void {
    this.positionMs = positionMs;
  }

  setRate(rate: number): void {
    this.rate = rate;
  }

  stop(): void {
    this.state = 'stopped';
  }
}

export class FakeAudioPlayer implements AudioPlayer {
  readonly playbacks: FakePlayback[] = [];

  startPlayback(request: PlaybackRequest): Playback {
    const playback = new FakePlayback(request);
    this.playbacks.push(playback);
    return playback;
  }
}
