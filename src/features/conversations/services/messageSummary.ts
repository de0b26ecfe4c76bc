import type {TFunction} from 'i18next';
import type {MessageKind, MessagePreview} from '@core/api/generatedApi';
import {formatSeconds} from '@features/media';
import type {MaterialIconName} from '@shared/components';

export interface MessageSummary {
  icon?: MaterialIconName;
  text: string;
}

type SummarizedMessage = Pick<MessagePreview, 'kind'> &
  Partial<Pick<MessagePreview, 'text' | 'durationSec' | 'deletedAt'>>;

const KIND_ICONS: Record<Exclude<MessageKind, 'text'>, MaterialIconName> = {
  audio: 'microphone-outline',
  image: 'image-outline',
  video: 'video-outline',
  document: 'file-document-outline',
  location: 'map-marker-outline',
  unsupported: 'help-circle-outline',
};

/** Describes a message of any kind in one line. */
export function summarizeMessage(
  {kind, text, durationSec, deletedAt}: SummarizedMessage,
  t: TFunction<'conversations'>,
): MessageSummary {
  if (deletedAt) {
    return {icon: 'cancel', text: t('message.deleted')};
  }
  const singleLine = (text ?? '').replace(/\s+/g, ' ').trim();
  if (kind === 'text') {
    return {text: singleLine};
  }
  const label = t(`message.kinds.${kind}`);
  const description = durationSec
    ? `${label} · ${formatSeconds(durationSec)}`
    : label;
  return {icon: KIND_ICONS[kind], text: singleLine || description};
}
