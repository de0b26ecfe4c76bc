import {DefaultTheme, type Theme} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTheme} from '@shared/theme';

export function useNavigationTheme(): Theme {
  const {scheme, colors} = useTheme();

  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: {
        primary: colors.primary,
        background: colors.page,
        card: colors.card,
        text: colors.text,
        border: colors.border,
        notification: colors.destructive,
      },
    }),
    [scheme, colors],
  );
}
