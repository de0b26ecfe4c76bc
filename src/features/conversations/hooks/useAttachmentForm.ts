import {useState} from 'react';
import type {Conversation} from '@core/api/generatedApi';
import {useDependencies} from '@core/dependencies';
import type {PickedMedia} from '@core/mediaPicker/MediaPicker';
import {storePickedMedia, type StoredMedia} from '@features/media';
import {useAppDispatch} from '@shared/hooks';
import {messageQueued} from '../services/sendQueueSlice';
import {measureText} from '../services/textLimits';

type FormStatus = 'editing' | 'storing' | 'queued' | 'failed';

/** On a channel without captions, the caption follows the file as a text message. */
export function useAttachmentForm(
  {id: conversationId, captionLimit, textLimit, textLimitUnit}: Conversation,
  pickedMedia: PickedMedia,
) {
  const dispatch = useAppDispatch();
  const {fileSystem, crashReporter} = useDependencies();
  const [caption, setCaption] = useState('');
  const [status, setStatus] = useState<FormStatus>('editing');
  const text = caption.trim();
  const usage = measureText(text, captionLimit || textLimit, textLimitUnit);
  const isCaptionSeparate = text !== '' && captionLimit === 0;

  function queueMessages(media: StoredMedia) {
    if (isCaptionSeparate) {
      dispatch(messageQueued(conversationId, media));
      dispatch(messageQueued(conversationId, {kind: 'text', text}));
    } else {
      dispatch(
        messageQueued(conversationId, {...media, text: text || undefined}),
      );
    }
  }

  async function sendAttachment() {
    setStatus('storing');
    try {
      queueMessages(await storePickedMedia(fileSystem, pickedMedia));
      setStatus('queued');
    } catch (error) {
      crashReporter.recordError(error);
      setStatus('failed');
    }
  }

  const isSubmitted = status === 'storing' || status === 'queued';
  return {
    caption,
    usage,
    status,
    isCaptionSeparate,
    canSend: !isSubmitted && !usage.isOverLimit,
    hasUnsentCaption: !isSubmitted && text !== '',
    setCaption,
    sendAttachment,
  };
}
