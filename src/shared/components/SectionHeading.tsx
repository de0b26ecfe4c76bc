import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACING_SCALE} from '@shared/constants';

import {ThemedText} from './ThemedText';

interface SectionHeadingProps {
  title: string;
  /** Rendered directly after the title, such as a count. */
  accessory?: ReactNode;
  /** Secondary text at the trailing edge. */
  detail?: string;
}

export function SectionHeading({
  title,
  accessory,
  detail,
}: SectionHeadingProps) {
  return (
    <View style={styles.heading}>
      <View style={styles.titleGroup}>
        <ThemedText role="heading" weight="semibold" style={styles.title}>
          {title}
        </ThemedText>
        {accessory}
      </View>
      {detail !== undefined && (
        <ThemedText variant="small" color="textSecondary">
          {detail}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The margins assume a parent with the standard gap between cards.
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING_SCALE.sm,
    marginTop: SPACING_SCALE.xs,
    marginBottom: -SPACING_SCALE.xs,
    paddingHorizontal: SPACING_SCALE.xxs,
  },
  titleGroup: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING_SCALE.sm,
  },
  title: {flexShrink: 1},
});
