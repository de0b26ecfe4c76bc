import {StyleSheet, View} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';

import {FIXED_CONTAINER_MAX_FONT_SCALE, RADII} from '@shared/constants';
import {useTheme} from '@shared/theme';

import {ThemedText} from './ThemedText';

const MAX_DISPLAYED_COUNT = 99;

interface CountBadgeProps {
  /** Nothing is rendered for 0. */
  count: number;
  color?: 'primary' | 'destructive';
  style?: StyleProp<ViewStyle>;
}

export function CountBadge({count, color = 'primary', style}: CountBadgeProps) {
  const {colors} = useTheme();
  if (count === 0) {
    return null;
  }
  return (
    <View style={[styles.badge, {backgroundColor: colors[color]}, style]}>
      <ThemedText
        variant="tag"
        color="onPrimary"
        maxFontSizeMultiplier={FIXED_CONTAINER_MAX_FONT_SCALE}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: RADII.pill,
  },
});
