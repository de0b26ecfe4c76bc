import type {MaterialIconName} from '@shared/components';
import type {AppearancePreference} from '@shared/constants';
import type {Language} from '@shared/i18n';

/** Each language is named in itself, so that its speakers can find it from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  'pt-BR': 'Português',
  es: 'Español',
};

export const APPEARANCE_OPTIONS: {
  value: AppearancePreference;
  icon: MaterialIconName;
}[] = [
  {value: 'system', icon: 'cellphone'},
  {value: 'light', icon: 'white-balance-sunny'},
  {value: 'dark', icon: 'weather-night'},
];
