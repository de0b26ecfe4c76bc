import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Conversation} from '@core/api/generatedApi';
import {InlineNotice, PillButton} from '@shared/components';
import {
  CHANNEL_PRESENTATION,
  CONTROL_SIZES,
  SPACING_SCALE,
} from '@shared/constants';
import {useOpenUrl} from '@shared/hooks';
import {TemplateSheet} from './TemplateSheet';

interface ClosedWindowNoticeProps {
  conversation: Conversation;
}

export function ClosedWindowNotice({conversation}: ClosedWindowNoticeProps) {
  const {t} = useTranslation('conversations');
  const openUrl = useOpenUrl();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const {channel, client} = conversation;
  const hasTemplates = channel === 'whatsapp';

  return (
    <InlineNotice
      tone="neutral"
      icon="lock-clock"
      title={t('replyWindow.closedTitle')}
      message={
        hasTemplates
          ? t('replyWindow.templatesOnly')
          : t('replyWindow.waitForClient', {
              channel: CHANNEL_PRESENTATION[channel].name,
            })
      }>
      {(client.phone !== null || hasTemplates) && (
        <View style={styles.actions}>
          {client.phone !== null && (
            <PillButton
              variant="outline"
              size="small"
              icon="phone-outline"
              label={t('replyWindow.call')}
              style={styles.action}
              onPress={() => openUrl(`tel:${client.phone}`)}
            />
          )}
          {hasTemplates && (
            <PillButton
              variant="outline"
              size="small"
              icon="text-box-check-outline"
              label={t('replyWindow.sendTemplate')}
              style={styles.action}
              onPress={() => setIsSheetVisible(true)}
            />
          )}
        </View>
      )}
      {hasTemplates && (
        <TemplateSheet
          conversationId={conversation.id}
          isVisible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </InlineNotice>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING_SCALE.sm},
  action: {minHeight: CONTROL_SIZES.touchTarget, flexGrow: 1},
});
