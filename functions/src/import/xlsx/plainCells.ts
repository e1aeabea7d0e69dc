import type { Cell, Worksheet } from '@jsfkit/types';

import type { GridPosition } from '../../../../src/domain/spreadsheet';
import { parseCellLabel, parseColumnLetters } from './sheetXml';

// The parser builds a tree of a whole sheet, at 2 KB a cell. Most cells of a large sheet are a
// number or a repeated string, so those are taken out of its input and read here.

/** As Excel, Google Sheets and LibreOffice write it. The parser reads any other form. */
const PLAIN_CELL =
  /<c r="([A-Z]{1,3})([1-9]\d{0,6})"(?: s="(\d{1,6})")?(?: t="([ns])")?><v>(-?\d{1,20}(?:\.\d{1,30})?)<\/v><\/c>/g;
const HYPERLINK_LABEL = /hyperlink\s[^<>]{0,500}?\bref=["'](\w{2,10})/g;
const ARRAY_FORMULA = /t=["']array["']/;

export type PositionedCell = GridPosition & Cell;

/** `sourceLabel` is set for a string, and names a cell with the same one that the parser reads. */
export type PlainCell = PositionedCell & { sourceLabel?: string };

/** Returns the plain cells of a sheet, and its XML without them. */
export function extractPlainCells(sheetXml: string): {
  plainCells: PlainCell[];
  remainingXml: string;
} {
  // The parser attaches links and array ranges only to the cells that it reads.
  if (ARRAY_FORMULA.test(sheetXml)) return { plainCells: [], remainingXml: sheetXml };
  const linkedLabels = new Set(Array.from(sheetXml.matchAll(HYPERLINK_LABEL), (match) => match[1]));
  const labelsByStringIndex = new Map<number, string>();
  const plainCells: PlainCell[] = [];
  const remainingParts: string[] = [];
  let endIndex = 0;

  for (const match of sheetXml.matchAll(PLAIN_CELL)) {
    const [xml, letters = '', digits = '', styleIndex = '0', type, valueText] = match;
    if (linkedLabels.size > 0 && linkedLabels.has(letters + digits)) continue;
    const value = Number(valueText);
    const sourceLabel = type === 's' ? labelsByStringIndex.get(value) : undefined;
    if (type === 's' && sourceLabel === undefined) {
      labelsByStringIndex.set(value, letters + digits);
      continue;
    }
    plainCells.push({
      rowIndex: Number(digits) - 1,
      columnIndex: parseColumnLetters(letters),
      s: Number(styleIndex),
      v: value,
      sourceLabel,
    });
    if (match.index > endIndex) remainingParts.push(sheetXml.slice(endIndex, match.index));
    endIndex = match.index + xml.length;
  }
  return { plainCells, remainingXml: remainingParts.join('') + sheetXml.slice(endIndex) };
}

/** All cells of a parsed sheet, in no particular order. */
export function listSheetCells(
  { cells = {} }: Worksheet,
  plainCells: PlainCell[],
): PositionedCell[] {
  for (const cell of plainCells) {
    if (cell.sourceLabel !== undefined) cell.v = cells[cell.sourceLabel]?.v;
  }
  const parsedCells = Object.entries(cells).flatMap(([label, cell]) => {
    const position = parseCellLabel(label);
    return position ? Object.assign(position, cell) : [];
  });
  return plainCells.concat(parsedCells);
}
