import {useEffect, useRef, useState} from 'react';
import {useDependencies} from '@core/dependencies';
import {selectSessionUserId} from '@core/session';
import {useAppStore, useCurrentUser} from '@shared/hooks';
import {RECORDING} from '../media.config';
import type {MediaProblem} from '../services/mediaProblem';
import {
  INITIAL_VOICE_PROGRESS,
  recordVoice,
  type RecordingOutcome,
  type VoiceProgress,
} from '../services/recordVoice';
import type {StoredMedia} from '../services/storedMedia';
import {voiceDraftSaved} from '../services/voiceDraftsSlice';
import {useInterruption} from './useInterruption';
import {usePlaybackController} from './usePlayback';

export type RecordingMode = 'idle' | 'held' | 'handsFree';

export interface VoiceRecorderOptions {
  conversationId: string;
  onSend: (media: StoredMedia) => void;
  /** `null` clears the previous problem. */
  onProblem: (problem: MediaProblem | null) => void;
}

export function useVoiceRecorder({
  conversationId,
  onSend,
  onProblem,
}: VoiceRecorderOptions) {
  const dependencies = useDependencies();
  const store = useAppStore();
  const user = useCurrentUser();
  const playback = usePlaybackController();
  const [mode, setMode] = useState<RecordingMode>('idle');
  const [progress, setProgress] = useState(INITIAL_VOICE_PROGRESS);
  /** Set while a recording runs. Only its first call has an effect. */
  const resolveOutcome = useRef<(outcome: RecordingOutcome) => void>(null);

  function finishRecording(outcome: RecordingOutcome) {
    resolveOutcome.current?.(outcome);
  }

  function handleProgress(newProgress: VoiceProgress) {
    setProgress(newProgress);
    if (newProgress.durationMs >= RECORDING.maxDurationMs) {
      finishRecording('saveDraft');
      onProblem({type: 'recordingLimit'});
    }
  }

  async function runRecording(outcome: Promise<RecordingOutcome>) {
    if (!(await dependencies.permissions.requestPermission('microphone'))) {
      onProblem({type: 'permissionDenied', permission: 'microphone'});
      return;
    }
    const media = await recordVoice(dependencies, {
      outcome,
      onProgress: handleProgress,
    });
    // A sign-out also interrupts a recording, which the next user must not receive.
    if (!media || selectSessionUserId(store.getState()) !== user.id) {
      return;
    }
    if ((await outcome) === 'send') {
      onSend(media);
    } else {
      store.dispatch(voiceDraftSaved({conversationId, media}));
    }
  }

  async function startRecording(initialMode: RecordingMode) {
    if (resolveOutcome.current) {
      return;
    }
    playback.stopTrack();
    onProblem(null);
    setProgress(INITIAL_VOICE_PROGRESS);
    setMode(initialMode);
    try {
      await runRecording(
        new Promise(resolve => {
          resolveOutcome.current = resolve;
        }),
      );
    } catch (error) {
      dependencies.crashReporter.recordError(error);
      onProblem({type: 'recordingFailed'});
    }
    resolveOutcome.current = null;
    setMode('idle');
  }

  function continueHandsFree() {
    setMode(current => (current === 'held' ? 'handsFree' : current));
  }

  useInterruption(() => finishRecording('saveDraft'));
  // On iOS, playback takes the audio session from the recorder.
  useEffect(
    () =>
      playback.subscribe(() => {
        if (playback.isPlaying()) {
          resolveOutcome.current?.('saveDraft');
        }
      }),
    [playback],
  );

  return {mode, progress, startRecording, continueHandsFree, finishRecording};
}
