export interface RecordingProgress {
  durationMs: number;
  /** The input level, from 0 to 1. */
  level: number;
}

export interface RecordedAudio {
  /** A temporary file, which the next recording may overwrite. */
  uri: string;
  mimeType: string;
}

/** Makes one recording at a time. The caller requests the microphone permission first. */
export interface AudioRecorder {
  startRecording(
    onProgress: (progress: RecordingProgress) => void,
  ): Promise<void>;
  stopRecording(): Promise<RecordedAudio>;
  /** Stops and deletes the recording. */
  discardRecording(): Promise<void>;
}
