import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {FeedbackPressable, MaterialIcon, ThemedText} from '@shared/components';
import {RADII, SPACING_SCALE} from '@shared/constants';
import {useIsOffline} from '@shared/hooks';
import {createStylesHook} from '@shared/theme';
import type {MediaViewerParams} from '@shared/types';
import {formatSeconds} from '../services/formatSeconds';
import {ThumbnailPlaceholder} from './ThumbnailPlaceholder';

interface MediaThumbnailProps {
  kind: 'image' | 'video';
  /** `null` for a video without a poster. */
  thumbnailUri: string | null;
  durationSec?: number | null;
  hasPlayIcon?: boolean;
  viewerParams: MediaViewerParams;
}

/** A photo, or a video's poster, that opens the full-screen viewer. */
export function MediaThumbnail({
  kind,
  thumbnailUri,
  durationSec,
  hasPlayIcon = true,
  viewerParams,
}: MediaThumbnailProps) {
  const styles = useStyles();
  const {t} = useTranslation('media');
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const isVideo = kind === 'video';
  // A new URI or a change of connectivity loads the image again.
  const loadKey = `${thumbnailUri} ${isOffline}`;
  const [failedLoadKey, setFailedLoadKey] = useState<string | null>(null);

  if (failedLoadKey === loadKey) {
    const isExpired = viewerParams.isExternal && !isOffline;
    return (
      <FeedbackPressable
        style={styles.thumbnail}
        onPress={() => setFailedLoadKey(null)}>
        <ThumbnailPlaceholder
          icon={isExpired ? 'timer-off-outline' : 'refresh'}
          message={t(isExpired ? 'states.expired' : 'states.loadFailed')}
        />
      </FeedbackPressable>
    );
  }

  return (
    <FeedbackPressable
      aria-label={t(isVideo ? 'viewer.playVideo' : 'viewer.openPhoto')}
      style={[styles.thumbnail, isVideo && styles.video]}
      onPress={() =>
        navigation.navigate(
          isVideo ? 'VideoPlayer' : 'PhotoViewer',
          viewerParams,
        )
      }>
      {thumbnailUri !== null && (
        <Image
          accessibilityIgnoresInvertColors
          testID="thumbnail"
          source={{uri: thumbnailUri}}
          style={StyleSheet.absoluteFill}
          onError={() => setFailedLoadKey(loadKey)}
        />
      )}
      {isVideo && hasPlayIcon && (
        <View style={styles.playIcon}>
          <MaterialIcon name="play" size={32} color="onPrimary" />
        </View>
      )}
      {durationSec ? (
        <View style={styles.duration}>
          <MaterialIcon name="video" size={14} color="onPrimary" />
          <ThemedText tabular variant="tag" color="onPrimary">
            {formatSeconds(Math.round(durationSec))}
          </ThemedText>
        </View>
      ) : null}
    </FeedbackPressable>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  thumbnail: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  video: {backgroundColor: colors.banner},
  playIcon: {
    padding: 10,
    borderRadius: RADII.pill,
    backgroundColor: colors.mediaOverlay,
  },
  duration: {
    position: 'absolute',
    left: SPACING_SCALE.sm,
    bottom: SPACING_SCALE.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING_SCALE.xs,
    paddingHorizontal: SPACING_SCALE.sm,
    paddingVertical: 3,
    borderRadius: RADII.pill,
    backgroundColor: colors.mediaOverlay,
  },
}));
