import { format as formatNumber } from 'numfmt';

import type { CellValue } from '../../formula';
import type { CellFormat } from '../fields';

export const PLAIN_TEXT_FORMAT = '@';

export type Alignment = NonNullable<CellFormat['alignment']>;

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
  return formatNumber(numberFormat ?? 'General', value, { locale, throws: false }).trim();
}

export function getAlignment(value: CellValue, format: CellFormat): Alignment {
  if (format.alignment) return format.alignment;
  if (typeof value === 'number') return 'right';
  return typeof value === 'string' || value === null ? 'left' : 'center';
}
