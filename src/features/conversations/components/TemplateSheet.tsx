import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {BottomSheet, PillButton, RequestNotice} from '@shared/components';
import {useIsOffline} from '@shared/hooks';
import {useTemplateForm} from '../hooks/useTemplateForm';
import {formatIdentifier} from '../services/templates';
import {TemplateFields} from './TemplateFields';
import {TemplateList} from './TemplateList';
import type {ConversationOverlayProps} from './TextPromptSheet';

export function TemplateSheet({
  conversationId,
  isVisible,
  onClose,
}: ConversationOverlayProps) {
  const {t} = useTranslation('conversations');
  const isOffline = useIsOffline();
  const {template, ...form} = useTemplateForm(conversationId, onClose);

  return (
    <BottomSheet
      isVisible={isVisible}
      title={template ? formatIdentifier(template.name) : t('templates.title')}
      footer={
        template && (
          <>
            <RequestNotice
              error={form.requestError}
              offlineMessage={t('handover.offline')}
            />
            <View style={styles.buttons}>
              <PillButton
                variant="neutral"
                label={t('templates.back')}
                disabled={form.isSubmitting}
                style={styles.button}
                onPress={() => form.selectTemplate(undefined)}
              />
              <PillButton
                icon="send"
                label={t('templates.send')}
                disabled={isOffline}
                isLoading={form.isSubmitting}
                style={styles.button}
                onPress={form.submitForm}
              />
            </View>
          </>
        )
      }
      onClose={onClose}
      onHidden={form.resetIfSent}>
      {template ? (
        <TemplateFields
          template={template}
          values={form.values}
          invalidNames={form.invalidNames}
          onChangeValue={form.setValue}
        />
      ) : (
        <TemplateList
          conversationId={conversationId}
          onSelect={form.selectTemplate}
        />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', gap: 10},
  button: {flex: 1},
});
