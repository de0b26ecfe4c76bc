import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Video from 'react-native-video';
import {MediaLoader} from './MediaLoader';

interface VideoViewProps {
  video: {uri: string; isExternal?: boolean};
  isAutoplayEnabled: boolean;
}

/** A video with the platform's own playback controls. */
export function VideoView({video, isAutoplayEnabled}: VideoViewProps) {
  const {t} = useTranslation('media');
  const isFocused = useIsFocused();

  return (
    <MediaLoader
      failureTitle={t('viewer.videoFailed')}
      isExternal={video.isExternal}>
      {loadHandlers => (
        <Video
          {...loadHandlers}
          controls
          testID="video"
          source={{uri: video.uri}}
          paused={!isAutoplayEnabled || !isFocused}
          resizeMode="contain"
          ignoreSilentSwitch="ignore"
          style={StyleSheet.absoluteFill}
        />
      )}
    </MediaLoader>
  );
}
