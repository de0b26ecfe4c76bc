import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet} from 'react-native';
import {FeedbackPressable} from '@shared/components';
import {useIsOffline} from '@shared/hooks';
import type {Surface} from '../media.config';
import {AttachmentRow} from './AttachmentRow';

interface StoryLinkProps {
  uri: string;
  sentAt: string;
  surface: Surface;
}

/** Instagram does not report a story's kind, so one that fails to load as an image opens as a video. */
export function StoryLink({uri, sentAt, surface}: StoryLinkProps) {
  const {t} = useTranslation('media');
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const [isVideo, setIsVideo] = useState(false);

  const handlePress = () =>
    navigation.navigate(isVideo ? 'VideoPlayer' : 'PhotoViewer', {
      uri,
      sentAt,
      isExternal: true,
    });

  return (
    <FeedbackPressable onPress={handlePress}>
      <AttachmentRow
        icon="motion-play-outline"
        title={t('story.title')}
        description={t('story.open')}
        surface={surface}
        thumbnail={
          <Image
            accessibilityIgnoresInvertColors
            testID="story-thumbnail"
            source={{uri}}
            style={StyleSheet.absoluteFill}
            onError={() => setIsVideo(!isOffline)}
          />
        }
      />
    </FeedbackPressable>
  );
}
