import {StyleSheet} from 'react-native';

import {
  Card,
  ScreenScrollView,
  ShimmerBlock,
  SkeletonRows,
} from '@shared/components';
import {RADII, SPACING_SCALE} from '@shared/constants';

export function ClientSkeleton() {
  return (
    <ScreenScrollView>
      <Card style={styles.profile}>
        <ShimmerBlock width={72} height={72} borderRadius={RADII.pill} />
        <ShimmerBlock width="50%" height={22} />
        <ShimmerBlock width="40%" height={14} />
        <ShimmerBlock width="55%" height={14} />
        <ShimmerBlock height={58} borderRadius={RADII.input} />
      </Card>
      <Card isPadded={false}>
        <SkeletonRows rowCount={4} />
      </Card>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  profile: {alignItems: 'center', gap: SPACING_SCALE.md},
});
