import {createI18n, type Language} from '@shared/i18n';
import {createDateFormatters} from '@shared/utils/dateFormatters';
import {createNumberFormatters} from '@shared/utils/numberFormatters';
import {formatPhone} from '@shared/utils/phone';

function createFormatters(language: Language = 'en') {
  const {t} = createI18n(language);
  return {
    ...createDateFormatters({timezone: 'America/Sao_Paulo', language, t}),
    ...createNumberFormatters({country: 'BR', currency: 'BRL', language}),
  };
}

it('formats an instant in the business timezone', () => {
  const {formatDateTime} = createFormatters();

  expect(formatDateTime('2027-02-17T00:30:00Z')).toBe('Tue 16 Feb, 21:30');
});

it('abbreviates Saturday with its accent in Portuguese', () => {
  expect(createFormatters('pt-BR').formatDate('2027-01-09')).toBe('Sáb 9 jan');
});

it('does not shift a local date', () => {
  expect(createFormatters().formatDate('2027-02-17')).toBe('Wed 17 Feb');
});

it.each([
  ['en', 'Friday, 8 January'],
  ['pt-BR', 'Sexta-feira, 8 de janeiro'],
  ['es', 'Viernes, 8 de enero'],
] as const)('formats a long date in %s', (language, expected) => {
  const {formatDate} = createFormatters(language);

  expect(formatDate('2027-01-08', 'long')).toBe(expected);
});

it.each([
  ['2027-01-08T02:59:00Z', 'Yesterday'],
  ['2027-01-08T03:00:00Z', 'Today'],
  ['2027-01-09', 'Tomorrow'],
  ['2027-01-11', 'Mon 11 Jan'],
  ['2026-12-30', '30 Dec 2026'],
])('formats the day of %s as %s', (value, expected) => {
  expect(createFormatters().formatRelativeDay(value)).toBe(expected);
});

it.each([
  ['2027-01-08T12:05:00Z', '09:05'],
  ['2027-01-07T12:05:00Z', 'Yesterday'],
  ['2027-01-02T12:05:00Z', 'Sat'],
  ['2027-01-01T12:05:00Z', '01/01/27'],
])('formats the list timestamp %s as %s', (instant, expected) => {
  expect(createFormatters().formatListTimestamp(instant)).toBe(expected);
});

it.each([
  [0, '0 min'],
  [59.9, '59 min'],
  [60, '1 h'],
  [90, '1 h 30 min'],
  [1_440, '1 d'],
  [3_065, '2 d 3 h'],
])('formats %d minutes as %s', (minutes, expected) => {
  expect(createFormatters().formatDuration(minutes)).toBe(expected);
});

it.each([
  ['en', 'R$1,234.50'],
  ['pt-BR', 'R$\u00a01.234,50'],
] as const)('formats money in %s', (language, expected) => {
  expect(createFormatters(language).formatMoney(1234.5)).toBe(expected);
});

it.each([
  ['+5531988124455', '+55 31 98812-4455'],
  ['+5491123456789', '+54 9 11 2345-6789'],
  ['+525541237788', '+52 55 4123 7788'],
  ['+999', '+999'],
])('formats the phone %s as %s', (phone, expected) => {
  expect(formatPhone(phone)).toBe(expected);
});

it.each([
  ['MX', 'MXN', '$12,500.50'],
  ['AR', 'ARS', '$\u00a012.500,50'],
])('formats money in the Spanish of %s', (country, currency, expected) => {
  const {formatMoney} = createNumberFormatters({
    country,
    currency,
    language: 'es',
  });

  expect(formatMoney(12500.5)).toBe(expected);
});
