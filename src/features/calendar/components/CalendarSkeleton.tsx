import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {ShimmerBlock} from '@shared/components';
import {SPACING_SCALE} from '@shared/constants';
import {createStylesHook} from '@shared/theme';

const BLOCK_HEIGHTS = [88, 44, 66, 110, 44, 88];

interface CalendarSkeletonProps {
  columnCount: number;
}

/** Covers the calendar, which stays mounted underneath and so keeps its scroll position. */
export function CalendarSkeleton({columnCount}: CalendarSkeletonProps) {
  const styles = useStyles();
  const {t} = useTranslation('components');
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[StyleSheet.absoluteFill, styles.skeleton]}>
      {Array.from({length: columnCount}, (_, columnIndex) => (
        <View key={columnIndex} style={styles.column}>
          {BLOCK_HEIGHTS.slice(columnIndex % 3).map((height, blockIndex) => (
            <ShimmerBlock key={blockIndex} height={height} />
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  skeleton: {
    flexDirection: 'row',
    gap: SPACING_SCALE.xs,
    overflow: 'hidden',
    padding: SPACING_SCALE.lg,
    backgroundColor: colors.card,
  },
  column: {flex: 1, gap: SPACING_SCALE.xl},
}));
