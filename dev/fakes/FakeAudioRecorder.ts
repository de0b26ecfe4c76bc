import {AUDIO_PROGRESS_INTERVAL_MS} from '@core/audio/audio.config';
import type {
  AudioRecorder,
  RecordedAudio,
  RecordingProgress,
} from '@core/audio/AudioRecorder';

export class FakeAudioRecorder implements AudioRecorder {
  isRecording = false;
  isMicrophoneBusy = false;
  private timer?: ReturnType<typeof setInterval>;

  async startRecording(
    onProgress: (progress: RecordingProgress) => void,
  ): Promise<void> {
    if (this.isMicrophoneBusy || this.isRecording) {
      throw new Error('microphone is in use');
    }
    const startedAt = Date.now();
    this.isRecording = true;
    this.timer = setInterval(
      () => onProgress({durationMs: Date.now() - startedAt, level: 0.5}),
      AUDIO_PROGRESS_INTERVAL_MS,
    );
  }

  async stopRecording(): Promise<RecordedAudio> {
    clearInterval(this.timer);
    this.isRecording = false;
    return {uri: 'file:///cache/recording.m4a', mimeType: 'audio/mp4'};
  }

  async discardRecording(): Promise<void> {
    await this.stopRecording();
  }
}
