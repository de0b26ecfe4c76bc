import {useTranslation} from 'react-i18next';
import type {LeadSource} from '@core/api/generatedApi';
import {HorizontalBar, ThemedText} from '@shared/components';
import {CHANNEL_PRESENTATION} from '@shared/constants';
import {useFormatters} from '@shared/hooks';
import {useMetricFormatters} from '../hooks/useMetricFormatters';
import {TitledCard} from './TitledCard';

interface LeadSourcesCardProps {
  sources: LeadSource[];
}

export function LeadSourcesCard({sources}: LeadSourcesCardProps) {
  const {t} = useTranslation('results');
  const {formatNumber} = useFormatters();
  const {formatAmount} = useMetricFormatters();
  const maxLeadCount = Math.max(...sources.map(source => source.leadCount));

  function getLabels({campaign, channel, costPerLead}: LeadSource) {
    if (channel) {
      return {label: CHANNEL_PRESENTATION[channel].name};
    }
    if (!campaign) {
      return {
        label: t('sources.otherAds'),
        detail: t('sources.unknownCampaign'),
      };
    }
    const detail =
      costPerLead === null
        ? t('sources.ad')
        : t('sources.adCost', {cost: formatAmount(costPerLead)});
    return {label: campaign, detail};
  }

  return (
    <TitledCard title={t('sources.title')}>
      {sources.map(source => (
        <HorizontalBar
          key={`${source.channel}:${source.campaign ?? ''}`}
          {...getLabels(source)}
          valueLabel={formatNumber(source.leadCount)}
          fraction={source.leadCount / maxLeadCount}
        />
      ))}
      {sources.length === 0 && (
        <ThemedText variant="small" color="textSecondary">
          {t('sources.empty')}
        </ThemedText>
      )}
    </TitledCard>
  );
}
