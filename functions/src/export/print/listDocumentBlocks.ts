import { type Block, isLive } from '../../../../src/domain/entities';
import { MAX_PRINTED_CELL_COUNT } from '../../../../src/domain/export/formats';
import { parseRuns } from '../../../../src/domain/inlineContent';
import { sortByOrder } from '../../../../src/domain/order';
import {
  type CalculatedCell,
  createWorkbookModel,
  getAlignment,
  listIndexes,
  type SheetLayout,
  type WorkbookModel,
} from '../../../../src/domain/spreadsheet';
import { CELL_FILL_COLORS, CELL_TEXT_COLORS } from '../colors';
import { ExportError } from '../exportError';
import type { ThreadContent } from '../threadContent';
import { fitTable } from './fitTable';
import type { PrintBlock, Table, TableCell } from './printDocument';

function toTableCell({ text, value, format }: CalculatedCell): TableCell {
  return {
    text,
    alignment: getAlignment(value, format),
    isBold: Boolean(format.bold),
    isItalic: Boolean(format.italic),
    textColor: format.textColor ? CELL_TEXT_COLORS[format.textColor] : null,
    fillColor: format.fillColor ? CELL_FILL_COLORS[format.fillColor] : null,
  };
}

function createTables(model: WorkbookModel, sheet: SheetLayout, contentWidth: number): Table[] {
  const { rowCount, columnCount } = model.getUsedSize(sheet.id);
  const columnIndexes = listIndexes(0, Math.max(columnCount, 1) - 1);
  const rows = listIndexes(0, Math.max(rowCount, 1) - 1).map((rowIndex) =>
    columnIndexes.map((columnIndex) =>
      toTableCell(model.getCell(sheet.id, { rowIndex, columnIndex })),
    ),
  );
  const isFirstRowBold = rows[0]?.every((cell) => cell.isBold || cell.text === '') ?? false;
  const hasHeaderRow = sheet.entity.isFirstRowFrozen || isFirstRowBold;
  return fitTable({ kind: 'table', caption: sheet.name, rows, hasHeaderRow }, contentWidth);
}

function checkCellCount(model: WorkbookModel, sheets: readonly SheetLayout[]): void {
  const cellCount = sheets
    .map((sheet) => model.getUsedSize(sheet.id))
    .reduce((total, size) => total + size.rowCount * size.columnCount, 0);
  if (cellCount > MAX_PRINTED_CELL_COUNT) {
    const message = `cellCount ${cellCount} exceeds ${MAX_PRINTED_CELL_COUNT}`;
    throw new ExportError('tooManyCells', message);
  }
}

/** Returns each block's number in its list, or 0. Any other block at that depth ends a list. */
function listItemNumbers(blocks: readonly Block[]): number[] {
  let numbersByDepth: number[] = [];
  return blocks.map(({ kind, ordered, depth }) => {
    const number = kind === 'list' && ordered ? (numbersByDepth[depth] ?? 0) + 1 : 0;
    const isItem = kind === 'list' || kind === 'checklist';
    numbersByDepth = isItem ? numbersByDepth.slice(0, depth) : [];
    numbersByDepth[depth] = number;
    return number;
  });
}

export function listDocumentBlocks(
  content: ThreadContent,
  locale: string,
  contentWidth: number,
): PrintBlock[] {
  const blocks = sortByOrder(content.blocks.filter(isLive));
  const numbers = listItemNumbers(blocks);
  const model = createWorkbookModel(content, locale);
  const findSheet = ({ kind, sheetId }: Block): SheetLayout | undefined =>
    kind === 'sheetEmbed' && sheetId ? model.getLayout().getSheet(sheetId) : undefined;
  checkCellCount(
    model,
    blocks.flatMap((block) => findSheet(block) ?? []),
  );

  return blocks.flatMap((block, blockIndex): PrintBlock | PrintBlock[] => {
    const runs = parseRuns(block.content);
    const { depth } = block;
    switch (block.kind) {
      case 'paragraph':
        return { kind: 'paragraph', runs };
      case 'heading':
        return { kind: 'heading', level: block.level, runs };
      case 'list': {
        const number = numbers[blockIndex];
        return number
          ? { kind: 'numberedItem', depth, number, runs }
          : { kind: 'bulletItem', depth, runs };
      }
      case 'checklist':
        return { kind: 'checklistItem', depth, isChecked: block.checked, runs };
      case 'sheetEmbed': {
        const sheet = findSheet(block);
        return sheet ? createTables(model, sheet, contentWidth) : [];
      }
    }
  });
}
