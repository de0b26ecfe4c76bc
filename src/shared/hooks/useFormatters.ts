import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {createDateFormatters} from '../utils/dateFormatters';
import {createNumberFormatters} from '../utils/numberFormatters';
import {formatPhone} from '../utils/phone';
import {useBusiness} from './accountHooks';
import {useLanguage} from './useLanguage';

/** Formatters for the user's language and the business's timezone, country and currency. */
export function useFormatters() {
  const {t} = useTranslation();
  const language = useLanguage();
  const {timezone, country, currency} = useBusiness();

  return useMemo(
    () => ({
      ...createDateFormatters({timezone, language, t}),
      ...createNumberFormatters({country, currency, language}),
      formatPhone,
    }),
    [t, language, timezone, country, currency],
  );
}

export type Formatters = ReturnType<typeof useFormatters>;
