import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type Animated, type GestureResponderEvent} from 'react-native';
import {MaterialIcon} from '@shared/components';
import {CONTROL_SIZES, ELEVATIONS, RADII} from '@shared/constants';
import {createStylesHook} from '@shared/theme';
import type {RecordingMode} from '../hooks/useVoiceRecorder';
import {RECORDING} from '../media.config';
import type {RecordingOutcome} from '../services/recordVoice';

interface RecordButtonProps {
  mode: RecordingMode;
  /** Receives the horizontal offset of a held press. */
  slideOffset: Animated.Value;
  onStart: (mode: RecordingMode) => void;
  onContinueHandsFree: () => void;
  onFinish: (outcome: RecordingOutcome) => void;
}

/**
 * Hold to record and release to send. A tap, or a screen reader's activation, records
 * hands-free until the next one.
 */
export function RecordButton({
  mode,
  slideOffset,
  onStart,
  onContinueHandsFree,
  onFinish,
}: RecordButtonProps) {
  const styles = useStyles();
  const {t} = useTranslation('media');
  const press = useRef({startX: 0, startedAt: 0});
  const isHandsFree = mode === 'handsFree';

  const handleGrant = (event: GestureResponderEvent) => {
    press.current = {startX: event.nativeEvent.pageX, startedAt: Date.now()};
    slideOffset.setValue(0);
    if (mode === 'idle') {
      onStart('held');
    }
  };

  const handleMove = (event: GestureResponderEvent) => {
    const distance = press.current.startX - event.nativeEvent.pageX;
    slideOffset.setValue(-Math.max(0, distance));
    if (!isHandsFree && distance >= RECORDING.cancelDistance) {
      onFinish('discard');
    }
  };

  const handleRelease = () => {
    const pressDurationMs = Date.now() - press.current.startedAt;
    if (isHandsFree || pressDurationMs >= RECORDING.holdThresholdMs) {
      onFinish('send');
    } else {
      onContinueHandsFree();
    }
  };

  const handleActivate = () =>
    mode === 'idle' ? onStart('handsFree') : onFinish('send');

  return (
    <View
      accessible
      role="button"
      aria-label={t(isHandsFree ? 'recorder.send' : 'recorder.record')}
      // TalkBack performs the action, and VoiceOver calls `onAccessibilityTap`.
      accessibilityActions={[{name: 'activate'}]}
      style={[styles.button, mode === 'held' && styles.held]}
      onAccessibilityAction={handleActivate}
      onAccessibilityTap={handleActivate}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handleGrant}
      onResponderMove={handleMove}
      onResponderRelease={handleRelease}
      onResponderTerminate={() => onFinish('saveDraft')}>
      <MaterialIcon
        name={isHandsFree ? 'send' : 'microphone'}
        size={isHandsFree ? 20 : 22}
        color="onPrimary"
      />
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  button: {
    width: CONTROL_SIZES.touchTarget,
    height: CONTROL_SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
    pointerEvents: 'box-only',
    ...ELEVATIONS.primaryButton,
  },
  // Large enough to be seen around a thumb.
  held: {transform: [{scale: 1.35}]},
}));
