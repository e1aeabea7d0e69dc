import { addLocale, getFormatFromId, getFormatInfo, getLocale, isValidFormat } from 'numfmt';

import type { CellFormat } from '../fields';
import { normalizeExponent, PLAIN_TEXT_FORMAT } from './displayText';

export const NUMBER_FORMAT_KINDS = [
  'automatic',
  'number',
  'currency',
  'percent',
  'date',
  'time',
  'text',
] as const;
export type NumberFormatKind = (typeof NUMBER_FORMAT_KINDS)[number];

type NumberFormat = CellFormat['numberFormat'];

// Ids of Excel's built-in formats, whose codes depend on the locale.
const SHORT_DATE_FORMAT_ID = 14;
const TIME_FORMAT_ID = 20;

/** Hours that continue past 24. */
export const DURATION_FORMAT = '[h]:mm';

/** The source of a regular expression. */
export const CURRENCY_SYMBOL = '[$£¥\\u20A0-\\u20BF]';
const CURRENCY_FORMAT_PATTERN = new RegExp(`${CURRENCY_SYMBOL}|"[A-Za-z.\\u00C0-\\u017F]{2,4}"`);

const MAX_DECIMAL_COUNT = 10;
/** The significant digits of a number without a format. */
const GENERAL_DIGIT_COUNT = 10;
/** Currencies without a minor unit: the yen, the won and the dong. */
const WHOLE_CURRENCY_PATTERN = /[¥₩₫]/;
/** Quoted text, escapes and bracketed modifiers, or else the last digit with its decimals. */
const DECIMALS_PATTERN = /"[^"]*"|[\\_*].|\[[^\]]*\]|[Ee][+-]0+|(0)(?:\.[0#]*)?(?![0#,])/g;

type DeviceLocale = {
  languageCode: string | null;
  regionCode: string | null;
  decimalSeparator: string | null;
  digitGroupingSeparator: string | null;
};

/** Returns a locale tag for parsing and formatting that has the device's own separators. */
export function registerLocale(device: DeviceLocale): string {
  const tag = [device.languageCode ?? 'en', device.regionCode].filter(Boolean).join('-');
  const locale = getLocale(tag);
  const decimal = device.decimalSeparator ?? locale?.decimal ?? '.';
  if (locale?.decimal !== decimal) {
    const group = device.digitGroupingSeparator ?? (decimal === ',' ? '.' : ',');
    addLocale({ ...(locale ?? getLocale('en-GB')), decimal, group }, tag);
  }
  return tag;
}

export function getDecimalSeparator(locale: string): string {
  return getLocale(locale)?.decimal ?? '.';
}

/** Removes the noise that binary arithmetic leaves past the 15 digits that a cell shows. */
export function roundToCellPrecision(value: number): number {
  return Number(value.toPrecision(15));
}

export function countDecimals(value: number): number {
  return String(roundToCellPrecision(value)).split('.')[1]?.length ?? 0;
}

export function countFormatDecimals(numberFormat: string): number {
  return getFormatInfo(normalizeExponent(numberFormat)).maxDecimals;
}

export function createDecimalPattern(decimalCount: number): string {
  return decimalCount > 0 ? `0.${'0'.repeat(decimalCount)}` : '0';
}

export function createCurrencyFormat(
  symbol: string,
  position: 'before' | 'after',
  decimalCount: number = 2,
): string {
  const digits = `#,##${createDecimalPattern(decimalCount)}`;
  return position === 'before' ? `"${symbol}"${digits}` : `${digits} "${symbol}"`;
}

export function createNumberFormat(
  kind: NumberFormatKind,
  locale: string,
  currencySymbol: string,
): string | null {
  switch (kind) {
    case 'automatic':
      return null;
    case 'number':
      return '#,##0.00';
    case 'currency':
      return createCurrencyFormat(
        currencySymbol,
        getDecimalSeparator(locale) === ',' ? 'after' : 'before',
      );
    case 'percent':
      return '0%';
    case 'date':
      return getShortDateFormat(locale);
    case 'time':
      return getFormatFromId(TIME_FORMAT_ID, locale);
    case 'text':
      return PLAIN_TEXT_FORMAT;
  }
}

export function getShortDateFormat(locale: string): string {
  return getFormatFromId(SHORT_DATE_FORMAT_ID, locale);
}

export function getNumberFormatKind(numberFormat: NumberFormat): NumberFormatKind {
  if (!numberFormat || !isValidFormat(normalizeExponent(numberFormat))) return 'automatic';
  const { type } = getFormatInfo(normalizeExponent(numberFormat));
  if (type === 'general') return 'automatic';
  if (type === 'date' || type === 'datetime') return 'date';
  if (type === 'time' || type === 'percent' || type === 'text' || type === 'currency') return type;
  return CURRENCY_FORMAT_PATTERN.test(numberFormat) ? 'currency' : 'number';
}

/** `numberFormat` with `change` more decimal places than it shows for `value`. */
export function changeDecimalCount(
  numberFormat: NumberFormat,
  value: number,
  change: number,
): NumberFormat {
  const kind = getNumberFormatKind(numberFormat);
  if (kind === 'date' || kind === 'time' || kind === 'text') return numberFormat;
  const format = kind === 'automatic' ? null : numberFormat;
  const currentCount = format
    ? countFormatDecimals(format)
    : countDecimals(Number(value.toPrecision(GENERAL_DIGIT_COUNT)));
  const pattern = createDecimalPattern(Math.min(currentCount + change, MAX_DECIMAL_COUNT));
  return (format ?? '0').replace(DECIMALS_PATTERN, (text, digit?: string) =>
    digit ? pattern : text,
  );
}

/** The currency format `numberFormat` with cents, so that a calculated amount is not rounded. */
export function addMinorUnits(numberFormat: string): string {
  const missingCount = 2 - countFormatDecimals(numberFormat);
  if (missingCount <= 0 || WHOLE_CURRENCY_PATTERN.test(numberFormat)) return numberFormat;
  return changeDecimalCount(numberFormat, 0, missingCount) ?? numberFormat;
}

export function getDefaultCurrencySymbol(locale: string): string {
  return getLocale(locale)?.currency ?? '$';
}
