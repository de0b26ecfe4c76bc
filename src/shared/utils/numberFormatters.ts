import type {Language} from '../i18n';

interface NumberFormatterOptions {
  currency: string;
  language: Language;
}

/** The formatters accept strings because the API serializes decimals as strings. */
export function createNumberFormatters({
  currency,
  language,
}: NumberFormatterOptions) {
  function formatNumber(value: number | string): string {
    return Number(value).toLocaleString(language, {maximumFractionDigits: 1});
  }

  function formatMoney(amount: number | string): string {
    return Number(amount).toLocaleString(language, {
      style: 'currency',
      currency,
    });
  }

  /** A `ratio` of 0.25 gives "25%". */
  function formatPercent(ratio: number | string): string {
    return Number(ratio).toLocaleString(language, {style: 'percent'});
  }

  return {formatNumber, formatMoney, formatPercent};
}
