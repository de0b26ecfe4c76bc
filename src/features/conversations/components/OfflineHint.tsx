import {useTranslation} from 'react-i18next';
import {ThemedText} from '@shared/components';

/** Explains why the adjacent button is disabled. */
export function OfflineHint() {
  const {t} = useTranslation('conversations');
  return (
    <ThemedText variant="small" color="textSecondary" align="center">
      {t('handover.offline')}
    </ThemedText>
  );
}
