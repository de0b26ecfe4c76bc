import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {FeedbackPressable, MaterialIcon, ThemedText} from '@shared/components';
import {CONTROL_SIZES, RADII, SPACING_SCALE} from '@shared/constants';
import {useFormatters, useIsOffline} from '@shared/hooks';
import {useTheme} from '@shared/theme';
import {
  usePlaybackController,
  usePlaybackRate,
  useTrackState,
} from '../hooks/usePlayback';
import {SURFACE_COLORS, type Surface} from '../media.config';
import type {AudioTrack} from '../services/PlaybackController';
import {SeekBar} from './SeekBar';

const PLAY_BUTTON_SIZE = 32;

interface VoicePlayerProps {
  track: AudioTrack;
  media: {
    durationSec?: number | null;
    waveform?: number[] | null;
    isExternal?: boolean;
  };
  surface: Surface;
  /** Replaces the speed button. */
  trailing?: ReactNode;
}

export function VoicePlayer({
  track,
  media,
  surface,
  trailing,
}: VoicePlayerProps) {
  const {t} = useTranslation('media');
  const {colors} = useTheme();
  const isOffline = useIsOffline();
  const controller = usePlaybackController();
  const {status, positionMs, durationMs} = useTrackState(track.id);
  const rate = `${useFormatters().formatNumber(usePlaybackRate())}×`;
  const {button, buttonIcon, fill, text, secondaryText} =
    SURFACE_COLORS[surface];
  const isPlaying = status === 'playing' || status === 'loading';

  return (
    <>
      <View style={styles.controls}>
        <FeedbackPressable
          aria-label={t(isPlaying ? 'player.pause' : 'player.play')}
          style={styles.touchTarget}
          onPress={() =>
            isPlaying ? controller.pauseTrack() : controller.playTrack(track)
          }>
          <View style={[styles.playButton, {backgroundColor: colors[button]}]}>
            {status === 'loading' ? (
              <ActivityIndicator color={colors[buttonIcon]} />
            ) : (
              <MaterialIcon
                name={isPlaying ? 'pause' : 'play'}
                color={buttonIcon}
              />
            )}
          </View>
        </FeedbackPressable>
        <SeekBar
          waveform={media.waveform ?? []}
          positionMs={positionMs}
          durationMs={durationMs || (media.durationSec ?? 0) * 1000}
          surface={surface}
          onSeek={newPositionMs => controller.seekTrack(track, newPositionMs)}
        />
        {trailing ?? (
          <FeedbackPressable
            aria-label={t('player.speed', {rate})}
            style={styles.touchTarget}
            onPress={() => controller.selectNextRate()}>
            <View style={[styles.rate, {backgroundColor: colors[fill]}]}>
              <ThemedText variant="tag" color={text}>
                {rate}
              </ThemedText>
            </View>
          </FeedbackPressable>
        )}
      </View>
      {status === 'failed' && (
        <ThemedText
          role="alert"
          variant="small"
          color={secondaryText}
          style={styles.failure}>
          {t(
            media.isExternal && !isOffline ? 'states.expired' : 'player.failed',
          )}
        </ThemedText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING_SCALE.xxs,
  },
  touchTarget: {
    minWidth: CONTROL_SIZES.touchTarget,
    height: CONTROL_SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  playButton: {
    width: PLAY_BUTTON_SIZE,
    height: PLAY_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  rate: {
    minWidth: 34,
    alignItems: 'center',
    padding: SPACING_SCALE.xs,
    borderRadius: RADII.pill,
  },
  failure: {maxWidth: 232, paddingHorizontal: 6, paddingBottom: 6},
});
