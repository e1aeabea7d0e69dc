export type DecimalSeparator = '.' | ',';

/** A value with the Excel format code that displays it as it was written. */
export type FormattedValue = { value: number; numberFormat: string };

/** Doubles hold 15 digits exactly; more digits are an identifier. */
const MAX_DIGIT_COUNT = 15;
/** Makes a format code display German separators (1.234,50) in every locale. */
const DECIMAL_COMMA_LOCALE = '[$-407]';

const CURRENCY =
  '(?:[A-Z]{0,2}\\p{Sc}|USD|EUR|GBP|CHF|JPY|CNY|INR|CAD|AUD|NZD|SEK|NOK|DKK|PLN|CZK|BRL|MXN|kr\\.?|zł|Kč|Ft|Fr\\.)';
const SPACE = '[ \\u00A0\\u202F]';
const AMOUNT_PATTERN = new RegExp(
  `^(?<prefix>[-−+(]?(?:${CURRENCY}${SPACE}?[-−(]?)?)` +
    `(?<numeral>[.,]?\\d(?:[\\d.,'’ \\u00A0\\u202F]*\\d)?)(?<exponent>[Ee][-+]?\\d{1,2})?` +
    `(?<suffix>[-)]?(?:${SPACE}?(?:%|${CURRENCY}))?\\)?)$`,
  'u',
);

// The groups are the integer part, its group separator and the fraction. No leading zeros.
const NUMERAL_PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^(0?|[1-9]\d*|[1-9]\d{0,2}([,'’ \u00A0\u202F])\d{3}(?:\2\d{3})*)(?:\.(\d+))?$/,
  ',': /^(0?|[1-9]\d*|[1-9]\d{0,2}([.'’ \u00A0\u202F])\d{3}(?:\2\d{3})*)(?:,(\d+))?$/,
};

type Affixes = { prefix: string; suffix: string };

function quoteLiteral(text: string): string {
  return text.replace(/[^%]+/g, '"$&"');
}

function createIntegerCode(integerPart: string, groupSeparator: string | undefined): string {
  if (groupSeparator === undefined) return integerPart === '' ? '#' : '0';
  if (/[.,]/.test(groupSeparator)) return '#,##0';
  const groupCount = integerPart.split(groupSeparator).length;
  return `#${`"${groupSeparator}"###`.repeat(groupCount - 1).slice(0, -1)}0`;
}

function createExponentCode(exponent: string): string {
  const digitsCode = exponent.replace(/\D/g, '').replace(/\d/g, '0');
  return exponent && `${exponent.charAt(0)}${exponent.includes('+') ? '+' : '-'}${digitsCode}`;
}

/** Both signs get a section, so that the format still fits after the value is edited. */
function createSignedCode(code: string, { prefix, suffix }: Affixes): string {
  const written = quoteLiteral(prefix) + code + quoteLiteral(suffix);
  if (!/[-−+()]/.test(prefix + suffix)) return written;
  const removeSign = (affix: string): string => quoteLiteral(affix.replace(/[-−+()]/g, ''));
  const unsigned = removeSign(prefix) + code + removeSign(suffix);
  if (prefix.includes('+')) return `${written};-${unsigned}`;
  return written === unsigned || `"-"${unsigned}` === written ? unsigned : `${unsigned};${written}`;
}

/** Reads a number, an amount or a percentage that is written with `decimalSeparator`. */
export function parseNumberText(
  text: string,
  decimalSeparator: DecimalSeparator,
): FormattedValue | null {
  const groups = AMOUNT_PATTERN.exec(text)?.groups;
  const { prefix = '', numeral = '', exponent = '', suffix = '' } = groups ?? {};
  const numeralMatch = groups && NUMERAL_PATTERNS[decimalSeparator].exec(numeral);
  if (!numeralMatch) return null;

  const [, integerPart = '', groupSeparator, fraction = ''] = numeralMatch;
  const integerDigits = integerPart.replace(/\D/g, '');
  const hasUnit = /[^-−+()]/.test(prefix + suffix);
  const isTelephoneNumber = prefix === '+' && fraction === '' && !hasUnit;
  const isProductCode = /^e\d/i.test(exponent) && fraction === '';
  const hasUnpairedParenthesis = prefix.includes('(') !== suffix.includes(')');
  // Accounting programs write 15.25- for a negative amount, and people write 5- for a range.
  const isOpenRange = suffix.startsWith('-') && fraction === '';
  if (integerDigits.length > MAX_DIGIT_COUNT) return null;
  if (isTelephoneNumber || isProductCode || isOpenRange || hasUnpairedParenthesis) return null;

  const power = Number(exponent.slice(1)) - (suffix.includes('%') ? 2 : 0);
  const magnitude = Number(`${integerDigits}.${fraction}e${power}`);
  const code =
    createIntegerCode(integerPart, groupSeparator) +
    (fraction && `.${'0'.repeat(fraction.length)}`) +
    createExponentCode(exponent);
  const locale = decimalSeparator === ',' && /[.,]/.test(numeral) ? DECIMAL_COMMA_LOCALE : '';
  return {
    value: /[-−(]/.test(prefix) || suffix.startsWith('-') ? -magnitude : magnitude,
    numberFormat: locale + createSignedCode(code, { prefix, suffix }),
  };
}
