import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import type {AnalystQuery} from '@core/api/generatedApi';
import {MaterialIcon, ThemedText} from '@shared/components';
import {SPACING_SCALE} from '@shared/constants';
import {useFormatters} from '@shared/hooks';
import {AnswerFrame} from './AnswerFrame';
import {AnswerText} from './AnswerText';
import {FigureBars} from './FigureBars';
import {FigureTiles} from './FigureTiles';

interface AnswerCardProps {
  query: AnalystQuery;
}

export const AnswerCard = memo(({query}: AnswerCardProps) => {
  const {formatDateRange} = useFormatters();
  const {answer, highlight, figures, groupBy, dateRange} = query;
  const Figures = groupBy ? FigureBars : FigureTiles;

  return (
    <AnswerFrame>
      <AnswerText answer={answer} highlight={highlight} />
      {figures.length > 0 && <Figures figures={figures} />}
      {dateRange && (
        <View style={styles.dateRange}>
          <MaterialIcon
            name="calendar-range-outline"
            size={16}
            color="textSecondary"
          />
          <ThemedText
            variant="small"
            color="textSecondary"
            style={styles.dates}>
            {formatDateRange(dateRange.from, dateRange.to, 'full')}
          </ThemedText>
        </View>
      )}
    </AnswerFrame>
  );
});

const styles = StyleSheet.create({
  dateRange: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING_SCALE.xs,
  },
  dates: {flex: 1},
});
