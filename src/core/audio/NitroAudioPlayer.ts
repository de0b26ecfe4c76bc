import {createSound} from 'react-native-nitro-sound';
import {AUDIO_PROGRESS_INTERVAL_MS} from './audio.config';
import type {AudioPlayer, Playback, PlaybackRequest} from './AudioPlayer';

/**
 * Owns one native player and runs its commands in order. iOS cannot cancel a download and plays
 * when it completes, so a pause or a stop must wait for the start.
 */
class NitroPlayback implements Playback {
  private readonly sound = createSound();
  private lastCommand: Promise<unknown> = Promise.resolve();
  private state: 'playing' | 'paused' | 'stopped' = 'playing';
  private rate: number;

  constructor(private readonly request: PlaybackRequest) {
    this.rate = request.rate;
    this.sound.setSubscriptionDuration(AUDIO_PROGRESS_INTERVAL_MS / 1000);
    // An event that the native side has already queued can arrive after `stop`.
    this.sound.addPlayBackListener(({currentPosition, duration}) => {
      if (this.state !== 'stopped') {
        request.onProgress({positionMs: currentPosition, durationMs: duration});
      }
    });
    this.sound.addPlaybackEndListener(() => {
      if (this.state !== 'stopped') {
        request.onEnd();
      }
    });
    this.enqueueCommand(async () => {
      await this.sound.startPlayer(request.uri);
      await this.sound.setPlaybackSpeed(request.rate);
      if (request.positionMs > 0) {
        await this.sound.seekToPlayer(request.positionMs);
      }
    });
  }

  pause(): void {
    this.state = 'paused';
    this.enqueueCommand(() => this.sound.pausePlayer());
  }

  resume(): void {
    this.state = 'playing';
    this.enqueueCommand(() => this.sound.resumePlayer());
    this.setRate(this.rate);
  }

  seekTo(positionMs: number): void {
    this.enqueueCommand(() => this.sound.seekToPlayer(positionMs));
  }

  setRate(rate: number): void {
    this.rate = rate;
    // On Android, setting the speed of a paused player starts it.
    if (this.state === 'playing') {
      this.enqueueCommand(() => this.sound.setPlaybackSpeed(rate));
    }
  }

  stop(): void {
    this.state = 'stopped';
    this.sound.removePlayBackListener();
    this.sound.removePlaybackEndListener();
    this.enqueueCommand(() => this.sound.stopPlayer());
  }

  private enqueueCommand(command: () => Promise<unknown>): void {
    this.lastCommand = this.lastCommand.then(command).catch(() => {
      if (this.state !== 'stopped') {
        this.request.onError();
      }
    });
  }
}

export class NitroAudioPlayer implements AudioPlayer {
  startPlayback(request: PlaybackRequest): Playback {
    return new NitroPlayback(request);
  }
}
