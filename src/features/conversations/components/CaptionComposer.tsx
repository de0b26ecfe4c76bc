import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Conversation} from '@core/api/generatedApi';
import type {PickedMedia} from '@core/mediaPicker/MediaPicker';
import {
  ConfirmationDialog,
  IconButton,
  InlineNotice,
  ThemedText,
  useNestedConfirmation,
} from '@shared/components';
import {CHANNEL_PRESENTATION, SPACING_SCALE} from '@shared/constants';
import {useAttachmentForm} from '../hooks/useAttachmentForm';
import {ComposerInput} from './ComposerInput';
import {TextLimitCounter} from './TextLimitCounter';

interface CaptionComposerProps {
  conversation: Conversation;
  media: PickedMedia;
}

export function CaptionComposer({conversation, media}: CaptionComposerProps) {
  const {t} = useTranslation('media');
  const navigation = useNavigation();
  const form = useAttachmentForm(conversation, media);
  const blockedAction = useRef<NavigationAction>(null);
  const {requestConfirmation, dialogProps} = useNestedConfirmation(() => {
    if (blockedAction.current) {
      navigation.dispatch(blockedAction.current);
    }
  });
  const {channel} = conversation;

  usePreventRemove(form.hasUnsentCaption, ({data}) => {
    blockedAction.current = data.action;
    requestConfirmation();
  });
  useEffect(() => {
    if (form.status === 'queued') {
      navigation.goBack();
    }
  }, [form.status, navigation]);

  return (
    <>
      {form.status === 'failed' && (
        <InlineNotice tone="danger" title={t('preview.storeFailed')} />
      )}
      {form.isCaptionSeparate && (
        <ThemedText variant="small" color="textSecondary">
          {t('preview.separateCaption', {
            channel: CHANNEL_PRESENTATION[channel].name,
          })}
        </ThemedText>
      )}
      {form.usage.isNearLimit && (
        <TextLimitCounter usage={form.usage} channel={channel} />
      )}
      <View style={styles.row}>
        <ComposerInput
          value={form.caption}
          aria-label={t('preview.caption')}
          placeholder={t('preview.caption')}
          onChangeText={form.setCaption}
        />
        <IconButton
          variant="filled"
          icon="send"
          iconSize={20}
          label={t(`preview.send.${media.kind}`)}
          disabled={!form.canSend}
          onPress={form.sendAttachment}
        />
      </View>
      <ConfirmationDialog
        {...dialogProps}
        isDestructive
        title={t('preview.discardTitle')}
        confirmLabel={t('preview.discard')}
        cancelLabel={t('preview.keep')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-end', gap: SPACING_SCALE.sm},
});
