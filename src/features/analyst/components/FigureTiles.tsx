import {View} from 'react-native';
import type {AnalystFigure} from '@core/api/generatedApi';
import {ThemedText} from '@shared/components';
import {RADII, SPACING_SCALE} from '@shared/constants';
import {createStylesHook} from '@shared/theme';

/** Longer values use a smaller type size. */
const MAX_LARGE_VALUE_LENGTH = 6;

interface FigureTilesProps {
  figures: AnalystFigure[];
}

export function FigureTiles({figures}: FigureTilesProps) {
  const styles = useStyles();
  const hasLongValue = figures.some(
    figure => figure.formattedValue.length > MAX_LARGE_VALUE_LENGTH,
  );

  return (
    <View style={styles.tiles}>
      {figures.map(({label, formattedValue, caption}, index) => (
        <View key={index} accessible style={styles.tile}>
          <ThemedText
            variant="small"
            color="textSecondary"
            style={styles.label}>
            {label}
          </ThemedText>
          <ThemedText
            variant={hasLongValue ? 'header' : 'figure'}
            numberOfLines={1}
            adjustsFontSizeToFit>
            {formattedValue}
          </ThemedText>
          {caption !== null && (
            <ThemedText variant="caption" color="textSecondary">
              {caption}
            </ThemedText>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING_SCALE.sm},
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    paddingHorizontal: 10,
    paddingVertical: SPACING_SCALE.sm,
    borderRadius: RADII.input,
    backgroundColor: colors.inputFill,
  },
  // Keeps the values of one row aligned when only one label wraps.
  label: {flexGrow: 1},
}));
