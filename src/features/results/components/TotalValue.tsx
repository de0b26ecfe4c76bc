import {StyleSheet} from 'react-native';
import {ThemedText} from '@shared/components';
import {TYPOGRAPHY} from '@shared/constants';

const NUMBER_PATTERN = /(\d(?:.*\d)?|—)/;

interface TotalValueProps {
  /** A formatted number, with its currency before or after it. */
  value: string;
}

/** Sets the currency in small type, which leaves room for the change beside the number. */
export function TotalValue({value}: TotalValueProps) {
  const [prefix, number, suffix] = value.split(NUMBER_PATTERN);

  return (
    <ThemedText
      variant="figure"
      numberOfLines={1}
      adjustsFontSizeToFit
      style={styles.value}>
      <ThemedText variant="small" weight="bold" style={styles.currency}>
        {prefix}
      </ThemedText>
      {number}
      <ThemedText variant="small" weight="bold" style={styles.currency}>
        {suffix}
      </ThemedText>
    </ThemedText>
  );
}

const styles = StyleSheet.create({
  value: {flexShrink: 1},
  // A nested text's line height applies to the whole line, and a smaller one clips the number.
  currency: {lineHeight: TYPOGRAPHY.figure.lineHeight},
});
