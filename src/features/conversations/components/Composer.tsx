import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Conversation} from '@core/api/generatedApi';
import {SavedReplyPicker} from '@features/savedReplies';
import {IconButton} from '@shared/components';
import {SPACING_SCALE} from '@shared/constants';
import {useDraft} from '../hooks/useDraft';
import {ComposerInput} from './ComposerInput';
import {TextLimitCounter} from './TextLimitCounter';

interface ComposerProps {
  conversation: Conversation;
}

export function Composer({conversation}: ComposerProps) {
  const {t} = useTranslation('conversations');
  const {text, usage, canSend, setText, appendText, sendDraft} =
    useDraft(conversation);
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  return (
    <>
      {usage.isNearLimit && (
        <TextLimitCounter usage={usage} channel={conversation.channel} />
      )}
      <View style={styles.row}>
        <ComposerInput value={text} onChangeText={setText}>
          <IconButton
            icon="lightning-bolt-outline"
            iconSize={22}
            color="textSecondary"
            label={t('composer.savedReplies')}
            onPress={() => setIsPickerVisible(true)}
          />
        </ComposerInput>
        <IconButton
          variant="filled"
          icon="send"
          iconSize={20}
          label={t('composer.send')}
          disabled={!canSend}
          onPress={sendDraft}
        />
      </View>
      <SavedReplyPicker
        isVisible={isPickerVisible}
        clientName={conversation.client.name}
        onSelect={appendText}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-end', gap: SPACING_SCALE.sm},
});
