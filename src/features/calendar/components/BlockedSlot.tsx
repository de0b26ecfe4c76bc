import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';

import {FeedbackPressable, MaterialIcon, ThemedText} from '@shared/components';
import {RADII, SPACING_SCALE} from '@shared/constants';
import {createStylesHook} from '@shared/theme';

import {
  BLOCK_HIT_SLOP,
  GRID_LAYOUT,
  NARROW_COLUMN_MAX_FONT_SCALE,
} from '../calendar.config';
import {useCalendarActions} from '../hooks/useCalendarActions';
import {useTimeBlockPeriod} from '../hooks/useTimeBlockPeriod';
import type {TimeBlockEntry} from '../services/entries';
import {HatchPattern} from './HatchPattern';

/** A tall block repeats its label at this interval, so that one is on screen at any scroll position. */
const SECTION_HEIGHT = 240;

interface BlockedSlotProps {
  entry: TimeBlockEntry;
  professionalName: string;
  width: number;
  height: number;
  style: StyleProp<ViewStyle>;
}

export function BlockedSlot({
  entry: {timeBlock},
  professionalName,
  width,
  height,
  style,
}: BlockedSlotProps) {
  const styles = useStyles();
  const {t} = useTranslation('calendar');
  const {openTimeBlock} = useCalendarActions();
  const period = useTimeBlockPeriod(timeBlock);
  const isNarrow = width < GRID_LAYOUT.regularColumnWidth;
  return (
    <FeedbackPressable
      aria-label={[
        t('timeBlock.blocked'),
        timeBlock.note,
        period,
        professionalName,
      ]
        .filter(Boolean)
        .join(', ')}
      hitSlop={BLOCK_HIT_SLOP}
      style={[styles.block, style]}
      onPress={() => openTimeBlock(timeBlock)}>
      {Array.from({length: Math.ceil(height / SECTION_HEIGHT)}, (_, index) => (
        <View key={index} style={{height: Math.min(height, SECTION_HEIGHT)}}>
          <HatchPattern />
          <View style={isNarrow ? styles.narrowLabel : styles.label}>
            <MaterialIcon
              name="lock-outline"
              size={12}
              color="textSecondary"
              style={styles.icon}
            />
            <ThemedText
              variant="tag"
              color="textSecondary"
              numberOfLines={isNarrow ? 1 : 2}
              maxFontSizeMultiplier={NARROW_COLUMN_MAX_FONT_SCALE}
              style={isNarrow ? styles.narrowText : styles.text}>
              {timeBlock.note ?? (isNarrow ? '' : t('timeBlock.blocked'))}
            </ThemedText>
          </View>
        </View>
      ))}
    </FeedbackPressable>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  block: {
    overflow: 'hidden',
    borderRadius: RADII.block,
    backgroundColor: colors.inputFill,
  },
  label: {
    flexDirection: 'row',
    gap: 3,
    paddingHorizontal: 6,
    paddingTop: SPACING_SCALE.xs,
  },
  narrowLabel: {paddingLeft: 3, paddingTop: SPACING_SCALE.xxs},
  icon: {marginTop: 1},
  text: {flex: 1},
  narrowText: {fontSize: 10, letterSpacing: -0.3},
}));
