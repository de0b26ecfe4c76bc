import {AUDIO_PROGRESS_INTERVAL_MS} from '@core/audio/audio.config';
import type {
  AudioRecorder,
  RecordedAudio,
  RecordingProgress,
} from '@core/audio/AudioRecorder';

function measureLevel(analyser: AnalyserNode): number {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  return Math.min(1, Math.sqrt(Math.max(0, ...samples)));
}

export class BrowserAudioRecorder implements AudioRecorder {
  private recorder?: MediaRecorder;

  async startRecording(
    onProgress: (progress: RecordingProgress) => void,
  ): Promise<void> {
    const stream = await navigator.mediaDevices.getUserMedia({audio: true});
    const context = new AudioContext();
    const analyser = new AnalyserNode(context, {fftSize: 4096});
    context.createMediaStreamSource(stream).connect(analyser);

    const startedAt = Date.now();
    const timer = setInterval(() => {
      const durationMs = Date.now() - startedAt;
      onProgress({durationMs, level: measureLevel(analyser)});
    }, AUDIO_PROGRESS_INTERVAL_MS);

    this.recorder = new MediaRecorder(stream);
    this.recorder.onstop = () => {
      clearInterval(timer);
      stream.getTracks().forEach(track => track.stop());
      context.close();
    };
    this.recorder.start();
  }

  async stopRecording(): Promise<RecordedAudio> {
    const {recorder} = this;
    if (!recorder) {
      throw new Error('stopRecording was called before startRecording');
    }
    const {data} = await new Promise<BlobEvent>(resolve => {
      recorder.ondataavailable = resolve;
      recorder.stop();
    });
    return {uri: URL.createObjectURL(data), mimeType: data.type};
  }

  async discardRecording(): Promise<void> {
    const {uri} = await this.stopRecording();
    URL.revokeObjectURL(uri);
  }
}
