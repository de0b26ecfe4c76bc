import {useTranslation} from 'react-i18next';
import {Animated, StyleSheet, View} from 'react-native';
import {IconButton, MaterialIcon, ThemedText} from '@shared/components';
import {CONTROL_SIZES, RADII, SPACING_SCALE} from '@shared/constants';
import {createStylesHook} from '@shared/theme';
import {RECORDING} from '../media.config';
import {formatSeconds} from '../services/formatSeconds';
import type {RecordingOutcome, VoiceProgress} from '../services/recordVoice';
import {Waveform} from './Waveform';

interface RecordingBarProps {
  isHandsFree: boolean;
  progress: VoiceProgress;
  slideOffset: Animated.Value;
  onFinish: (outcome: RecordingOutcome) => void;
}

/** Covers the text field during a recording. */
export function RecordingBar({
  isHandsFree,
  progress,
  slideOffset,
  onFinish,
}: RecordingBarProps) {
  const styles = useStyles();
  const {t} = useTranslation('media');
  const interpolateSlide = (outputRange: number[]) =>
    slideOffset.interpolate({
      inputRange: [-RECORDING.cancelDistance, 0],
      outputRange,
    });

  return (
    <View style={[StyleSheet.absoluteFill, styles.bar]}>
      {isHandsFree && (
        <IconButton
          icon="trash-can-outline"
          color="textSecondary"
          label={t('recorder.discard')}
          onPress={() => onFinish('discard')}
        />
      )}
      <View style={[styles.field, !isHandsFree && styles.heldField]}>
        <View style={styles.indicator} />
        <ThemedText tabular role="timer" weight="semibold">
          {formatSeconds(progress.durationMs / 1000)}
        </ThemedText>
        {isHandsFree ? (
          <>
            <View style={styles.fill}>
              <Waveform
                peaks={progress.levels}
                playedRatio={1}
                surface="neutral"
              />
            </View>
            <IconButton
              icon="stop-circle-outline"
              color="error"
              label={t('recorder.stop')}
              style={styles.stopButton}
              onPress={() => onFinish('saveDraft')}
            />
          </>
        ) : (
          <Animated.View
            style={[
              styles.hint,
              {
                opacity: interpolateSlide([0, 1]),
                transform: [{translateX: interpolateSlide([-40, 0])}],
              },
            ]}>
            <MaterialIcon name="chevron-left" size={18} color="textSecondary" />
            <ThemedText
              variant="label"
              color="textSecondary"
              numberOfLines={1}
              style={styles.hintText}>
              {t('recorder.slideToCancel')}
            </ThemedText>
          </Animated.View>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    backgroundColor: colors.card,
  },
  field: {
    flex: 1,
    minHeight: CONTROL_SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING_SCALE.sm,
    paddingLeft: SPACING_SCALE.lg,
    borderRadius: RADII.pill,
    backgroundColor: colors.inputFill,
  },
  heldField: {marginHorizontal: SPACING_SCALE.sm},
  indicator: {
    width: 10,
    height: 10,
    borderRadius: RADII.pill,
    backgroundColor: colors.destructive,
  },
  fill: {flex: 1},
  stopButton: {marginLeft: -SPACING_SCALE.sm},
  hint: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  hintText: {flexShrink: 1},
}));
