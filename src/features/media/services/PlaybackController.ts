import type {AudioPlayer, Playback} from '@core/audio/AudioPlayer';
import {PLAYBACK_RATES} from '../media.config';

export interface AudioTrack {
  id: string;
  uri: string;
}

export interface TrackState {
  status: 'idle' | 'loading' | 'playing' | 'paused' | 'failed';
  positionMs: number;
  /** 0 until the player has reported it. */
  durationMs: number;
}

const IDLE_STATE: TrackState = {status: 'idle', positionMs: 0, durationMs: 0};

/** Plays one track at a time. The state is outside the rows, which the thread's list recycles. */
export class PlaybackController {
  private readonly listeners = new Set<() => void>();
  private trackId?: string;
  private state = IDLE_STATE;
  private rateIndex = 0;
  private playback?: Playback;

  constructor(private readonly player: AudioPlayer) {}

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  getTrackState(trackId: string): TrackState {
    return trackId === this.trackId ? this.state : IDLE_STATE;
  }

  getRate(): number {
    return PLAYBACK_RATES[this.rateIndex];
  }

  isPlaying(): boolean {
    return this.state.status === 'loading' || this.state.status === 'playing';
  }

  playTrack(track: AudioTrack): void {
    if (track.id === this.trackId && this.playback) {
      this.playback.resume();
      this.updateState({status: 'playing'});
    } else {
      this.startTrack(track, 0);
    }
  }

  pauseTrack(): void {
    if (this.isPlaying()) {
      this.playback?.pause();
      this.updateState({status: 'paused'});
    }
  }

  /** Seeking in a track that is not loaded plays it from `positionMs`. */
  seekTrack(track: AudioTrack, positionMs: number): void {
    if (track.id === this.trackId && this.playback) {
      this.playback.seekTo(positionMs);
      this.updateState({positionMs});
    } else {
      this.startTrack(track, positionMs);
    }
  }

  stopTrack(): void {
    this.playback?.stop();
    this.playback = undefined;
    this.updateState(IDLE_STATE);
  }

  selectNextRate(): void {
    this.rateIndex = (this.rateIndex + 1) % PLAYBACK_RATES.length;
    this.playback?.setRate(this.getRate());
    this.notifyListeners();
  }

  private startTrack({id, uri}: AudioTrack, positionMs: number): void {
    this.stopTrack();
    this.trackId = id;
    this.updateState({status: 'loading', positionMs});
    this.playback = this.player.startPlayback({
      uri,
      positionMs,
      rate: this.getRate(),
      onProgress: progress => {
        if (this.isPlaying()) {
          this.updateState({status: 'playing', ...progress});
        }
      },
      onEnd: () => this.stopTrack(),
      onError: () => {
        this.stopTrack();
        this.updateState({status: 'failed'});
      },
    });
  }

  private updateState(changes: Partial<TrackState>): void {
    this.state = {...this.state, ...changes};
    this.notifyListeners();
  }

  private notifyListeners(): void {
    this.listeners.forEach(listener => listener());
  }
}
