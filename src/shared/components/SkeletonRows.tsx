import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {CONTROL_SIZES, RADII, SPACING_SCALE} from '@shared/constants';

import {ShimmerBlock} from './ShimmerBlock';

interface SkeletonRowsProps {
  rowCount: number;
  hasAvatars?: boolean;
}

/** The loading state of a list whose rows have two lines. */
export function SkeletonRows({rowCount, hasAvatars = true}: SkeletonRowsProps) {
  const {t} = useTranslation('components');
  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      {Array.from({length: rowCount}, (_, index) => (
        <View key={index} style={styles.row}>
          {hasAvatars && (
            <ShimmerBlock
              width={CONTROL_SIZES.avatar}
              height={CONTROL_SIZES.avatar}
              borderRadius={RADII.pill}
            />
          )}
          <View style={styles.lines}>
            <ShimmerBlock width={index % 2 === 0 ? '45%' : '55%'} height={14} />
            <ShimmerBlock width={index % 2 === 0 ? '85%' : '70%'} height={12} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING_SCALE.md,
    paddingHorizontal: SPACING_SCALE.lg,
    paddingVertical: SPACING_SCALE.md,
  },
  lines: {flex: 1, gap: SPACING_SCALE.sm},
});
