import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Conversation} from '@core/api/generatedApi';
import {
  AttachButton,
  MediaProblemNotice,
  useMediaPicker,
  VoiceComposer,
  type MediaProblem,
} from '@features/media';
import {SavedReplyPicker} from '@features/savedReplies';
import {IconButton} from '@shared/components';
import {useAppDispatch} from '@shared/hooks';
import {useDraft} from '../hooks/useDraft';
import {messageQueued} from '../services/sendQueueSlice';
import {ComposerInput} from './ComposerInput';
import {TextLimitCounter} from './TextLimitCounter';

interface ComposerProps {
  conversation: Conversation;
}

export function Composer({conversation}: ComposerProps) {
  const conversationId = conversation.id;
  const {t} = useTranslation(['conversations', 'media']);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {text, usage, canSend, setText, appendText, sendDraft} =
    useDraft(conversation);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const [problem, setProblem] = useState<MediaProblem | null>(null);
  const {isPicking, openPicker} = useMediaPicker({
    onPick: media =>
      navigation.navigate('AttachmentPreview', {conversationId, media}),
    onProblem: setProblem,
  });
  const hasText = text !== '';

  return (
    <>
      {problem && (
        <MediaProblemNotice
          problem={problem}
          onDismiss={() => setProblem(null)}
        />
      )}
      {usage.isNearLimit && (
        <TextLimitCounter usage={usage} channel={conversation.channel} />
      )}
      <VoiceComposer
        conversationId={conversationId}
        sendButton={
          hasText && (
            <IconButton
              variant="filled"
              icon="send"
              iconSize={20}
              label={t('composer.send')}
              disabled={!canSend}
              onPress={sendDraft}
            />
          )
        }
        onSend={media => dispatch(messageQueued(conversationId, media))}
        onProblem={setProblem}>
        <AttachButton isPicking={isPicking} onSelect={openPicker} />
        <ComposerInput value={text} onChangeText={setText}>
          <IconButton
            icon="lightning-bolt-outline"
            iconSize={22}
            color="textSecondary"
            label={t('composer.savedReplies')}
            onPress={() => setIsPickerVisible(true)}
          />
          {!hasText && (
            <IconButton
              icon="camera-outline"
              iconSize={22}
              color="textSecondary"
              label={t('media:attach.camera')}
              disabled={isPicking}
              onPress={() => openPicker('cameraPhoto')}
            />
          )}
        </ComposerInput>
      </VoiceComposer>
      <SavedReplyPicker
        isVisible={isPickerVisible}
        clientName={conversation.client.name}
        onSelect={appendText}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
