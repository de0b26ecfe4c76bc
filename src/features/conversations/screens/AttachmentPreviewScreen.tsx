import {useTranslation} from 'react-i18next';
import {
  MediaScreenContainer,
  useFileSizeFormatter,
  VideoView,
  ZoomablePhoto,
} from '@features/media';
import type {StackScreenProps} from '@shared/types';
import {CaptionComposer} from '../components/CaptionComposer';
import {useConversation} from '../hooks/useConversation';

/** A pushed screen, because iOS cannot present a modal while its photo picker is still closing. */
export function AttachmentPreviewScreen({
  route,
}: StackScreenProps<'AttachmentPreview'>) {
  const {conversationId, media} = route.params;
  const {t} = useTranslation('media');
  const formatFileSize = useFileSizeFormatter();
  const {conversation} = useConversation(conversationId);

  return (
    <MediaScreenContainer
      title={t('preview.title', {name: conversation?.client.name})}
      subtitle={`${t(`kinds.${media.kind}`)} · ${formatFileSize(media.sizeBytes)}`}
      footer={
        conversation && (
          <CaptionComposer conversation={conversation} media={media} />
        )
      }>
      {media.kind === 'image' ? (
        <ZoomablePhoto photo={media} />
      ) : (
        <VideoView video={media} isAutoplayEnabled={false} />
      )}
    </MediaScreenContainer>
  );
}
