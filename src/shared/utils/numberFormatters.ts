import type {Language} from '../i18n';

interface NumberFormatterOptions {
  country: string;
  currency: string;
  language: Language;
}

export function createNumberFormatters({
  country,
  currency,
  language,
}: NumberFormatterOptions) {
  // The country selects the separators: Mexico writes 1,250.50 and Argentina 1.250,50.
  const [languageCode] = language.split('-');
  const locale = `${languageCode}-${country}`;

  function formatNumber(value: number): string {
    return value.toLocaleString(locale, {maximumFractionDigits: 1});
  }

  function formatMoney(amount: number): string {
    return amount.toLocaleString(locale, {style: 'currency', currency});
  }

  function formatWholeMoney(amount: number): string {
    return amount.toLocaleString(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: 0,
      maximumFractionDigits: 0,
    });
  }

  /** A `ratio` of 0.25 gives "25%". */
  function formatPercent(ratio: number): string {
    return ratio.toLocaleString(locale, {style: 'percent'});
  }

  return {formatNumber, formatMoney, formatWholeMoney, formatPercent};
}
