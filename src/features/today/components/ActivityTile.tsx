import {View} from 'react-native';
import {
  FeedbackPressable,
  IconTile,
  ThemedText,
  type MaterialIconName,
} from '@shared/components';
import {
  ELEVATIONS,
  FIXED_CONTAINER_MAX_FONT_SCALE,
  RADII,
  SPACING_SCALE,
  type Tone,
} from '@shared/constants';
import {useIsNarrowScreen} from '@shared/hooks';
import {createStylesHook} from '@shared/theme';

interface ActivityTileProps {
  icon: MaterialIconName;
  tone: Tone;
  label: string;
  count: number;
  /** The highest count in the row, which sets one font size for all its tiles. */
  highestCount: number;
  isSelected: boolean;
  onPress: () => void;
}

export function ActivityTile({
  icon,
  tone,
  label,
  count,
  highestCount,
  isSelected,
  onPress,
}: ActivityTileProps) {
  const styles = useStyles();
  const maxLargeCount = useIsNarrowScreen() ? 9 : 99;

  return (
    <FeedbackPressable
      aria-label={`${label}: ${count}`}
      aria-expanded={isSelected}
      style={[styles.tile, isSelected && styles.selected]}
      onPress={onPress}>
      <View style={styles.figure}>
        <IconTile icon={icon} tone={tone} />
        <ThemedText
          variant={highestCount <= maxLargeCount ? 'figure' : 'title'}
          weight="bold"
          maxFontSizeMultiplier={FIXED_CONTAINER_MAX_FONT_SCALE}>
          {count}
        </ThemedText>
      </View>
      <ThemedText
        variant="small"
        color="textSecondary"
        maxFontSizeMultiplier={FIXED_CONTAINER_MAX_FONT_SCALE}
        style={styles.label}>
        {label}
      </ThemedText>
    </FeedbackPressable>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  tile: {
    flex: 1,
    gap: SPACING_SCALE.sm,
    padding: SPACING_SCALE.sm,
    paddingRight: SPACING_SCALE.xxs,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: RADII.card,
    backgroundColor: colors.card,
    ...ELEVATIONS.card,
  },
  selected: {borderColor: colors.primary},
  figure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING_SCALE.sm,
  },
  label: {fontSize: 12, lineHeight: 16},
}));
