import {Children, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACING_SCALE} from '@shared/constants';

interface FieldRowProps {
  children: ReactNode;
}

/** Lays out fields in columns of equal width. */
export function FieldRow({children}: FieldRowProps) {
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
