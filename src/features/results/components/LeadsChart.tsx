import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  StyleSheet,
  View,
  type AccessibilityActionEvent,
  type GestureResponderEvent,
} from 'react-native';
import type {DailyLeadCount} from '@core/api/generatedApi';
import {ThemedText, useLayoutWidth} from '@shared/components';
import {useFormatters} from '@shared/hooks';
import {clampValue} from '@shared/utils/clampValue';
import {CHART_HEIGHT, getBarIndex} from '../services/chartLayout';
import {LeadsChartBars} from './LeadsChartBars';
import {TitledCard} from './TitledCard';

const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

interface LeadsChartProps {
  days: DailyLeadCount[];
}

export function LeadsChart({days}: LeadsChartProps) {
  const {t} = useTranslation('results');
  const {formatDate} = useFormatters();
  const [width, handleLayout] = useLayoutWidth();
  const [touchedDate, setTouchedDate] = useState<string>();

  const leadCounts = days.map(day => day.leadCount);
  const touchedIndex = days.findIndex(day => day.date === touchedDate);
  const peakIndex = leadCounts.lastIndexOf(Math.max(...leadCounts));
  const selectedIndex = touchedIndex === -1 ? peakIndex : touchedIndex;
  const selectionText = t('chart.dayValue', {
    date: formatDate(days[selectedIndex].date),
    count: leadCounts[selectedIndex],
  });

  const handleTouch = ({nativeEvent}: GestureResponderEvent) =>
    setTouchedDate(
      days[getBarIndex(nativeEvent.locationX, width, days.length)].date,
    );

  const handleAccessibilityAction = ({
    nativeEvent,
  }: AccessibilityActionEvent) => {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    setTouchedDate(
      days[clampValue(selectedIndex + step, 0, days.length - 1)].date,
    );
  };

  return (
    <TitledCard title={t('chart.title')}>
      <View
        accessible
        accessibilityRole="adjustable"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        aria-label={t('chart.title')}
        aria-valuetext={selectionText}
        style={styles.chart}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={handleLayout}
        onStartShouldSetResponder={() => true}
        onResponderGrant={handleTouch}
        onResponderMove={handleTouch}>
        {width > 0 && (
          <LeadsChartBars
            days={days}
            selectedIndex={selectedIndex}
            width={width}
          />
        )}
      </View>
      <ThemedText
        aria-hidden
        variant="label"
        color="textSecondary"
        align="center">
        {selectionText}
      </ThemedText>
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  // The bars receive no touches, so `locationX` is always relative to the chart.
  chart: {height: CHART_HEIGHT, pointerEvents: 'box-only'},
});
