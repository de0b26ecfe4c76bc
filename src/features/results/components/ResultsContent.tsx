import {useTranslation} from 'react-i18next';
import type {Results} from '@core/api/generatedApi';
import {SectionHeading, ThemedText} from '@shared/components';
import {useFormatters} from '@shared/hooks';
import {CampaignFunnelCard} from './CampaignFunnelCard';
import {LeadsChart} from './LeadsChart';
import {LeadSourcesCard} from './LeadSourcesCard';
import {ServiceMetrics} from './ServiceMetrics';
import {TotalsGrid} from './TotalsGrid';

interface ResultsContentProps {
  results: Results;
}

export function ResultsContent({results}: ResultsContentProps) {
  const {t} = useTranslation('results');
  const {formatDate, formatDateRange} = useFormatters();
  const {period, dateRange, campaigns, lastAdSpendDate} = results;

  return (
    <>
      <ThemedText variant="small" color="textSecondary">
        {t(`comparison.${period}`, {
          dateRange: formatDateRange(dateRange.from, dateRange.to),
        })}
      </ThemedText>
      <TotalsGrid results={results} />
      {lastAdSpendDate !== null && lastAdSpendDate < dateRange.to && (
        <ThemedText variant="small" color="textSecondary">
          {t('totals.lastAdSpendDate', {
            date: formatDate(lastAdSpendDate, 'short'),
          })}
        </ThemedText>
      )}
      <LeadsChart days={results.leadsByDay} />
      <LeadSourcesCard sources={results.sources} />
      {campaigns.length > 0 && (
        <SectionHeading
          title={t('campaigns.title')}
          detail={t('campaigns.description')}
        />
      )}
      {campaigns.map(funnel => (
        <CampaignFunnelCard key={funnel.campaign} funnel={funnel} />
      ))}
      <SectionHeading title={t('service.title')} />
      <ServiceMetrics results={results} />
    </>
  );
}
