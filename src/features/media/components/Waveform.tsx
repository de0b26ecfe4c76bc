import {StyleSheet, View} from 'react-native';
import {RADII} from '@shared/constants';
import {useTheme} from '@shared/theme';
import {SURFACE_COLORS, type Surface} from '../media.config';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 24;

interface WaveformProps {
  /** One bar for each value from 0 to 100. */
  peaks: number[];
  /** The share of the bars that is highlighted. */
  playedRatio: number;
  surface: Surface;
}

export function Waveform({peaks, playedRatio, surface}: WaveformProps) {
  const {colors} = useTheme();
  const {accent, track} = SURFACE_COLORS[surface];
  const playedCount = Math.round(playedRatio * peaks.length);

  return (
    <View style={styles.waveform}>
      {peaks.map((peak, index) => (
        <View key={index} style={styles.cell}>
          <View
            style={[
              styles.bar,
              {
                height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * peak) / 100),
                backgroundColor: colors[index < playedCount ? accent : track],
              },
            ]}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  waveform: {
    height: MAX_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    // A touch's `locationX` is then relative to the parent instead of a bar.
    pointerEvents: 'none',
  },
  cell: {flex: 1, alignItems: 'center'},
  bar: {width: '60%', maxWidth: 3, borderRadius: RADII.pill},
});
