import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Results} from '@core/api/generatedApi';
import {SPACING_SCALE} from '@shared/constants';
import {useFormatters} from '@shared/hooks';
import {useMetricFormatters} from '../hooks/useMetricFormatters';
import {getChange} from '../services/change';
import {TotalCard} from './TotalCard';

interface TotalsGridProps {
  results: Results;
}

export function TotalsGrid({results}: TotalsGridProps) {
  const {t} = useTranslation('results');
  const {formatNumber} = useFormatters();
  const {formatAmount} = useMetricFormatters();
  const {
    bookingCount,
    leadCount,
    adSpend,
    costPerLead,
    previous,
    adAccountLinked,
  } = results;

  const formatSpend = (amount: number | null) =>
    adAccountLinked ? formatAmount(amount) : t('totals.notConnected');

  return (
    <View style={styles.grid}>
      <View style={styles.row}>
        <TotalCard
          label={t('totals.bookings')}
          value={formatNumber(bookingCount)}
          change={getChange(bookingCount, previous.bookingCount, 'up')}
        />
        <TotalCard
          label={t('totals.leads')}
          value={formatNumber(leadCount)}
          change={getChange(leadCount, previous.leadCount, 'up')}
        />
      </View>
      <View style={styles.row}>
        <TotalCard
          label={t('totals.adSpend')}
          value={formatSpend(adSpend)}
          isUnavailable={!adAccountLinked}
          change={getChange(adSpend, previous.adSpend)}
        />
        <TotalCard
          label={t('totals.costPerLead')}
          value={formatSpend(costPerLead)}
          isUnavailable={!adAccountLinked}
          change={getChange(costPerLead, previous.costPerLead, 'down')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {gap: SPACING_SCALE.md},
  row: {flexDirection: 'row', gap: SPACING_SCALE.md},
});
