import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  StyleSheet,
  View,
  type AccessibilityActionEvent,
  type GestureResponderEvent,
} from 'react-native';
import {useLayoutWidth} from '@shared/components';
import {CONTROL_SIZES} from '@shared/constants';
import {clampValue} from '@shared/utils/clampValue';
import type {Surface} from '../media.config';
import {formatSeconds} from '../services/formatSeconds';
import {resampleWaveform} from '../services/waveform';
import {Waveform} from './Waveform';

const BAR_COUNT = 28;
const SEEK_STEP_MS = 5_000;

interface SeekBarProps {
  waveform: number[];
  positionMs: number;
  /** 0 if unknown. */
  durationMs: number;
  surface: Surface;
  onSeek: (positionMs: number) => void;
}

export function SeekBar({
  waveform,
  positionMs,
  durationMs,
  surface,
  onSeek,
}: SeekBarProps) {
  const {t} = useTranslation('media');
  const [width, handleLayout] = useLayoutWidth();
  const [draggedRatio, setDraggedRatio] = useState<number | null>(null);
  const playedRatio = durationMs > 0 ? positionMs / durationMs : 0;

  const getTouchRatio = (event: GestureResponderEvent) =>
    clampValue(event.nativeEvent.locationX / width, 0, 1);

  const handleRelease = (event: GestureResponderEvent) => {
    onSeek(getTouchRatio(event) * durationMs);
    setDraggedRatio(null);
  };

  const handleAccessibilityAction = (event: AccessibilityActionEvent) => {
    const direction = event.nativeEvent.actionName === 'increment' ? 1 : -1;
    onSeek(clampValue(positionMs + direction * SEEK_STEP_MS, 0, durationMs));
  };

  return (
    <View
      accessible
      // iOS does not make a view with role="slider" adjustable.
      accessibilityRole="adjustable"
      aria-label={t('player.position')}
      aria-valuetext={t('player.positionValue', {
        position: formatSeconds(positionMs / 1000),
        duration: formatSeconds(durationMs / 1000),
      })}
      accessibilityActions={[{name: 'increment'}, {name: 'decrement'}]}
      style={styles.seekBar}
      onAccessibilityAction={handleAccessibilityAction}
      onLayout={handleLayout}
      onStartShouldSetResponder={() => true}
      onResponderMove={event => setDraggedRatio(getTouchRatio(event))}
      onResponderRelease={handleRelease}
      onResponderTerminate={() => setDraggedRatio(null)}>
      <Waveform
        peaks={resampleWaveform(waveform, BAR_COUNT)}
        playedRatio={draggedRatio ?? playedRatio}
        surface={surface}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  seekBar: {
    width: 140,
    flexGrow: 1,
    flexShrink: 1,
    height: CONTROL_SIZES.touchTarget,
    justifyContent: 'center',
  },
});
