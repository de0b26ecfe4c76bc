import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACING_SCALE} from '@shared/constants';
import type {FontWeightName, Tone} from '@shared/constants';

import {FeedbackPressable} from './FeedbackPressable';
import {IconTile} from './IconTile';
import {MaterialIcon} from './MaterialIcon';
import type {MaterialIconName} from './MaterialIcon';
import {ThemedText} from './ThemedText';

export interface ListRowProps {
  title: string;
  titleWeight?: FontWeightName;
  subtitle?: string;
  /** Shown in an IconTile of `iconTone`. */
  icon?: MaterialIconName;
  iconTone?: Tone;
  /** A custom leading element, such as an Avatar. */
  leading?: ReactNode;
  /** The current value of a setting. */
  value?: string;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  accessibilityLabel?: string;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleWeight = 'medium',
  subtitle,
  icon,
  iconTone,
  leading,
  value,
  trailing,
  accessibilityLabel,
  onPress,
}: ListRowProps) {
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={iconTone} /> : leading}
      <View style={styles.texts}>
        <ThemedText weight={titleWeight} numberOfLines={2}>
          {title}
        </ThemedText>
        {subtitle ? (
          <ThemedText variant="small" color="textSecondary" numberOfLines={3}>
            {subtitle}
          </ThemedText>
        ) : null}
      </View>
      {value !== undefined && (
        <ThemedText color="textSecondary" align="right" style={styles.value}>
          {value}
        </ThemedText>
      )}
      {trailing}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <FeedbackPressable
      aria-label={accessibilityLabel}
      style={styles.row}
      onPress={onPress}>
      {content}
      {!trailing && (
        <MaterialIcon name="chevron-right" size={20} color="textSecondary" />
      )}
    </FeedbackPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING_SCALE.md,
    paddingHorizontal: SPACING_SCALE.lg,
    paddingVertical: SPACING_SCALE.md,
  },
  texts: {flex: 1},
  value: {maxWidth: '40%'},
});
