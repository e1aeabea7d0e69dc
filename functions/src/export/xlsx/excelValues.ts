import type { CellErrorValue, Style } from 'exceljs';
import type { CellFormat } from '../../../../src/domain/fields';
import type { CellValue } from '../../../../src/formula';
import { CELL_FILL_COLORS, CELL_TEXT_COLORS } from '../colors';
import { toXmlText } from '../xmlText';

export type ExcelValue = string | number | boolean | CellErrorValue | undefined;

// Excel refuses a file with any other error value.
const FILE_ERRORS = ['#NULL!', '#DIV/0!', '#VALUE!', '#REF!', '#NAME?', '#NUM!', '#N/A'] as const;
const DEFAULT_FONT = { name: 'Calibri', size: 11 };

/** Excel reads `_x0041_` as the character U+0041, so the underscore of such text is escaped. */
export function toExcelText(text: string): string {
  return toXmlText(text).replace(/_(?=x[\dA-Fa-f]{4}_)/g, '_x005F_');
}

export function toExcelValue(value: CellValue): ExcelValue {
  if (value === null) return undefined;
  if (typeof value === 'string') return toExcelText(value);
  if (typeof value !== 'object') return value;
  return { error: FILE_ERRORS.find((error) => error === value.error) ?? '#VALUE!' };
}

function toArgb(hexColor: string): { argb: string } {
  return { argb: `FF${hexColor.slice(1).toUpperCase()}` };
}

export function toExcelStyle(format: CellFormat, isMultiline: boolean): Partial<Style> {
  const { numberFormat, bold, italic, alignment, textColor, fillColor } = format;
  const style: Partial<Style> = {};
  if (numberFormat) style.numFmt = toXmlText(numberFormat);
  if (bold || italic || textColor) {
    const color = textColor ? toArgb(CELL_TEXT_COLORS[textColor]) : undefined;
    style.font = { ...DEFAULT_FONT, bold: Boolean(bold), italic: Boolean(italic), color };
  }
  if (alignment || isMultiline) {
    style.alignment = { horizontal: alignment ?? undefined, wrapText: isMultiline };
  }
  if (fillColor) {
    const fgColor = toArgb(CELL_FILL_COLORS[fillColor]);
    style.fill = { type: 'pattern', pattern: 'solid', fgColor };
  }
  return style;
}
