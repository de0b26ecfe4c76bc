import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {createDateFormatters} from '../utils/dateFormatters';
import {createNumberFormatters} from '../utils/numberFormatters';
import {formatPhone} from '../utils/phone';
import {useBusiness} from './accountHooks';
import {useLanguage} from './useLanguage';

/** Formatters for the user's language and the business's timezone and currency. */
export function useFormatters() {
  const {t} = useTranslation();
  const language = useLanguage();
  const {timezone, currency} = useBusiness();

  return useMemo(
    () => ({
      ...createDateFormatters({timezone, language, t}),
      ...createNumberFormatters({currency, language}),
      formatPhone,
    }),
    [t, language, timezone, currency],
  );
}

export type Formatters = ReturnType<typeof useFormatters>;
