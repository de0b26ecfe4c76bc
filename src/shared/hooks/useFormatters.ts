import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {createDateFormatters} from '../utils/dateFormatters';
import {createNumberFormatters} from '../utils/numberFormatters';
import {formatPhone} from '../utils/phone';
import {useBusiness} from './accountHooks';
import {useLanguage} from './useLanguage';

/** Formatters for the user's language and the business's timezone, currency and country. */
export function useFormatters() {
  const {t} = useTranslation();
  const language = useLanguage();
  const {timezone, currency, country} = useBusiness();

  return useMemo(
    () => ({
      ...createDateFormatters({timezone, language, t}),
      ...createNumberFormatters({currency, language}),
      formatPhone: (phone: string) => formatPhone(phone, country),
    }),
    [t, language, timezone, currency, country],
  );
}

export type Formatters = ReturnType<typeof useFormatters>;
