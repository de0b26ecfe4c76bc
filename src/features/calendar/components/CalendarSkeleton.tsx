import {View} from 'react-native';

import {ShimmerBlock} from '@shared/components';
import {SPACING_SCALE} from '@shared/constants';
import {createStylesHook} from '@shared/theme';

const ROW_HEIGHT = 100;
const HEIGHT_FACTORS = [2, 1, 1.5, 2.5, 1, 2, 1.5, 1, 2.5];

interface CalendarSkeletonProps {
  columnCount: number;
}

/** Covers the calendar, which stays mounted underneath and so keeps its scroll position. */
export function CalendarSkeleton({columnCount}: CalendarSkeletonProps) {
  const styles = useStyles();
  return (
    <View style={styles.skeleton}>
      {Array.from({length: columnCount}, (_, columnIndex) => (
        <View key={columnIndex} style={styles.column}>
          {HEIGHT_FACTORS.slice(columnIndex % 3).map((factor, blockIndex) => (
            <View key={blockIndex} style={styles.row}>
              <ShimmerBlock height={(factor * ROW_HEIGHT) / columnCount} />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  skeleton: {
    flex: 1,
    flexDirection: 'row',
    overflow: 'hidden',
    paddingHorizontal: SPACING_SCALE.sm,
    backgroundColor: colors.card,
  },
  column: {flex: 1},
  row: {
    height: ROW_HEIGHT,
    paddingHorizontal: SPACING_SCALE.xxs,
    paddingTop: SPACING_SCALE.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
}));
