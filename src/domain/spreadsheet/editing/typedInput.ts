import { format as formatNumber, getFormatFromId, parseNumber, parseValue } from 'numfmt';

import type { CellFormat } from '../../fields';
import {
  countDecimals,
  countFormatDecimals,
  createCurrencyFormat,
  createDecimalPattern,
  CURRENCY_SYMBOL,
  DURATION_FORMAT,
  getDecimalSeparator,
  getDefaultCurrencySymbol,
  getNumberFormatKind,
  getShortDateFormat,
  roundToCellPrecision,
} from '../numberFormats';
import { isFormula, parseLiteral, serializeInput, serializeLiteral } from '../rawInput';

const CURRENCY_SYMBOL_PATTERN = new RegExp(CURRENCY_SYMBOL);
/** Codes with leading zeros, phone numbers, digits past a double's precision and spans like 1-2. */
const IDENTIFIER_PATTERN = /^(?:0\d+|\+\d{7,}|-?\d{16,}|\d+-\d+)$/;
/** No number or date is longer, so longer text skips the parsers. */
const MAX_VALUE_LENGTH = 64;

type TypedNumber = { value: number; numberFormat?: string; currencySymbol?: string };

type TypedInput = {
  /** Raw input, with a formula still in A1 notation. */
  input: string;
  /** Set when the text implies a format that the cell does not have. */
  numberFormat?: string;
};

/** Also accepts a decimal point in a decimal-comma locale, where "1.5" would read as 1 May. */
function parseAmount(text: string, locale: string): number | undefined {
  return (parseNumber(text, { locale }) ?? parseNumber(text, { locale: 'en-US' }))?.value;
}

/** The sign of a currency such as "€", or the locale's own symbol such as "kr" or "R$". */
function findCurrencySymbol(text: string, locale: string): string | undefined {
  const localSymbol = getDefaultCurrencySymbol(locale);
  return text.includes(localSymbol) ? localSymbol : CURRENCY_SYMBOL_PATTERN.exec(text)?.[0];
}

function parseCurrency(text: string, locale: string): TypedNumber | undefined {
  const currencySymbol = findCurrencySymbol(text, locale);
  if (currencySymbol === undefined) return undefined;
  const symbolIndex = text.indexOf(currencySymbol);
  const prefix = text.slice(0, symbolIndex).trim();
  const suffix = text.slice(symbolIndex + currencySymbol.length).trim();
  const isLeading = prefix === '' || prefix === '-';
  const value = isLeading || suffix === '' ? parseAmount(prefix + suffix, locale) : undefined;
  if (value === undefined) return undefined;

  const decimalCount = Number.isInteger(value) && !/[.,]00\D*$/.test(text) ? 0 : 2;
  const numberFormat = createCurrencyFormat(
    currencySymbol,
    isLeading ? 'before' : 'after',
    decimalCount,
  );
  return { value, numberFormat, currencySymbol };
}

function parseTypedNumber(text: string, locale: string): TypedNumber | undefined {
  if (text.length > MAX_VALUE_LENGTH || !/\d/.test(text)) return undefined;
  if (IDENTIFIER_PATTERN.test(text)) return undefined;
  if (/^-?\d+$/.test(text)) return { value: Number(text) };
  const currency = parseCurrency(text, locale);
  if (currency) return currency;

  const amount = parseAmount(text, locale);
  if (amount !== undefined && text.endsWith('%')) {
    return { value: amount, numberFormat: `${createDecimalPattern(countDecimals(amount * 100))}%` };
  }
  if (amount !== undefined) return { value: amount };
  // numfmt reads "5 pm" but not "5pm".
  const parsed = parseValue(text.replace(/(\d)([ap]m)$/i, '$1 $2'), { locale });
  if (typeof parsed?.value !== 'number') return undefined;
  const numberFormat = parsed.formatId ? getFormatFromId(parsed.formatId, locale) : undefined;
  return { value: parsed.value, numberFormat };
}

/** "$12.50" in a cell that shows whole dollars would otherwise read "$13". */
function showsTypedDecimals(numberFormat: string, { value, currencySymbol }: TypedNumber): boolean {
  if (currencySymbol === undefined) return true;
  return countFormatDecimals(numberFormat) >= Math.min(countDecimals(value), 2);
}

/** Reads `text` as the user of `locale` means it, in a cell that has `numberFormat`. */
export function parseTypedInput(
  text: string,
  numberFormat: CellFormat['numberFormat'],
  locale: string,
): TypedInput {
  const kind = getNumberFormatKind(numberFormat);
  if (kind === 'text') return { input: serializeLiteral(text) };
  if (text.startsWith("'") || isFormula(text)) return { input: serializeInput(text) };
  const trimmedText = text.trim();
  if (trimmedText === '') return { input: '' };
  if (/^(?:true|false)$/i.test(trimmedText)) return { input: trimmedText.toUpperCase() };

  const typed = parseTypedNumber(trimmedText, locale);
  if (!typed || !Number.isFinite(typed.value)) return { input: serializeInput(text) };
  if (typed.numberFormat === undefined) {
    const value = kind === 'percent' ? roundToCellPrecision(typed.value / 100) : typed.value;
    return { input: serializeLiteral(value) };
  }
  const input = serializeLiteral(typed.value);
  const keepsFormat =
    numberFormat &&
    kind === getNumberFormatKind(typed.numberFormat) &&
    numberFormat.includes(typed.currencySymbol ?? '') &&
    showsTypedDecimals(numberFormat, typed);
  return keepsFormat ? { input } : { input, numberFormat: typed.numberFormat };
}

function formatEditedNumber(
  value: number,
  numberFormat: CellFormat['numberFormat'],
  locale: string,
): string {
  const localizeNumber = (number: number): string =>
    String(number).replace('.', getDecimalSeparator(locale));
  const kind = getNumberFormatKind(numberFormat);
  if (kind === 'percent') {
    return `${localizeNumber(roundToCellPrecision(value * 100))}%`;
  }
  if ((kind !== 'date' && kind !== 'time') || value < 0) return localizeNumber(value);
  const secondsFormat = Math.round(value * 86_400) % 60 === 0 ? '' : ':ss';
  if (value < 1 || numberFormat?.includes('[h')) {
    return formatNumber(DURATION_FORMAT + secondsFormat, value, { locale });
  }
  const dateFormat = getShortDateFormat(locale).replace(/y+/, 'yyyy');
  const format = Number.isInteger(value) ? dateFormat : `${dateFormat} h:mm${secondsFormat}`;
  return formatNumber(format, value, { locale });
}

/** The text that the formula bar shows for `input`: the inverse of `parseTypedInput`. */
export function formatEditedText(
  input: string,
  numberFormat: CellFormat['numberFormat'],
  locale: string,
): string {
  if (isFormula(input)) return input;
  const value = parseLiteral(input);
  if (typeof value === 'number') return formatEditedNumber(value, numberFormat, locale);
  if (typeof value !== 'string') return input;
  const isUnambiguous = parseTypedInput(value, numberFormat, locale).input === input;
  return isUnambiguous ? value : `'${value}`;
}
