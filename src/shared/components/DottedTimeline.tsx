import {View} from 'react-native';

import {RADII, SPACING_SCALE} from '@shared/constants';
import {createStylesHook} from '@shared/theme';

import {ThemedText} from './ThemedText';

export interface TimelineEntry {
  id: string;
  title: string;
  subtitle: string;
}

interface DottedTimelineProps {
  entries: readonly TimelineEntry[];
}

export function DottedTimeline({entries}: DottedTimelineProps) {
  const styles = useStyles();
  return (
    <View role="list" style={styles.timeline}>
      {entries.map((entry, index) => (
        <View key={entry.id} accessible role="listitem" style={styles.entry}>
          <View style={styles.marker}>
            <View style={[styles.connector, index === 0 && styles.hidden]} />
            <View style={styles.dot} />
            <View
              style={[
                styles.connector,
                index === entries.length - 1 && styles.hidden,
              ]}
            />
          </View>
          <View style={styles.texts}>
            <ThemedText>{entry.title}</ThemedText>
            <ThemedText variant="small" color="textSecondary">
              {entry.subtitle}
            </ThemedText>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  timeline: {marginVertical: -SPACING_SCALE.sm},
  entry: {flexDirection: 'row', gap: SPACING_SCALE.md},
  marker: {alignItems: 'center'},
  connector: {flex: 1, width: 2, backgroundColor: colors.border},
  hidden: {opacity: 0},
  dot: {
    width: 10,
    height: 10,
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
  texts: {flex: 1, paddingVertical: SPACING_SCALE.sm},
}));
