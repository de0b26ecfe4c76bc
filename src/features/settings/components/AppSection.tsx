import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  ListRow,
  RowGroup,
  SectionHeading,
  type SheetOption,
} from '@shared/components';
import {useAppDispatch, useAppSelector} from '@shared/hooks';
import {getDeviceLanguage, LANGUAGES} from '@shared/i18n';
import {
  appearanceSelected,
  languageSelected,
  selectAppearancePreference,
  selectLanguagePreference,
  type LanguagePreference,
} from '../services/displaySettingsSlice';
import {APPEARANCE_OPTIONS, LANGUAGE_NAMES} from '../settings.config';
import {OptionRow} from './OptionRow';

export function AppSection() {
  const {t} = useTranslation('settings');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const language = useAppSelector(selectLanguagePreference);
  const appearance = useAppSelector(selectAppearancePreference);

  const languageOptions: SheetOption<LanguagePreference>[] = [
    {
      value: 'system',
      label: t('language.system'),
      description: LANGUAGE_NAMES[getDeviceLanguage()],
    },
    ...LANGUAGES.map(value => ({value, label: LANGUAGE_NAMES[value]})),
  ];
  const appearanceOptions = APPEARANCE_OPTIONS.map(option => ({
    ...option,
    label: t(`appearance.${option.value}`),
  }));

  return (
    <>
      <SectionHeading title={t('app.title')} />
      <RowGroup>
        <ListRow
          icon="lightning-bolt-outline"
          title={t('app.savedReplies')}
          onPress={() => navigation.navigate('SavedReplies')}
        />
        <OptionRow
          icon="translate"
          title={t('language.title')}
          options={languageOptions}
          selectedValue={language}
          onSelect={value => dispatch(languageSelected(value))}
        />
        <OptionRow
          icon="theme-light-dark"
          title={t('appearance.title')}
          options={appearanceOptions}
          selectedValue={appearance}
          onSelect={value => dispatch(appearanceSelected(value))}
        />
      </RowGroup>
    </>
  );
}
