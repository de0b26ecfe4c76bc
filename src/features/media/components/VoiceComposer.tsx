import {useState, type ReactNode} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {SPACING_SCALE} from '@shared/constants';
import {useAppDispatch, useAppSelector} from '@shared/hooks';
import {usePlaybackController} from '../hooks/usePlayback';
import {
  useVoiceRecorder,
  type VoiceRecorderOptions,
} from '../hooks/useVoiceRecorder';
import {
  selectVoiceDraft,
  voiceDraftRemoved,
} from '../services/voiceDraftsSlice';
import {RecordButton} from './RecordButton';
import {RecordingBar} from './RecordingBar';
import {VoiceDraftBar} from './VoiceDraftBar';

interface VoiceComposerProps extends VoiceRecorderOptions {
  /** Replaces the microphone while there is text to send. */
  sendButton?: ReactNode;
  /** The text field and its buttons. */
  children: ReactNode;
}

/** The composer's row: the text field, a running recording, or a recording that awaits sending. */
export function VoiceComposer({
  sendButton,
  children,
  ...options
}: VoiceComposerProps) {
  const {conversationId, onSend, onProblem} = options;
  const dispatch = useAppDispatch();
  const playback = usePlaybackController();
  const recorder = useVoiceRecorder(options);
  const draft = useAppSelector(state =>
    selectVoiceDraft(state, conversationId),
  );
  const [slideOffset] = useState(() => new Animated.Value(0));
  const isRecording = recorder.mode !== 'idle';

  const removeDraft = () => {
    playback.stopTrack();
    onProblem(null);
    dispatch(voiceDraftRemoved({conversationId}));
  };

  if (draft) {
    const handleSend = () => {
      // Queued first, because a file that nothing refers to is deleted.
      onSend(draft);
      removeDraft();
    };
    return (
      <View style={styles.row}>
        <VoiceDraftBar
          draft={draft}
          onSend={handleSend}
          onDelete={removeDraft}
        />
      </View>
    );
  }

  return (
    <View style={styles.row}>
      <View style={styles.fill}>
        {/* Stays mounted, so that the keyboard does not close under a held press. */}
        <View aria-hidden={isRecording} style={styles.input}>
          {children}
        </View>
        {isRecording && (
          <RecordingBar
            isHandsFree={recorder.mode === 'handsFree'}
            progress={recorder.progress}
            slideOffset={slideOffset}
            onFinish={recorder.finishRecording}
          />
        )}
      </View>
      {sendButton && !isRecording ? (
        sendButton
      ) : (
        <RecordButton
          mode={recorder.mode}
          slideOffset={slideOffset}
          onStart={recorder.startRecording}
          onContinueHandsFree={recorder.continueHandsFree}
          onFinish={recorder.finishRecording}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING_SCALE.sm,
    // Aligns the first button's icon, not its touch target, with the screen's padding.
    marginLeft: -SPACING_SCALE.sm,
  },
  fill: {flex: 1},
  input: {flexDirection: 'row', alignItems: 'flex-end'},
});
