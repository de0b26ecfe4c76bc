import type {Ref} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import type {ScrollViewProps} from 'react-native';

import {SPACING_SCALE} from '@shared/constants';

interface ScreenScrollViewProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** A ScrollView with the screen padding and the gap between cards. */
export function ScreenScrollView({
  contentContainerStyle,
  ...scrollViewProps
}: ScreenScrollViewProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING_SCALE.md,
    padding: SPACING_SCALE.lg,
    paddingBottom: SPACING_SCALE.xxl,
  },
});
