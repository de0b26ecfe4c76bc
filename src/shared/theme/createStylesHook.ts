import {StyleSheet} from 'react-native';

import {THEMES} from '@shared/constants';
import type {Theme} from '@shared/constants';

import {useTheme} from './ThemeProvider';

/**
 * Builds one StyleSheet per color scheme and returns a hook that selects the current one.
 *
 * @example
 * const useStyles = createStylesHook(({colors}) => ({card: {backgroundColor: colors.card}}));
 */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (
    theme: Theme,
  ) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(THEMES.light)),
    dark: StyleSheet.create(buildStyles(THEMES.dark)),
  };
  return function useStyles() {
    return styleSheets[useTheme().scheme];
  };
}
