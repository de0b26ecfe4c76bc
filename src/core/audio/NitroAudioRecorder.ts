import {CachesDirectoryPath, unlink} from '@dr.pogodin/react-native-fs';
import {Sound, type AudioSet} from 'react-native-nitro-sound';
import {AUDIO_PROGRESS_INTERVAL_MS} from './audio.config';
import type {
  AudioRecorder,
  RecordedAudio,
  RecordingProgress,
} from './AudioRecorder';

/** A path, because neither platform's recorder accepts a file:// URI. */
const RECORDING_PATH = `${CachesDirectoryPath}/recording.m4a`;

/** Both platforms default to AAC in MP4. Five minutes take 2.4 MB. */
const VOICE_SETTINGS: AudioSet = {
  AudioChannels: 1,
  AudioSamplingRate: 44_100,
  AudioEncodingBitRate: 64_000,
};

const SILENCE_DECIBELS = -50;

function convertToLevel(decibels = SILENCE_DECIBELS): number {
  return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS));
}

export class NitroAudioRecorder implements AudioRecorder {
  async startRecording(
    onProgress: (progress: RecordingProgress) => void,
  ): Promise<void> {
    const isMeteringEnabled = true;
    Sound.setSubscriptionDuration(AUDIO_PROGRESS_INTERVAL_MS / 1000);
    Sound.addRecordBackListener(({currentPosition, currentMetering}) =>
      onProgress({
        durationMs: currentPosition,
        level: convertToLevel(currentMetering),
      }),
    );
    await Sound.startRecorder(
      RECORDING_PATH,
      VOICE_SETTINGS,
      isMeteringEnabled,
    );
  }

  async stopRecording(): Promise<RecordedAudio> {
    Sound.removeRecordBackListener();
    return {uri: await Sound.stopRecorder(), mimeType: 'audio/mp4'};
  }

  async discardRecording(): Promise<void> {
    try {
      await this.stopRecording();
    } catch {
      // Android rejects a stop before the first audio frame, but releases the recorder.
    }
    await unlink(RECORDING_PATH);
  }
}
