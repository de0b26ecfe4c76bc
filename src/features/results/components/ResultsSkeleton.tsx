import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card, ShimmerBlock} from '@shared/components';
import {SPACING_SCALE} from '@shared/constants';
import {CHART_HEIGHT} from '../services/chartLayout';

export function ResultsSkeleton() {
  const {t} = useTranslation('results');

  return (
    <View accessible aria-busy aria-label={t('loading')} style={styles.column}>
      <ShimmerBlock width="75%" height={18} />
      {[0, 1].map(rowIndex => (
        <View key={rowIndex} style={styles.row}>
          {[0, 1].map(columnIndex => (
            <Card key={columnIndex} style={styles.total}>
              <ShimmerBlock width="60%" height={12} />
              <ShimmerBlock width="45%" height={20} />
            </Card>
          ))}
        </View>
      ))}
      <Card style={styles.column}>
        <ShimmerBlock width="45%" height={20} />
        <ShimmerBlock height={CHART_HEIGHT} />
      </Card>
      <Card style={styles.column}>
        <ShimmerBlock width="55%" height={20} />
        <ShimmerBlock height={14} />
        <ShimmerBlock width="70%" height={14} />
        <ShimmerBlock width="40%" height={14} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {gap: SPACING_SCALE.md},
  row: {flexDirection: 'row', gap: SPACING_SCALE.md},
  total: {flex: 1, gap: SPACING_SCALE.sm},
});
