import { addDays, format } from 'date-fns';
import type { BlockFields, CellFormat, TaskFields } from '../../src/domain/fields';
import { createId, getCellId } from '../../src/domain/ids';
import { serializeRuns, type TextRun } from '../../src/domain/inlineContent';
import type { Operation, OperationOf } from '../../src/domain/operations/operation';
import { getInitialOrder } from '../../src/domain/order';

type BlockDraft = Partial<BlockFields>;
type TaskDraft = Partial<TaskFields>;

interface ColumnDraft {
  width: number;
  numberFormat?: string;
}

function createContent(text: string | TextRun[]): string {
  return serializeRuns(typeof text === 'string' ? [{ text }] : text);
}

export function createHeading(text: string): BlockDraft {
  return { kind: 'heading', level: 2, content: createContent(text) };
}

export function createParagraph(text: string | TextRun[]): BlockDraft {
  return { kind: 'paragraph', content: createContent(text) };
}

export function createListItem(text: string): BlockDraft {
  return { kind: 'list', content: createContent(text) };
}

export function createChecklistItem(text: string, checked = false): BlockDraft {
  return { kind: 'checklist', checked, content: createContent(text) };
}

export function listBlockOperations(drafts: BlockDraft[]): OperationOf<'saveBlock'>[] {
  return drafts.map((draft, index) => ({
    type: 'saveBlock',
    id: createId(),
    fields: { ...draft, order: getInitialOrder(index) },
  }));
}

export function listTaskOperations(drafts: TaskDraft[]): OperationOf<'saveTask'>[] {
  return drafts.map((draft, index) => ({
    type: 'saveTask',
    id: createId(),
    fields: { ...draft, order: getInitialOrder(index) },
  }));
}

export function getDueDate(dayOffset: number): string {
  return format(addDays(new Date(), dayOffset), 'yyyy-MM-dd');
}

/** A table at A1 whose first row holds the headings and whose last row holds the totals. */
export function listTableOperations(
  sheet: { id: string; name: string; columns: ColumnDraft[] },
  rows: string[][],
): Operation[] {
  const { id, name, columns } = sheet;
  const columnOperations = columns.flatMap(({ width, numberFormat }, columnIndex): Operation[] => {
    const columnId = String.fromCharCode('A'.charCodeAt(0) + columnIndex);
    const cellOperations = rows.flatMap((row, rowIndex): Operation[] => {
      const raw = row[columnIndex];
      if (!raw) return [];
      const cellFormat: CellFormat = {
        ...((rowIndex === 0 || rowIndex === rows.length - 1) && { bold: true }),
        ...(numberFormat && (rowIndex === 0 ? { alignment: 'right' } : { numberFormat })),
      };
      const cellId = getCellId({ sheetId: id, columnId, rowId: String(rowIndex + 1) });
      return [{ type: 'saveCell', id: cellId, fields: { raw, format: cellFormat } }];
    });
    return [{ type: 'resizeColumn', id, columnId, width }, ...cellOperations];
  });
  const fields = { name, order: getInitialOrder(0) };
  return [{ type: 'saveSheet', id, fields }, ...columnOperations];
}

export function createCellComment(cellId: string, body: string): Operation {
  return {
    type: 'addComment',
    collection: 'cellComments',
    id: createId(),
    targetId: cellId,
    body,
    mentionIds: [],
  };
}
