import { format as formatNumber } from 'numfmt';

import type { CellValue } from '../../formula';
import type { CellFormat } from '../fields';

export const PLAIN_TEXT_FORMAT = '@';

const LOWER_CASE_EXPONENT = /0e(?=[-+]0)/g;

export type Alignment = NonNullable<CellFormat['alignment']>;

/** Excel's format codes allow `0.0e-00`, which numfmt accepts only as `0.0E-00`. */
export function normalizeExponent(numberFormat: string): string {
  return numberFormat.replace(LOWER_CASE_EXPONENT, '0E');
}

/** The text of a cell. `numberFormat` is an Excel format code, and `locale` a BCP 47 tag. */
export function formatValue(
  value: CellValue,
  numberFormat: CellFormat['numberFormat'],
  locale: string,
): string {
  if (value === null) return '';
  if (typeof value === 'object') return value.error;
  if (typeof value === 'boolean') return value ? 'TRUE' : 'FALSE';
  if (typeof value === 'string') return value;
  const writtenFormat = numberFormat ?? 'General';
  const normalizedFormat = normalizeExponent(writtenFormat);
  const text = formatNumber(normalizedFormat, value, { locale, throws: false }).trim();
  return normalizedFormat === writtenFormat ? text : text.replace(/(\d)E(?=[-+]?\d)/, '$1e');
}

export function getAlignment(value: CellValue, format: CellFormat): Alignment {
  if (format.alignment) return format.alignment;
  if (typeof value === 'number') return 'right';
  return typeof value === 'string' || value === null ? 'left' : 'center';
}
