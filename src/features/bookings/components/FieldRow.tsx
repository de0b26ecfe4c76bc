import {Children, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACING_SCALE} from '@shared/constants';
import {useIsNarrowScreen} from '@shared/hooks';

const MIN_WIDTH_FOR_COLUMNS = 300;

interface FieldRowProps {
  /** The narrowest window that has columns, as in `useIsNarrowScreen`. */
  minWidth?: number;
  children: ReactNode;
}

/** Lays out fields in columns of equal width, or stacks them if large text would wrap their labels. */
export function FieldRow({
  minWidth = MIN_WIDTH_FOR_COLUMNS,
  children,
}: FieldRowProps) {
  const isStacked = useIsNarrowScreen(minWidth);
  if (isStacked) {
    return children;
  }
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        field => field && <View style={styles.column}>{field}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING_SCALE.md},
  column: {flex: 1},
});
