import {useTranslation} from 'react-i18next';

import type {Client} from '@core/api/generatedApi';
import {Tag} from '@shared/components';
import {CHANNEL_PRESENTATION} from '@shared/constants';

interface SourceTagProps {
  client: Client;
}

export function SourceTag({client}: SourceTagProps) {
  const {t} = useTranslation('clients');
  const {source, sourceChannel, adId} = client;

  if (sourceChannel === null) {
    return <Tag icon="account-plus-outline" label={t('source.team')} />;
  }
  if (adId === null) {
    const {icon, name} = CHANNEL_PRESENTATION[sourceChannel];
    return <Tag icon={icon} label={t('source.channel', {channel: name})} />;
  }
  // `source` is the channel while the ad's campaign is unknown.
  const label =
    source === sourceChannel
      ? t('source.ad')
      : t('source.campaign', {campaign: source});
  return <Tag icon="bullhorn-outline" label={label} />;
}
