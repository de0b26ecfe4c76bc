import {useTranslation} from 'react-i18next';
import type {Media} from '@core/api/generatedApi';
import {FeedbackPressable} from '@shared/components';
import {useOpenUrl} from '@shared/hooks';
import {useFileSizeFormatter} from '../hooks/useFileSizeFormatter';
import type {Surface} from '../media.config';
import {AttachmentRow} from './AttachmentRow';

interface DocumentLinkProps {
  url: string;
  media: Media;
  surface: Surface;
}

export function DocumentLink({url, media, surface}: DocumentLinkProps) {
  const {t} = useTranslation('media');
  const openUrl = useOpenUrl();
  const formatFileSize = useFileSizeFormatter();
  const {fileName, sizeBytes} = media;
  const details = [
    fileName?.match(/\.(\w{1,5})$/)?.[1].toUpperCase(),
    sizeBytes && formatFileSize(sizeBytes),
  ].filter(Boolean);

  return (
    <FeedbackPressable role="link" onPress={() => openUrl(url)}>
      <AttachmentRow
        icon="file-document-outline"
        title={fileName ?? t('kinds.document')}
        description={details.join(' · ') || t('document.open')}
        surface={surface}
      />
    </FeedbackPressable>
  );
}
