import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Card, ScreenScrollView, ShimmerBlock} from '@shared/components';
import {CONTROL_SIZES, RADII, SPACING_SCALE} from '@shared/constants';

const FIELD_COUNTS_BY_CARD = [2, 3];

export function NewBookingSkeleton() {
  const {t} = useTranslation('components');
  return (
    <ScreenScrollView
      accessible
      role="progressbar"
      accessibilityLabel={t('loading')}>
      {FIELD_COUNTS_BY_CARD.map(fieldCount => (
        <Card key={fieldCount} style={styles.card}>
          {Array.from({length: fieldCount}, (_, index) => (
            <View key={index} style={styles.field}>
              <ShimmerBlock width="30%" height={14} />
              <ShimmerBlock
                height={CONTROL_SIZES.input}
                borderRadius={RADII.input}
              />
            </View>
          ))}
        </Card>
      ))}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING_SCALE.md},
  field: {gap: SPACING_SCALE.sm},
});
