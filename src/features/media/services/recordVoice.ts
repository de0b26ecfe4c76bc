import type {AppDependencies} from '@core/dependencies';
import {RECORDING} from '../media.config';
import type {StoredMedia} from './storedMedia';
import {resampleWaveform} from './waveform';

const WAVEFORM_PEAK_COUNT = 48;

export type RecordingOutcome = 'send' | 'saveDraft' | 'discard';

export interface VoiceProgress {
  durationMs: number;
  /** The latest `RECORDING.levelCount` input levels, from 0 to 100. */
  levels: number[];
}

interface RecordVoiceOptions {
  /** Resolving it ends the recording, even if the recorder is still starting. */
  outcome: Promise<RecordingOutcome>;
  onProgress: (progress: VoiceProgress) => void;
}

export const INITIAL_VOICE_PROGRESS: VoiceProgress = {
  durationMs: 0,
  levels: Array<number>(RECORDING.levelCount).fill(0),
};

/** Records into a stored file. Resolves with `null` if it is discarded or too short. */
export async function recordVoice(
  {audioRecorder, fileSystem}: AppDependencies,
  {outcome, onProgress}: RecordVoiceOptions,
): Promise<StoredMedia | null> {
  const allLevels: number[] = [];
  let progress = INITIAL_VOICE_PROGRESS;

  await audioRecorder.startRecording(({durationMs, level}) => {
    allLevels.push(level);
    progress = {durationMs, levels: [...progress.levels.slice(1), level * 100]};
    onProgress(progress);
  });

  const isDiscarded = (await outcome) === 'discard';
  if (isDiscarded || progress.durationMs < RECORDING.minDurationMs) {
    await audioRecorder.discardRecording();
    return null;
  }

  const {uri, mimeType} = await audioRecorder.stopRecording();
  return {
    kind: 'audio',
    fileName: await fileSystem.storeFile(uri),
    mimeType,
    durationSec: Math.round(progress.durationMs / 1000),
    waveform: resampleWaveform(allLevels, WAVEFORM_PEAK_COUNT),
  };
}
