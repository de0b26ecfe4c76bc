import {StyleSheet, View} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';

import {RADII, SPACING_SCALE} from '@shared/constants';
import type {Tone} from '@shared/constants';
import {useTheme} from '@shared/theme';

import {MaterialIcon} from './MaterialIcon';
import type {MaterialIconName} from './MaterialIcon';
import {ThemedText} from './ThemedText';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: MaterialIconName;
  /** Leaves `label` to screen readers. */
  isIconOnly?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Tag({
  label,
  tone = 'neutral',
  icon,
  isIconOnly = false,
  style,
}: TagProps) {
  const {tones} = useTheme();
  return (
    <View
      aria-label={isIconOnly ? label : undefined}
      style={[styles.tag, {backgroundColor: tones[tone].background}, style]}>
      {icon && <MaterialIcon name={icon} size={12} tone={tone} />}
      {!isIconOnly && (
        <ThemedText
          variant="tag"
          tone={tone}
          numberOfLines={1}
          style={styles.label}>
          {label}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    minHeight: 20,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING_SCALE.xs,
    paddingHorizontal: SPACING_SCALE.sm,
    paddingVertical: SPACING_SCALE.xxs,
    borderRadius: RADII.tag,
  },
  label: {flexShrink: 1},
});
