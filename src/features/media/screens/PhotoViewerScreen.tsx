import {useTranslation} from 'react-i18next';
import {useFormatters} from '@shared/hooks';
import type {StackScreenProps} from '@shared/types';
import {MediaScreenContainer} from '../components/MediaScreenContainer';
import {ZoomablePhoto} from '../components/ZoomablePhoto';

export function PhotoViewerScreen({route}: StackScreenProps<'PhotoViewer'>) {
  const {t} = useTranslation('media');
  const {formatDateTime} = useFormatters();

  return (
    <MediaScreenContainer
      title={t('kinds.image')}
      subtitle={formatDateTime(route.params.sentAt)}>
      <ZoomablePhoto photo={route.params} />
    </MediaScreenContainer>
  );
}
