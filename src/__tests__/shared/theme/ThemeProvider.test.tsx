import {renderHookAsync} from '@testing-library/react-native';
import {AccessibilityInfo, useColorScheme} from 'react-native';

import {THEMES} from '@shared/constants';
import type {AppearancePreference} from '@shared/constants';
import {
  createStylesHook,
  ThemeProvider,
  useReducedMotion,
  useTheme,
} from '@shared/theme';

async function renderThemedHook<Result>(
  useHook: () => Result,
  appearance: AppearancePreference,
) {
  const {result} = await renderHookAsync(useHook, {
    wrapper: ({children}) => (
      <ThemeProvider appearance={appearance}>{children}</ThemeProvider>
    ),
  });
  return result.current;
}

it('follows the device when the appearance is "system"', async () => {
  jest.mocked(useColorScheme).mockReturnValue('dark');

  const theme = await renderThemedHook(useTheme, 'system');

  expect(theme.scheme).toBe('dark');
});

it('prefers an explicit appearance to the device', async () => {
  jest.mocked(useColorScheme).mockReturnValue('dark');

  const theme = await renderThemedHook(useTheme, 'light');

  expect(theme.scheme).toBe('light');
});

it('selects the StyleSheet of the current scheme', async () => {
  const useStyles = createStylesHook(({colors}) => ({
    card: {backgroundColor: colors.card},
  }));

  const styles = await renderThemedHook(useStyles, 'dark');

  expect(styles.card.backgroundColor).toBe(THEMES.dark.colors.card);
});

it("reports the device's reduced motion setting", async () => {
  jest
    .mocked(AccessibilityInfo.isReduceMotionEnabled)
    .mockResolvedValueOnce(true);

  const isMotionReduced = await renderThemedHook(useReducedMotion, 'light');

  expect(isMotionReduced).toBe(true);
});
