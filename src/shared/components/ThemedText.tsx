import {StyleSheet, Text} from 'react-native';
import type {TextProps, TextStyle} from 'react-native';

import {FONT_FAMILIES, TYPOGRAPHY} from '@shared/constants';
import type {
  ColorName,
  FontWeightName,
  TextVariant,
  Tone,
} from '@shared/constants';
import {useTheme} from '@shared/theme';

export interface ThemedTextProps extends TextProps {
  variant?: TextVariant;
  /** Overrides the weight of `variant`. */
  weight?: FontWeightName;
  color?: ColorName;
  /** Overrides `color` with the foreground of this tone. */
  tone?: Tone;
  align?: TextStyle['textAlign'];
  /** Tabular numerals, for times and figures. */
  tabular?: boolean;
}

export function ThemedText({
  variant = 'body',
  weight,
  color = 'text',
  tone,
  align,
  tabular,
  style,
  ...textProps
}: ThemedTextProps) {
  const {colors, tones} = useTheme();
  return (
    <Text
      {...textProps}
      style={[
        TYPOGRAPHY[variant],
        {
          color: tone ? tones[tone].foreground : colors[color],
          textAlign: align,
        },
        weight && {fontFamily: FONT_FAMILIES[weight]},
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: {fontVariant: ['tabular-nums']},
});
