import { isLive } from '../../domain/entities';
import { getPlainText } from '../../domain/inlineContent';
import { sortByOrder } from '../../domain/order';
import {
  createWorkbookModel,
  formatCellLabel,
  getCellIdAt,
  type SheetLayout,
  type WorkbookModel,
} from '../../domain/spreadsheet';
import type { ThreadView } from '../../sync/types';

/** One searchable passage of a thread. */
export interface SearchEntry {
  target: { collection: 'blocks' | 'cells' | 'tasks' | 'messages'; id: string };
  text: string;
  /** A message's author, or a cell's sheet and address. */
  label: string | null;
}

function listSheetEntries(model: WorkbookModel, sheet: SheetLayout): SearchEntry[] {
  const { rowCount, columnCount } = model.getUsedSize(sheet.id);
  const entries: SearchEntry[] = [];
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex += 1) {
    for (let columnIndex = 0; columnIndex < columnCount; columnIndex += 1) {
      const position = { rowIndex, columnIndex };
      const { text } = model.getCell(sheet.id, position);
      if (text === '') continue;
      entries.push({
        target: { collection: 'cells', id: getCellIdAt(sheet, position) },
        text,
        label: `${sheet.name} · ${formatCellLabel(position)}`,
      });
    }
  }
  return entries;
}

function listCellEntries(view: ThreadView): SearchEntry[] {
  const model = createWorkbookModel({
    sheets: view.listEntities('sheets'),
    cells: view.listEntities('cells'),
    cellChunks: view.listEntities('cellChunks'),
  });
  const isDocument = view.getEntity('threads', view.threadId)?.type === 'document';
  const embeddedSheetIds = new Set(
    view
      .listEntities('blocks')
      .filter(isLive)
      .map((block) => block.sheetId),
  );
  return model
    .getLayout()
    .sheets.filter((sheet) => !isDocument || embeddedSheetIds.has(sheet.id))
    .flatMap((sheet) => listSheetEntries(model, sheet));
}

/** The text that a thread shows: its content in reading order, then messages, newest first. */
export function listSearchEntries(view: ThreadView): SearchEntry[] {
  const blocks = sortByOrder(view.listEntities('blocks').filter(isLive));
  const tasks = sortByOrder(view.listEntities('tasks').filter(isLive));
  const messages = view.listEntities('messages').filter(isLive).reverse();
  return [
    ...blocks.map(({ id, content }): SearchEntry => ({
      target: { collection: 'blocks', id },
      text: getPlainText(content),
      label: null,
    })),
    ...tasks.map(({ id, text }): SearchEntry => ({
      target: { collection: 'tasks', id },
      text,
      label: null,
    })),
    ...listCellEntries(view),
    ...messages.map(({ id, text, authorId }): SearchEntry => ({
      target: { collection: 'messages', id },
      text,
      label: view.getEntity('memberships', authorId)?.displayName ?? null,
    })),
  ];
}
