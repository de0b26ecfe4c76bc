import {useTranslation} from 'react-i18next';
import type {Results} from '@core/api/generatedApi';
import {ListRow, RowGroup, ThemedText} from '@shared/components';
import {useMetricFormatters} from '../hooks/useMetricFormatters';

interface ServiceMetricsProps {
  results: Results;
}

export function ServiceMetrics({results}: ServiceMetricsProps) {
  const {t} = useTranslation('results');
  const {formatRate, formatSeconds} = useMetricFormatters();
  const rows = [
    {
      name: 'agentResolution',
      icon: 'creation',
      tone: 'agent',
      value: formatRate(results.agentResolutionRate),
    },
    {
      name: 'responseTime',
      icon: 'timer-outline',
      tone: 'info',
      value: formatSeconds(results.medianResponseSeconds),
    },
    {
      name: 'noShowRate',
      icon: 'account-off-outline',
      tone: 'danger',
      value: formatRate(results.noShowRate),
    },
  ] as const;

  return (
    <RowGroup>
      {rows.map(({name, icon, tone, value}) => (
        <ListRow
          key={name}
          icon={icon}
          iconTone={tone}
          title={t(`service.${name}.title`)}
          subtitle={t(`service.${name}.description`)}
          trailing={<ThemedText variant="header">{value}</ThemedText>}
        />
      ))}
    </RowGroup>
  );
}
