import {useTranslation} from 'react-i18next';
import {RowGroup, SectionHeading} from '@shared/components';
import {useIsOffline} from '@shared/hooks';
import {PauseAgentRow} from './PauseAgentRow';
import {RemindersRow} from './RemindersRow';

export function BusinessSection() {
  const {t} = useTranslation('settings');
  const isOffline = useIsOffline();

  return (
    <>
      <SectionHeading
        title={t('business.title')}
        detail={t(isOffline ? 'requiresConnection' : 'business.scope')}
      />
      <RowGroup>
        <PauseAgentRow />
        <RemindersRow />
      </RowGroup>
    </>
  );
}
