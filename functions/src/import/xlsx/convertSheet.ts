import type { Person, Worksheet } from '@jsfkit/types';

import { createId } from '../../../../src/domain/ids';
import { LIMITS } from '../../../../src/domain/limits';
import type { CellDraft, CommentDraft, SheetDraft } from '../../../../src/domain/spreadsheet';
import { createExcerpt } from '../../../../src/domain/text';
import { toGridWidth } from '../../common/excel';
import type { ConversionContext } from '../conversion';
import { splitText } from '../splitText';
import { assertInsideSheet } from './checkSheetSizes';
import type { CellConverter } from './convertCell';
import type { PositionedCell } from './plainCells';
import { parseCellLabel } from './sheetXml';

/** The parser rounds a column width to whole units, and Excel to this fraction of a digit. */
export const WIDTH_UNITS_PER_DIGIT = 256;
const MIN_COLUMN_WIDTH = 24;
const MAX_COLUMN_WIDTH = 1000;

function convertRows(
  sheet: Worksheet,
  cells: readonly PositionedCell[],
  convertCell: CellConverter,
  context: ConversionContext,
): CellDraft[][] {
  const rows: CellDraft[][] = [];
  const formatOnlyCells: [number, number, CellDraft][] = [];
  let columnCount = 0;
  for (const cell of cells) {
    const draft = convertCell(cell, sheet);
    if (!draft) continue;
    const { rowIndex, columnIndex } = cell;
    if (draft.input === null && !cell.F && !draft.note) {
      formatOnlyCells.push([rowIndex, columnIndex, draft]);
      continue;
    }
    assertInsideSheet(cell);
    const row = (rows[rowIndex] ??= []);
    // An empty cell between filled ones is stored too.
    const gapLength = Math.max(0, columnIndex - row.length);
    context.countCharacters(gapLength + (typeof draft.input === 'string' ? draft.input.length : 0));
    context.countFilledCells(1);
    row[columnIndex] = draft;
    columnCount = Math.max(columnCount, columnIndex + 1);
  }

  // People format whole rows and columns, so formats count only inside the filled area.
  const rowCount = rows.length;
  for (const [rowIndex, columnIndex, draft] of formatOnlyCells) {
    if (rowIndex < rowCount && columnIndex < columnCount) {
      (rows[rowIndex] ??= [])[columnIndex] = draft;
    }
  }
  return rows;
}

function convertColumnWidths({ columns = [] }: Worksheet): number[] {
  const widths: number[] = [];
  for (const { start, end, size } of columns) {
    if (!size) continue;
    const width = toGridWidth(size / WIDTH_UNITS_PER_DIGIT);
    const clampedWidth = Math.min(Math.max(width, MIN_COLUMN_WIDTH), MAX_COLUMN_WIDTH);
    for (
      let index = Math.max(0, start - 1);
      index < Math.min(end, LIMITS.columnCount);
      index += 1
    ) {
      widths[index] = clampedWidth;
    }
  }
  return widths;
}

/** The importing user becomes the author of each comment, so its text names the original one. */
function convertComments(sheet: Worksheet, people: readonly Person[]): CommentDraft[] {
  const namesById = new Map(people.map(({ id, displayName }) => [id, displayName]));
  const notes = (sheet.notes ?? []).map(({ ref, text }) => ({ ref, text, resolved: false }));
  const threadedComments = (sheet.comments ?? []).map(({ ref, text, personId, resolved }) => {
    const name = namesById.get(personId);
    return { ref, text: name ? `${name}: ${text}` : text, resolved: resolved ?? false };
  });

  const startTime = Date.now();
  return [...notes, ...threadedComments]
    .flatMap(({ ref, text, resolved }) => {
      const position = parseCellLabel(ref);
      if (!position) return [];
      assertInsideSheet(position);
      const bodies = splitText(text, LIMITS.commentLength).map((body) => body.trim());
      return bodies.filter(Boolean).map((body) => ({ ...position, body, resolved }));
    })
    .map((comment, index, { length }) => ({ ...comment, createdAt: startTime - length + index }));
}

export function convertSheet(
  sheet: Worksheet,
  cells: readonly PositionedCell[],
  people: readonly Person[],
  convertCell: CellConverter,
  context: ConversionContext,
): SheetDraft {
  const comments = convertComments(sheet, people);
  context.countEntities(1 + comments.length);
  const panes = sheet.views?.[0]?.panes;
  return {
    id: createId(),
    name: sheet.name.trim() === '' ? 'Sheet' : truncateName(sheet.name),
    rows: convertRows(sheet, cells, convertCell, context),
    columnWidths: convertColumnWidths(sheet),
    isFirstRowFrozen: Boolean(panes?.rows),
    isFirstColumnFrozen: Boolean(panes?.columns),
    comments,
  };
}

/** A name within the limit stays exactly as it is, since formulas refer to it. */
function truncateName(name: string): string {
  return name.length > LIMITS.sheetNameLength ? createExcerpt(name, LIMITS.sheetNameLength) : name;
}
