import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {PillButton, ThemedText, useToast} from '@shared/components';
import {SPACING_SCALE} from '@shared/constants';
import {useIsOffline} from '@shared/hooks';
import {createStylesHook} from '@shared/theme';
import {useHandover} from '../hooks/useHandover';

interface ReturnToAgentBarProps {
  conversationId: string;
}

export const ReturnToAgentBar = memo(
  ({conversationId}: ReturnToAgentBarProps) => {
    const styles = useStyles();
    const {t} = useTranslation('conversations');
    const showToast = useToast();
    const isOffline = useIsOffline();
    const {isSubmitting, returnToAgent} = useHandover(conversationId);

    const handleReturn = async () => {
      const {errorMessage} = await returnToAgent();
      if (errorMessage) {
        showToast(errorMessage, 'error');
      }
    };

    return (
      <View style={styles.bar}>
        <ThemedText variant="small" tone="info" style={styles.text}>
          {t(isOffline ? 'handover.returnOffline' : 'handover.agentPaused')}
        </ThemedText>
        <PillButton
          variant="outline"
          size="small"
          label={t('handover.returnToAgent')}
          disabled={isOffline}
          isLoading={isSubmitting}
          onPress={handleReturn}
        />
      </View>
    );
  },
);

const useStyles = createStylesHook(({tones}) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING_SCALE.md,
    paddingHorizontal: SPACING_SCALE.lg,
    paddingVertical: 6,
    backgroundColor: tones.info.background,
  },
  text: {flex: 1},
}));
