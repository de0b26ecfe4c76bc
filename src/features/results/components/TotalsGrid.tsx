import {differenceInCalendarDays, parseISO} from 'date-fns';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Results} from '@core/api/generatedApi';
import {SPACING_SCALE} from '@shared/constants';
import {useFormatters} from '@shared/hooks';
import {useMetricFormatters} from '../hooks/useMetricFormatters';
import {getChange} from '../services/change';
import {TotalCard} from './TotalCard';

const CELL_PADDING = SPACING_SCALE.md / 2;
/** With more days not imported, the missing spend would look like a saving. */
const MAX_MISSING_SPEND_DAY_COUNT = 1;

interface TotalsGridProps {
  results: Results;
}

export function TotalsGrid({results}: TotalsGridProps) {
  const {t} = useTranslation('results');
  const {formatNumber} = useFormatters();
  const {formatAmount} = useMetricFormatters();
  const {bookingCount, leadCount, adSpend, costPerLead, previous} = results;
  const {adAccountLinked, dateRange, lastAdSpendDate} = results;
  const isSpendOutdated =
    lastAdSpendDate !== null &&
    differenceInCalendarDays(
      parseISO(dateRange.to),
      parseISO(lastAdSpendDate),
    ) > MAX_MISSING_SPEND_DAY_COUNT;

  const formatSpend = (amount: number | null) =>
    adAccountLinked ? formatAmount(amount) : t('totals.notConnected');

  const totals = [
    {
      label: t('totals.bookings'),
      value: formatNumber(bookingCount),
      change: getChange(bookingCount, previous.bookingCount, 'up'),
    },
    {
      label: t('totals.leads'),
      value: formatNumber(leadCount),
      change: getChange(leadCount, previous.leadCount, 'up'),
    },
    {
      label: t('totals.adSpend'),
      value: formatSpend(adSpend),
      isUnavailable: !adAccountLinked,
      change: isSpendOutdated ? null : getChange(adSpend, previous.adSpend),
    },
    {
      label: t('totals.costPerLead'),
      value: formatSpend(costPerLead),
      isUnavailable: !adAccountLinked,
      change: isSpendOutdated
        ? null
        : getChange(costPerLead, previous.costPerLead, 'down'),
    },
  ];

  return (
    <View style={styles.grid}>
      {totals.map(total => (
        <View key={total.label} style={styles.cell}>
          <TotalCard {...total} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING},
  // A card whose figure and change need more than half of a row takes the whole row.
  cell: {flexGrow: 1, minWidth: '50%', maxWidth: '100%', padding: CELL_PADDING},
});
