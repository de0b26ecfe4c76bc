import {getDate, parseISO} from 'date-fns';
import {View} from 'react-native';

import {ThemedText} from '@shared/components';
import {RADII} from '@shared/constants';
import type {ColorName} from '@shared/constants';
import {createStylesHook} from '@shared/theme';

import {NARROW_COLUMN_MAX_FONT_SCALE} from '../calendar.config';

const TEXT_COLORS = {
  filled: 'onPrimary',
  tinted: 'link',
  plain: 'text',
  muted: 'textSecondary',
} satisfies Record<string, ColorName>;

export type DayEmphasis = keyof typeof TEXT_COLORS;

interface DayNumberProps {
  date: string;
  emphasis: DayEmphasis;
}

export function DayNumber({date, emphasis}: DayNumberProps) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.circle,
        emphasis === 'filled' && styles.filled,
        emphasis === 'tinted' && styles.tinted,
      ]}>
      <ThemedText
        weight={emphasis === 'muted' ? 'regular' : 'semibold'}
        color={TEXT_COLORS[emphasis]}
        maxFontSizeMultiplier={NARROW_COLUMN_MAX_FONT_SCALE}>
        {getDate(parseISO(date))}
      </ThemedText>
    </View>
  );
}

const useStyles = createStylesHook(({colors, tones}) => ({
  circle: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.pill,
  },
  filled: {backgroundColor: colors.primary},
  tinted: {backgroundColor: tones.info.background},
}));
