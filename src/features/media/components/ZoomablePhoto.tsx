import {useTranslation} from 'react-i18next';
import {Animated, Image, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {IconButton} from '@shared/components';
import {RADII, SPACING_SCALE} from '@shared/constants';
import {createStylesHook} from '@shared/theme';
import {usePhotoZoom} from '../hooks/usePhotoZoom';
import type {MediaDimensions} from '../services/getThumbnailHeight';
import {MediaLoader} from './MediaLoader';

interface ZoomablePhotoProps {
  photo: MediaDimensions & {uri: string; isExternal?: boolean};
}

export function ZoomablePhoto({photo}: ZoomablePhotoProps) {
  const styles = useStyles();
  const {t} = useTranslation('media');
  const {uri, width, height, isExternal} = photo;
  const {gesture, transform, isZoomed, toggleZoom, handleLayout} = usePhotoZoom(
    width && height ? {width, height} : undefined,
  );

  return (
    <MediaLoader failureTitle={t('viewer.photoFailed')} isExternal={isExternal}>
      {loadHandlers => (
        <>
          <GestureDetector gesture={gesture}>
            <View style={styles.viewport} onLayout={handleLayout}>
              <Animated.View style={[styles.fill, {transform}]}>
                <Image
                  {...loadHandlers}
                  accessible
                  accessibilityIgnoresInvertColors
                  aria-label={t('kinds.image')}
                  source={{uri}}
                  resizeMode="contain"
                  // Android would otherwise decode a local file at the size of the screen.
                  resizeMethod="scale"
                  style={styles.fill}
                />
              </Animated.View>
            </View>
          </GestureDetector>
          <IconButton
            icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
            label={t(isZoomed ? 'viewer.zoomOut' : 'viewer.zoomIn')}
            style={styles.zoomButton}
            onPress={() => toggleZoom()}
          />
        </>
      )}
    </MediaLoader>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  viewport: {flex: 1, overflow: 'hidden'},
  fill: {flex: 1},
  zoomButton: {
    position: 'absolute',
    right: SPACING_SCALE.lg,
    bottom: SPACING_SCALE.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.mediaOverlay,
  },
}));
