import {View} from 'react-native';
import type {ViewProps} from 'react-native';

import {ELEVATIONS, RADII, SPACING_SCALE} from '@shared/constants';
import {createStylesHook} from '@shared/theme';

interface CardProps extends ViewProps {
  isPadded?: boolean;
}

export function Card({isPadded = true, style, ...viewProps}: CardProps) {
  const styles = useStyles();
  return (
    <View
      {...viewProps}
      style={[styles.card, isPadded && styles.padded, style]}
    />
  );
}

const useStyles = createStylesHook(({colors}) => ({
  card: {
    borderRadius: RADII.card,
    backgroundColor: colors.card,
    ...ELEVATIONS.card,
  },
  padded: {padding: SPACING_SCALE.lg},
}));
