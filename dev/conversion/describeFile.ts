import { type ConvertedThread, convertFile } from '../../functions/src/import/convertFile';
import { createContentRecords } from '../../functions/src/import/threadRecords';
import type { Block, CollectionName, EntityMap, EntityRecord } from '../../src/domain/entities';
import type { TextEncoding } from '../../src/domain/import/encodings';
import type { ImportWarning } from '../../src/domain/import/importWarning';
import { getPlainText, parseRuns, type TextRun } from '../../src/domain/inlineContent';
import {
  createWorkbookModel,
  formatCellLabel,
  getCellIdAt,
  listPositions,
  locateCell,
  type SheetLayout,
  type WorkbookModel,
} from '../../src/domain/spreadsheet';
import type { CellValue } from '../../src/formula';
import { i18n } from '../../src/locales';
import { describeWarning } from '../../src/utils/describeImport';

// Describes the entities that an import would store, as a device would read them.

export type BlockDescription = Pick<Block, 'kind'> &
  Partial<Pick<Block, 'level' | 'depth' | 'ordered' | 'checked'>> & {
    text: string;
    content: TextRun[];
  };

export type CellDescription = {
  raw: string;
  value: CellValue;
  displayText: string;
  comments?: string[];
};

export type SheetDescription = { name: string; cells: Record<string, CellDescription> };

export type ThreadDescription = Pick<ConvertedThread, 'title' | 'type'> & {
  blocks: BlockDescription[];
  sheets: SheetDescription[];
};

export type FileDescription = { threads: ThreadDescription[]; warnings: string[] };

function listEntities<Name extends CollectionName>(
  records: readonly EntityRecord[],
  collection: Name,
): EntityMap[Name][] {
  return records
    .filter((record) => record.collection === collection)
    .map(({ entity }) => entity as EntityMap[Name]);
}

function describeBlock({ kind, content, level, depth, ordered, checked }: Block): BlockDescription {
  return {
    kind,
    text: getPlainText(content),
    ...(kind === 'heading' && { level }),
    ...(kind === 'list' && { depth, ordered }),
    ...(kind === 'checklist' && { depth, checked }),
    content: parseRuns(content),
  };
}

function describeSheet(
  sheet: SheetLayout,
  model: WorkbookModel,
  commentsByCellId: ReadonlyMap<string, string[]>,
): SheetDescription {
  const { rowCount, columnCount } = model.getUsedSize(sheet.id);
  const cells: SheetDescription['cells'] = {};
  const usedRange = { top: 0, left: 0, bottom: rowCount - 1, right: columnCount - 1 };
  const commentPositions = [...commentsByCellId.keys()]
    .map((cellId) => locateCell(model.getLayout(), cellId))
    .flatMap((position) => (position?.sheetId === sheet.id ? [position] : []));

  for (const position of [...listPositions(usedRange), ...commentPositions]) {
    const { input, value, text } = model.getCell(sheet.id, position);
    const comments = commentsByCellId.get(getCellIdAt(sheet, position));
    if (input === '' && value === null && !comments) continue;
    cells[formatCellLabel(position)] = { raw: input, value, displayText: text, comments };
  }
  return { name: sheet.name, cells };
}

function describeThread(thread: ConvertedThread): ThreadDescription {
  const records = createContentRecords(thread, 'developer');
  const model = createWorkbookModel({
    sheets: listEntities(records, 'sheets'),
    cellChunks: listEntities(records, 'cellChunks'),
    cells: [],
  });
  const commentsByCellId = new Map<string, string[]>();
  for (const { targetId, body } of listEntities(records, 'cellComments')) {
    commentsByCellId.set(targetId, [...(commentsByCellId.get(targetId) ?? []), body]);
  }
  return {
    title: thread.title,
    type: thread.type,
    blocks: listEntities(records, 'blocks').map(describeBlock),
    sheets: model.getLayout().sheets.map((sheet) => describeSheet(sheet, model, commentsByCellId)),
  };
}

function formatWarning(warning: ImportWarning): string {
  const { title, detail } = describeWarning(warning);
  return detail ? `${title}: ${detail}` : `${i18n.t('import:summary.omissions')}: ${title}`;
}

export async function describeBytes(
  fileName: string,
  bytes: Uint8Array,
  encoding?: TextEncoding,
): Promise<FileDescription> {
  const { threads, warnings } = await convertFile(fileName, bytes, encoding);
  return { threads: threads.map(describeThread), warnings: warnings.map(formatWarning) };
}
