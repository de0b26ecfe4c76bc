import {createInstance, type i18n} from 'i18next';
import {findBestLanguageTag} from 'react-native-localize';
import {
  DEFAULT_LANGUAGE,
  LANGUAGES,
  NAMESPACES,
  RESOURCES,
  type Language,
} from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof RESOURCES.en;
  }
}

export function getDeviceLanguage(): Language {
  return findBestLanguageTag(LANGUAGES)?.languageTag ?? DEFAULT_LANGUAGE;
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  instance.init({
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    resources: RESOURCES,
    ns: NAMESPACES,
    defaultNS: 'common',
    initAsync: false,
    // React Native renders text, not HTML.
    interpolation: {escapeValue: false},
  });
  return instance;
}
