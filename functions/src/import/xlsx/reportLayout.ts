import type { ConversionContext } from '../conversion';
import { listPartTexts, type OfficeParts } from '../officeArchive';
import type { SheetPart } from './sheetParts';
import { type Attributes, FILLED_CELL, listFilledPositions, parseAttributes } from './sheetXml';

// Read from the XML, since the parser ignores `customHeight`, `strike` and hidden="true".

const ROW_START = /<(?:\w{1,9}:)?row(?=[\s/>])/;
const COLUMN_TAG = /<(?:\w{1,9}:)?col\s[^<>]*/g;
const FONT_PART_PATH = /^xl\/(?:styles|sharedStrings)\.xml$/i;
const STRIKE_TAG = /<(?:\w{1,9}:)?strike(?:\s*\/| val="(?:1|true)")/;
/** In points: twice Excel's default. Editors also mark the default and padded rows as custom. */
const MIN_TALL_ROW_HEIGHT = 30;

function isEnabled(attributes: Attributes, name: string): boolean {
  return attributes.get(name) === '1' || attributes.get(name) === 'true';
}

function reportRows(sheetXml: string, context: ConversionContext): void {
  for (const rowXml of sheetXml.split(ROW_START).slice(1)) {
    if (rowXml.search(FILLED_CELL) === -1) continue;
    const row = parseAttributes(rowXml.slice(0, rowXml.indexOf('>')));
    const isTall = Number(row.get('ht')) >= MIN_TALL_ROW_HEIGHT;
    if (isEnabled(row, 'hidden')) context.addWarning('hiddenRows');
    else if (isTall && isEnabled(row, 'customHeight')) context.addWarning('rowHeights');
  }
}

function countHiddenColumns({ xml, remainingXml }: SheetPart): number {
  const hiddenRanges = (remainingXml.match(COLUMN_TAG) ?? [])
    .map(parseAttributes)
    .filter((column) => isEnabled(column, 'hidden'))
    .map((column) => ({ first: Number(column.get('min')), last: Number(column.get('max')) }));
  if (hiddenRanges.length === 0) return 0;

  const filledColumnNumbers = new Set<number>();
  for (const { columnIndex } of listFilledPositions(xml)) {
    filledColumnNumbers.add(columnIndex + 1);
  }
  return [...filledColumnNumbers].filter((number) =>
    hiddenRanges.some(({ first, last }) => first <= number && number <= last),
  ).length;
}

/** Reports strike-through, and the tall and hidden rows and columns that have a filled cell. */
export function reportLayout(
  parts: OfficeParts,
  sheetParts: readonly SheetPart[],
  context: ConversionContext,
): void {
  if (listPartTexts(parts, FONT_PART_PATH).some((xml) => STRIKE_TAG.test(xml))) {
    context.addWarning('strikethrough');
  }
  for (const sheetPart of sheetParts) {
    reportRows(sheetPart.xml, context);
    context.addWarning('hiddenColumns', countHiddenColumns(sheetPart));
  }
}
