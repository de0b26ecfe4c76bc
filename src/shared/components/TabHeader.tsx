import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {
  CONTROL_SIZES,
  FIXED_CONTAINER_MAX_FONT_SCALE,
  SPACING_SCALE,
} from '@shared/constants';

import {ThemedText} from './ThemedText';
import {useLayoutWidth} from './useLayoutWidth';

interface TabHeaderProps {
  title?: string;
  /** Replaces `title`. */
  titleContent?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Controls under the title, such as a search field and filters. */
  children?: ReactNode;
}

export function TabHeader({
  title,
  titleContent,
  leading,
  trailing,
  children,
}: TabHeaderProps) {
  const [leadingWidth, handleLeadingLayout] = useLayoutWidth();
  const [trailingWidth, handleTrailingLayout] = useLayoutWidth();
  return (
    <View>
      <View style={styles.bar}>
        <View style={styles.actions} onLayout={handleLeadingLayout}>
          {leading}
        </View>
        <View
          style={[
            styles.spacer,
            {width: Math.max(trailingWidth - leadingWidth, 0)},
          ]}
        />
        <View style={styles.title}>
          {titleContent ?? (
            <ThemedText
              role="heading"
              variant="header"
              align="center"
              numberOfLines={1}
              maxFontSizeMultiplier={FIXED_CONTAINER_MAX_FONT_SCALE}>
              {title}
            </ThemedText>
          )}
        </View>
        <View
          style={[
            styles.spacer,
            {width: Math.max(leadingWidth - trailingWidth, 0)},
          ]}
        />
        <View style={styles.actions} onLayout={handleTrailingLayout}>
          {trailing}
        </View>
      </View>
      {children ? <View style={styles.controls}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: CONTROL_SIZES.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING_SCALE.lg,
  },
  actions: {flexDirection: 'row', alignItems: 'center'},
  // A spacer pads the narrower side to center the title, and collapses before the title truncates.
  spacer: {flexShrink: 100_000},
  title: {flexGrow: 1, flexShrink: 1},
  controls: {
    gap: 10,
    paddingHorizontal: SPACING_SCALE.lg,
    paddingTop: SPACING_SCALE.xxs,
    paddingBottom: SPACING_SCALE.md,
  },
});
