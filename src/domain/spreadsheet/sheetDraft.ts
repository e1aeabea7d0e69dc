import type { CellInput, CellValue } from '../../formula';
import { createMetadata, createSheet, type WriteContext } from '../createEntities';
import type { Comment, EntityRecord, Sheet } from '../entities';
import type { CellFormat } from '../fields';
import { createId } from '../ids';
import { LIMITS } from '../limits';
import { getInitialOrder } from '../order';
import { formatColumnLabel } from '../sheetAxis';
import { encodeChunks, type ImportedCell } from './cellChunk';
import type { GridPosition } from './range';
import { isFormula, serializeInput } from './rawInput';
import {
  createWorkbookLayout,
  getCellIdAt,
  getSheetOrThrow,
  type SheetLayout,
  type WorkbookLayout,
} from './sheetLayout';
import { toStoredFormula } from './storedFormula';

export type CellDraft = {
  /** A string is text unless it is an A1 formula or an error code; a leading "'" forces text. */
  input: CellInput;
  format?: CellFormat;
  note?: string;
  /** Set only for a formula that Sheaf cannot calculate. Shown until the cell is edited. */
  importedValue?: CellValue;
};

export type CommentDraft = GridPosition &
  Pick<Comment, 'body'> &
  Partial<Pick<Comment, 'authorId' | 'resolved' | 'createdAt'>>;

/** A new sheet in A1 terms. Its texts must be within `LIMITS`. */
export type SheetDraft = {
  id: string;
  name: string;
  rows: readonly (readonly (CellDraft | CellInput | undefined)[] | undefined)[];
  /** Points, by column index. */
  columnWidths?: readonly (number | undefined)[];
  isFirstRowFrozen?: boolean;
  isFirstColumnFrozen?: boolean;
  comments?: readonly CommentDraft[];
};

function createSheetEntity(draft: SheetDraft, index: number, context: WriteContext): Sheet {
  const widthEntries = (draft.columnWidths ?? []).flatMap((width, columnIndex) =>
    width === undefined ? [] : [[formatColumnLabel(columnIndex), width] as const],
  );
  return {
    ...createSheet(draft.id, draft.name, getInitialOrder(index), context),
    isFirstRowFrozen: draft.isFirstRowFrozen ?? false,
    isFirstColumnFrozen: draft.isFirstColumnFrozen ?? false,
    columnWidths: Object.fromEntries(widthEntries),
  };
}

function toImportedCell(
  cell: CellDraft | CellInput | undefined,
  sheet: SheetLayout,
  layout: WorkbookLayout,
): ImportedCell | undefined {
  if (cell === undefined || cell === null) return undefined;
  const draft: CellDraft = typeof cell === 'object' ? cell : { input: cell };
  const { input, format, note, importedValue } = draft;
  if (typeof input === 'number') return { raw: input, format, note, importedValue };
  const text = serializeInput(input);
  const raw = isFormula(text) ? toStoredFormula(text, sheet, layout) : text;
  return { raw, format, note, importedValue };
}

function createChunkRecords(
  { rows }: SheetDraft,
  sheet: SheetLayout,
  layout: WorkbookLayout,
  context: WriteContext,
): EntityRecord[] {
  if (rows.length > LIMITS.rowCount) {
    throw new RangeError(`row count ${rows.length} exceeds ${LIMITS.rowCount}`);
  }
  const payloads = encodeChunks(rows.length, (rowIndex) => {
    const row = rows[rowIndex] ?? [];
    if (row.length > LIMITS.columnCount) {
      throw new RangeError(`column count ${row.length} exceeds ${LIMITS.columnCount}`);
    }
    return row.map((cell) => toImportedCell(cell, sheet, layout));
  });
  return payloads.map((payload) => ({
    collection: 'cellChunks',
    entity: { ...createMetadata(createId(), context), sheetId: sheet.id, payload },
  }));
}

function createCommentRecord(
  draft: CommentDraft,
  sheet: SheetLayout,
  context: WriteContext,
): EntityRecord {
  const entity: Comment = {
    ...createMetadata(createId(), context),
    targetId: getCellIdAt(sheet, draft),
    authorId: draft.authorId ?? context.userId,
    body: draft.body,
    mentionIds: [],
    resolved: draft.resolved ?? false,
    createdAt: draft.createdAt ?? context.now,
    editedAt: null,
  };
  return { collection: 'cellComments', entity };
}

/** The sheets, chunks and comments for `drafts`: all sheets of one new thread, in tab order. */
export function createSheetRecords(
  drafts: readonly SheetDraft[],
  context: WriteContext,
): EntityRecord[] {
  const layout = createWorkbookLayout(
    drafts.map((draft, index) => createSheetEntity(draft, index, context)),
  );
  return drafts.flatMap((draft): EntityRecord[] => {
    const sheet = getSheetOrThrow(layout, draft.id);
    return [
      { collection: 'sheets', entity: sheet.entity },
      ...createChunkRecords(draft, sheet, layout, context),
      ...(draft.comments ?? []).map((comment) => createCommentRecord(comment, sheet, context)),
    ];
  });
}
