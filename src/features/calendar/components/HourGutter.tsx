import {minutesInHour} from 'date-fns/constants';
import {StyleSheet, View} from 'react-native';

import {ThemedText} from '@shared/components';
import {SPACING_SCALE, TYPOGRAPHY} from '@shared/constants';

import {GRID_LAYOUT, NARROW_COLUMN_MAX_FONT_SCALE} from '../calendar.config';
import type {TimeAxis} from '../services/timeAxis';
import {formatMinuteOfDay, HOUR_START_MINUTES} from '../services/wallClock';

interface HourGutterProps {
  axis: TimeAxis;
}

export function HourGutter({axis}: HourGutterProps) {
  return (
    <View aria-hidden style={styles.gutter}>
      {HOUR_START_MINUTES.map(minute => (
        <ThemedText
          key={minute}
          variant="caption"
          color="textSecondary"
          align="right"
          tabular
          maxFontSizeMultiplier={NARROW_COLUMN_MAX_FONT_SCALE}
          style={{height: axis[minute + minutesInHour] - axis[minute]}}>
          {formatMinuteOfDay(minute)}
        </ThemedText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The offset centers each label on its hour line.
  gutter: {
    top: -TYPOGRAPHY.caption.lineHeight / 2,
    width: GRID_LAYOUT.gutterWidth,
    paddingRight: SPACING_SCALE.xs + SPACING_SCALE.xxs,
  },
});
