import {useTranslation} from 'react-i18next';
import {useFormatters} from '@shared/hooks';
import type {StackScreenProps} from '@shared/types';
import {MediaScreenContainer} from '../components/MediaScreenContainer';
import {VideoView} from '../components/VideoView';

export function VideoPlayerScreen({route}: StackScreenProps<'VideoPlayer'>) {
  const {t} = useTranslation('media');
  const {formatDateTime} = useFormatters();

  return (
    <MediaScreenContainer
      title={t('kinds.video')}
      subtitle={formatDateTime(route.params.sentAt)}>
      <VideoView isAutoplayEnabled video={route.params} />
    </MediaScreenContainer>
  );
}
