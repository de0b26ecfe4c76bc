import {secondsInMinute} from 'date-fns/constants';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '@shared/hooks';

const NO_VALUE = '—';
/** From this amount up, cents are omitted so that a figure fits its card. */
const MIN_ROUNDED_AMOUNT = 100;

/** Formatters for metrics, which have no value when there is nothing to measure. */
export function useMetricFormatters() {
  const {t} = useTranslation('results');
  const {formatDuration, formatMoney, formatWholeMoney, formatPercent} =
    useFormatters();

  function formatAmount(amount: number | null): string {
    if (amount === null) {
      return NO_VALUE;
    }
    const showsCents = amount < MIN_ROUNDED_AMOUNT && !Number.isInteger(amount);
    return showsCents ? formatMoney(amount) : formatWholeMoney(amount);
  }

  function formatRate(rate: number | null): string {
    return rate === null ? NO_VALUE : formatPercent(rate);
  }

  function formatSeconds(seconds: number | null): string {
    if (seconds === null) {
      return NO_VALUE;
    }
    return Math.round(seconds) < secondsInMinute
      ? t('service.seconds', {seconds: Math.round(seconds)})
      : formatDuration(Math.round(seconds / secondsInMinute));
  }

  return {formatAmount, formatRate, formatSeconds};
}
