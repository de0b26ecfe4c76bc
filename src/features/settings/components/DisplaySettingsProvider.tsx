import {useEffect, useLayoutEffect, useState, type ReactNode} from 'react';
import {I18nextProvider} from 'react-i18next';
import {Appearance} from 'react-native';
import {useAppSelector} from '@shared/hooks';
import {createI18n, getDeviceLanguage} from '@shared/i18n';
import {ThemeProvider} from '@shared/theme';
import {
  selectAppearancePreference,
  selectLanguagePreference,
} from '../services/displaySettingsSlice';

interface DisplaySettingsProviderProps {
  children: ReactNode;
}

/** Provides the translations and the theme that the user chose. */
export function DisplaySettingsProvider({
  children,
}: DisplaySettingsProviderProps) {
  const appearance = useAppSelector(selectAppearancePreference);
  const preference = useAppSelector(selectLanguagePreference);
  const language = preference === 'system' ? getDeviceLanguage() : preference;
  const [i18n] = useState(() => createI18n(language));

  useLayoutEffect(() => {
    i18n.changeLanguage(language);
  }, [i18n, language]);

  // The keyboard and the system dialogs follow the native color scheme.
  useEffect(() => {
    Appearance.setColorScheme(
      appearance === 'system' ? 'unspecified' : appearance,
    );
  }, [appearance]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider appearance={appearance}>{children}</ThemeProvider>
    </I18nextProvider>
  );
}
