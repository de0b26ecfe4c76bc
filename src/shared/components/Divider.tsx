import {View} from 'react-native';

import {SPACING_SCALE} from '@shared/constants';
import {createStylesHook} from '@shared/theme';

interface DividerProps {
  /** Horizontal margin in points. */
  inset?: number;
}

export function Divider({inset = SPACING_SCALE.lg}: DividerProps) {
  const styles = useStyles();
  return <View style={[styles.divider, {marginHorizontal: inset}]} />;
}

const useStyles = createStylesHook(({colors}) => ({
  divider: {height: 1, backgroundColor: colors.border},
}));
