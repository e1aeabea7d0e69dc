import { MAX_SERIAL, toCalendarDate, type CalendarDate } from '../date/serial';
import { roundToDigits } from '../math/rounding';

// TEXT fills columns, mostly with a few patterns, for which numfmt takes several times longer.

const DECIMAL_PATTERN = /^(#,##)?0(?:\.(0{1,9}))?$/;
const DATE_PATTERN = /^(yyyy|mm?|dd?)([-/])(mm?|dd?)\2(yyyy|mm?|dd?)$/;

/** With this few digits, toFixed writes the same digits as Excel. */
const MAX_SCALED_VALUE = 1e13;

function formatDecimal(value: number, digitCount: number, hasCommas: boolean): string | undefined {
  if (Math.abs(value) * 10 ** digitCount >= MAX_SCALED_VALUE) return undefined;
  const rounded = roundToDigits(value, digitCount);
  let digits = Math.abs(rounded).toFixed(digitCount);
  if (hasCommas) {
    const integerLength = digitCount > 0 ? digits.length - digitCount - 1 : digits.length;
    for (let index = integerLength - 3; index > 0; index -= 3) {
      digits = `${digits.slice(0, index)},${digits.slice(index)}`;
    }
  }
  return rounded < 0 ? `-${digits}` : digits;
}

function formatDatePart({ year, month, day }: CalendarDate, code: string): string {
  if (code === 'yyyy') return String(year);
  return String(code[0] === 'm' ? month : day).padStart(code.length, '0');
}

/** Formats patterns like #,##0.00 and yyyy-mm-dd. Returns undefined for any other. */
export function formatCommonPattern(value: number, pattern: string): string | undefined {
  const decimal = DECIMAL_PATTERN.exec(pattern);
  if (decimal) return formatDecimal(value, decimal[2]?.length ?? 0, decimal[1] !== undefined);
  const match = DATE_PATTERN.exec(pattern);
  if (!match || !Number.isInteger(value) || value < 0 || value > MAX_SERIAL) return undefined;
  const calendarDate = toCalendarDate(value);
  const codes = [match[1]!, match[3]!, match[4]!];
  return codes.map((code) => formatDatePart(calendarDate, code)).join(match[2]);
}
