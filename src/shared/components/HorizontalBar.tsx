import {View} from 'react-native';

import {RADII, SPACING_SCALE} from '@shared/constants';
import {createStylesHook} from '@shared/theme';

import {ThemedText} from './ThemedText';

interface HorizontalBarProps {
  label: string;
  /** Secondary text after the label. */
  detail?: string;
  valueLabel: string;
  /** Filled share of the track, from 0 to 1. */
  fraction: number;
}

export function HorizontalBar({
  label,
  detail,
  valueLabel,
  fraction,
}: HorizontalBarProps) {
  const styles = useStyles();
  return (
    <View accessible style={styles.bar}>
      <View style={styles.texts}>
        <View style={styles.labels}>
          <ThemedText variant="label" numberOfLines={2}>
            {label}
          </ThemedText>
          {detail !== undefined && (
            <ThemedText variant="small" color="textSecondary">
              {detail}
            </ThemedText>
          )}
        </View>
        <ThemedText variant="small" weight="semibold" tabular>
          {valueLabel}
        </ThemedText>
      </View>
      <View style={styles.track}>
        <View style={[styles.fill, {width: `${fraction * 100}%`}]} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  bar: {gap: SPACING_SCALE.xs},
  texts: {flexDirection: 'row', alignItems: 'flex-end', gap: SPACING_SCALE.sm},
  labels: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 6},
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: RADII.pill,
    backgroundColor: colors.inputFill,
  },
  fill: {
    height: '100%',
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
}));
