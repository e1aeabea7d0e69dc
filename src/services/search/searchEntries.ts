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

function* iterateCellEntries(model: WorkbookModel, sheet: SheetLayout): Generator<SearchEntry> {
  const { rowCount, columnCount } = model.getUsedSize(sheet.id);
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex += 1) {
    for (let columnIndex = 0; columnIndex < columnCount; columnIndex += 1) {
      const position = { rowIndex, columnIndex };
      const { text } = model.getCell(sheet.id, position);
      if (text === '') continue;
      yield {
        target: { collection: 'cells', id: getCellIdAt(sheet, position) },
        text,
        label: `${sheet.name} · ${formatCellLabel(position)}`,
      };
    }
  }
}

function listSheetSections(view: ThreadView, locale: string): Iterable<SearchEntry>[] {
  const sheets = view.listEntities('sheets');
  const cells = view.listEntities('cells');
  const model = createWorkbookModel(
    { sheets, cells, cellChunks: view.listEntities('cellChunks') },
    locale,
  );
  const isDocument = view.getEntity('threads', view.threadId)?.type === 'document';
  const blocks = view.listEntities('blocks').filter(isLive);
  const embeddedSheetIds = new Set(blocks.map((block) => block.sheetId));
  return model
    .getLayout()
    .sheets.filter((sheet) => !isDocument || embeddedSheetIds.has(sheet.id))
    .map((sheet) => iterateCellEntries(model, sheet));
}

/**
 * The text that a thread shows: its content in reading order, then messages, newest first. Cells
 * are calculated during iteration, from a snapshot, so the caller can pause between them.
 */
export function listSearchSections(view: ThreadView, locale: string): Iterable<SearchEntry>[] {
  const blocks = sortByOrder(view.listEntities('blocks').filter(isLive));
  const tasks = sortByOrder(view.listEntities('tasks').filter(isLive));
  const messages = view.listEntities('messages').filter(isLive).reverse();
  return [
    blocks.map(({ id, content }): SearchEntry => ({
      target: { collection: 'blocks', id },
      text: getPlainText(content),
      label: null,
    })),
    tasks.map(({ id, text }): SearchEntry => ({
      target: { collection: 'tasks', id },
      text,
      label: null,
    })),
    ...listSheetSections(view, locale),
    messages.map(({ id, text, authorId }): SearchEntry => ({
      target: { collection: 'messages', id },
      text,
      label: view.getEntity('memberships', authorId)?.displayName ?? null,
    })),
  ];
}
