import {View} from 'react-native';

import {SPACING_SCALE} from '@shared/constants';
import {createStylesHook} from '@shared/theme';

export function Divider() {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const useStyles = createStylesHook(({colors}) => ({
  divider: {
    height: 1,
    marginHorizontal: SPACING_SCALE.lg,
    backgroundColor: colors.border,
  },
}));
