import type { Cell, Worksheet } from '@jsfkit/types';
import { getElementsByTagName } from 'domutils';

import type { GridPosition } from '../../../../src/domain/spreadsheet';
import { parseMarkup } from '../html/parseMarkup';
import type { OfficeParts } from '../officeArchive';
import { parseCellLabel } from './sheetXml';

// The parser builds a tree of a whole sheet, at 2 KB a cell. Most cells of a large sheet are a
// number or a repeated string, so those are taken out of its input and read here.

/** As Excel, Google Sheets and LibreOffice write it. The parser reads any other form. */
const PLAIN_CELL =
  /<c r="(\w{2,10})"(?: s="(\d{1,6})")?(?: t="([ns])")?><v>(-?\d{1,20}(?:\.\d{1,30})?)<\/v><\/c>/g;
const HYPERLINK_LABEL = /<(?:\w{1,9}:)?hyperlink\s[^<>]{0,500}?\bref=["'](\w{2,10})/g;
const ARRAY_FORMULA = /\st=["']array["']/;

export type PositionedCell = GridPosition & Cell;

/** `sourceLabel` is set for a string, and names a cell with the same one that the parser reads. */
export type PlainCell = PositionedCell & { sourceLabel?: string };

/** The path of each sheet's part, in tab order. */
function listSheetPaths(parts: OfficeParts): string[] {
  const listAttributes = (path: string, tagName: string): Record<string, string>[] => {
    const document = parseMarkup(parts.get(path)?.toString() ?? '', { xmlMode: true });
    return getElementsByTagName(tagName, document).map(({ attribs }) => attribs);
  };
  const relationships = listAttributes('xl/_rels/workbook.xml.rels', 'Relationship');
  const targetsById = new Map(relationships.map(({ Id, Target }) => [Id, Target]));
  return listAttributes('xl/workbook.xml', 'sheet')
    .map((sheet) => targetsById.get(sheet['r:id']) ?? '')
    .map((target) => (target.startsWith('/') ? target.slice(1) : `xl/${target}`));
}

function extractSheetCells(sheetXml: string): { cells: PlainCell[]; remainingXml: string } {
  // The parser attaches links and array ranges only to the cells that it reads.
  if (ARRAY_FORMULA.test(sheetXml)) return { cells: [], remainingXml: sheetXml };
  const linkedLabels = new Set(Array.from(sheetXml.matchAll(HYPERLINK_LABEL), (match) => match[1]));
  const labelsByStringIndex = new Map<number, string>();
  const cells: PlainCell[] = [];
  const remainingParts: string[] = [];
  let endIndex = 0;

  for (const match of sheetXml.matchAll(PLAIN_CELL)) {
    const [xml, label = '', styleIndex = '0', type, valueText] = match;
    const position = parseCellLabel(label);
    if (!position || linkedLabels.has(label)) continue;
    const value = Number(valueText);
    const sourceLabel = type === 's' ? labelsByStringIndex.get(value) : undefined;
    if (type === 's' && sourceLabel === undefined) {
      labelsByStringIndex.set(value, label);
      continue;
    }
    const { rowIndex, columnIndex } = position;
    cells.push({ rowIndex, columnIndex, s: Number(styleIndex), v: value, sourceLabel });
    if (match.index > endIndex) remainingParts.push(sheetXml.slice(endIndex, match.index));
    endIndex = match.index + xml.length;
  }
  return { cells, remainingXml: remainingParts.join('') + sheetXml.slice(endIndex) };
}

/** Removes the plain cells from `parts`, and returns them by sheet index. */
export function extractPlainCells(parts: OfficeParts): PlainCell[][] {
  const paths = listSheetPaths(parts);
  if (new Set(paths).size < paths.length) return [];
  return paths.map((path) => {
    const { cells, remainingXml } = extractSheetCells(parts.get(path)?.toString() ?? '');
    if (cells.length > 0) parts.set(path, Buffer.from(remainingXml));
    return cells;
  });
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
