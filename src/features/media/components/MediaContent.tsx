import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Media} from '@core/api/generatedApi';
import type {Surface} from '../media.config';
import {AttachmentRow} from './AttachmentRow';
import {BubbleVoicePlayer} from './BubbleVoicePlayer';
import {DocumentLink} from './DocumentLink';
import {MediaThumbnail} from './MediaThumbnail';
import {ThumbnailFrame} from './ThumbnailFrame';
import {ThumbnailPlaceholder} from './ThumbnailPlaceholder';

const FAILURE_ICONS = {
  image: 'image-off-outline',
  video: 'video-off-outline',
  audio: 'microphone-off',
  document: 'file-alert-outline',
} as const;

interface MediaContentProps {
  media: Media;
  sentAt: string;
  surface: Surface;
  caption?: ReactNode;
}

/** The content of a bubble whose file the server has, or is still receiving. */
export function MediaContent({
  media,
  sentAt,
  surface,
  caption,
}: MediaContentProps) {
  const {t} = useTranslation('media');
  const {id, kind, state, width, height, isExternal, url: uri} = media;
  const isProcessing = state === 'processing';
  const statusText = t(
    isProcessing
      ? 'states.processing'
      : `states.${media.failureReason ?? 'unavailable'}`,
  );

  if (kind === 'image' || kind === 'video') {
    return (
      // The list recycles rows. The key discards the previous row's height and image.
      <ThumbnailFrame key={id} dimensions={media} caption={caption}>
        {uri === null ? (
          <ThumbnailPlaceholder
            icon={isProcessing ? undefined : FAILURE_ICONS[kind]}
            message={statusText}
          />
        ) : (
          <MediaThumbnail
            kind={kind}
            thumbnailUri={media.thumbnailUrl ?? (kind === 'image' ? uri : null)}
            durationSec={media.durationSec}
            viewerParams={{uri, sentAt, width, height, isExternal}}
          />
        )}
      </ThumbnailFrame>
    );
  }

  return (
    <>
      {uri === null && (
        <AttachmentRow
          icon={FAILURE_ICONS[kind]}
          title={t(`kinds.${kind}`)}
          description={statusText}
          surface={surface}
          state={state}
        />
      )}
      {uri !== null && kind === 'audio' && (
        <BubbleVoicePlayer track={{id, uri}} media={media} surface={surface} />
      )}
      {uri !== null && kind === 'document' && (
        <DocumentLink url={uri} media={media} surface={surface} />
      )}
      {caption}
    </>
  );
}
