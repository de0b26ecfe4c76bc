import {StyleSheet} from 'react-native';
import {ThemedText, type ThemedTextProps} from '@shared/components';
import {SPACING_SCALE} from '@shared/constants';

/** A centered line between bubbles. */
export function ThreadCaption(textProps: Omit<ThemedTextProps, 'style'>) {
  return (
    <ThemedText
      variant="label"
      color="textSecondary"
      align="center"
      {...textProps}
      style={styles.caption}
    />
  );
}

const styles = StyleSheet.create({
  caption: {
    paddingHorizontal: SPACING_SCALE.lg,
    paddingVertical: SPACING_SCALE.sm,
    fontSize: 12,
  },
});
