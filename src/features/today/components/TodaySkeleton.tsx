import {StyleSheet, View} from 'react-native';
import {Card, ShimmerBlock, SkeletonRows} from '@shared/components';
import {RADII, SPACING_SCALE} from '@shared/constants';

export function TodaySkeleton() {
  return (
    <>
      <ShimmerBlock height={112} borderRadius={RADII.dialog} />
      <ShimmerBlock width="40%" height={20} />
      <Card isPadded={false}>
        <SkeletonRows rowCount={3} />
      </Card>
      <ShimmerBlock width="50%" height={20} />
      <View style={styles.tiles}>
        {[0, 1, 2].map(index => (
          <View key={index} style={styles.tile}>
            <ShimmerBlock height={80} borderRadius={RADII.card} />
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tiles: {flexDirection: 'row', gap: SPACING_SCALE.sm},
  tile: {flex: 1},
});
