import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ShimmerBlock} from '@shared/components';
import {RADII, SPACING_SCALE} from '@shared/constants';

const BUBBLE_SIZES = [
  {width: '62%', height: 68},
  {width: '74%', height: 88},
  {width: '38%', height: 50},
  {width: '66%', height: 68},
  {width: '56%', height: 50},
] as const;

export function ThreadSkeleton() {
  const {t} = useTranslation('components');

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={styles.thread}>
      {BUBBLE_SIZES.map((size, index) => (
        <ShimmerBlock
          key={index}
          {...size}
          borderRadius={RADII.bubble}
          style={index % 2 === 1 && styles.outgoing}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  thread: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: SPACING_SCALE.sm,
    padding: SPACING_SCALE.lg,
    overflow: 'hidden',
  },
  outgoing: {alignSelf: 'flex-end'},
});
