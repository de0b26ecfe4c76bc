import type {TextStyle} from 'react-native';

/** PostScript names of assets/fonts. The family selects the weight, so styles never set `fontWeight`. */
export const FONT_FAMILIES = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export type FontWeightName = keyof typeof FONT_FAMILIES;

const {regular, medium, semibold, bold} = FONT_FAMILIES;

export const TYPOGRAPHY = {
  display: {fontFamily: bold, fontSize: 38, lineHeight: 44, letterSpacing: -1},
  hero: {fontFamily: bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5},
  figure: {fontFamily: bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4},
  header: {fontFamily: bold, fontSize: 18, lineHeight: 24},
  title: {fontFamily: semibold, fontSize: 16, lineHeight: 22},
  body: {fontFamily: regular, fontSize: 15, lineHeight: 20},
  small: {fontFamily: regular, fontSize: 13, lineHeight: 18},
  label: {fontFamily: medium, fontSize: 13, lineHeight: 18},
  caption: {fontFamily: regular, fontSize: 11, lineHeight: 14},
  tag: {fontFamily: semibold, fontSize: 11, lineHeight: 14},
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Upper bound of the system font scale for text in a container of fixed size. */
export const FIXED_CONTAINER_MAX_FONT_SCALE = 1.3;

/**
 * Text of a TextInput. It has no `lineHeight`, which shifts single-line text off center on iOS,
 * and no outline, because the enclosing field shows focus.
 */
export const INPUT_TEXT_STYLE = {
  fontFamily: TYPOGRAPHY.body.fontFamily,
  fontSize: TYPOGRAPHY.body.fontSize,
  outlineStyle: 'solid',
  outlineWidth: 0,
} satisfies TextStyle;
