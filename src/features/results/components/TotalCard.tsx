import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card, Tag, ThemedText} from '@shared/components';
import {SPACING_SCALE, TYPOGRAPHY} from '@shared/constants';
import {useFormatters} from '@shared/hooks';
import type {Change} from '../services/change';
import {TotalValue} from './TotalValue';

const CHANGE_SYMBOLS = {up: '↑', down: '↓', none: '='};

interface TotalCardProps {
  label: string;
  value: string;
  /** Shows `value` as a note instead of a figure. */
  isUnavailable?: boolean;
  change: Change | null;
}

export function TotalCard({
  label,
  value,
  isUnavailable = false,
  change,
}: TotalCardProps) {
  const {t} = useTranslation('results');
  const {formatPercent} = useFormatters();
  const changeText =
    change &&
    t(`change.${change.direction}`, {percent: formatPercent(change.ratio)});

  return (
    <Card
      accessible
      aria-label={[label, value, changeText].filter(Boolean).join(', ')}
      style={styles.card}>
      <ThemedText variant="small" color="textSecondary">
        {label}
      </ThemedText>
      <View style={styles.valueRow}>
        {isUnavailable ? (
          <ThemedText weight="semibold" color="textSecondary">
            {value}
          </ThemedText>
        ) : (
          <TotalValue value={value} />
        )}
        {change && (
          <Tag
            label={`${CHANGE_SYMBOLS[change.direction]} ${formatPercent(change.ratio)}`}
            tone={change.tone}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1, paddingHorizontal: 14, paddingVertical: SPACING_SCALE.md},
  valueRow: {
    minHeight: TYPOGRAPHY.figure.lineHeight,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING_SCALE.xs,
  },
});
