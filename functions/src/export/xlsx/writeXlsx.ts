import { PassThrough } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import ExcelJS from 'exceljs';
import {
  createWorkbookModel,
  type GridSize,
  listIndexes,
  type SheetLayout,
  type SheetPosition,
  type WorkbookModel,
} from '../../../../src/domain/spreadsheet';
import type { ThreadContent } from '../threadContent';
import { toXmlText } from '../xmlText';
import { type CellComment, listCellComments } from './cellComments';
import { DEFAULT_EXCEL_WIDTH, listColumnWidths } from './columnWidths';
import { createCellConverter, type ExcelCell } from './createCellConverter';
import { toExcelText } from './excelValues';
import { toExcelSheetNames } from './sheetNames';

const DEFAULT_ROW_HEIGHT = 15;
const MAX_NOTE_LENGTH = 32_767;

function getWorksheetOptions({ entity }: SheetLayout): Partial<ExcelJS.AddWorksheetOptions> {
  const xSplit = Number(entity.isFirstColumnFrozen);
  const ySplit = Number(entity.isFirstRowFrozen);
  return {
    properties: { defaultColWidth: DEFAULT_EXCEL_WIDTH },
    views: xSplit + ySplit > 0 ? [{ state: 'frozen', xSplit, ySplit }] : [],
  };
}

/** Covers formatted empty cells, spilled values and comments. */
function getExportedSize(
  model: WorkbookModel,
  sheetId: string,
  comments: readonly CellComment[],
): GridSize {
  const sizes = [
    model.getBounds(sheetId),
    model.getUsedSize(sheetId),
    ...comments.map(({ rowIndex, columnIndex }) => ({
      rowCount: rowIndex + 1,
      columnCount: columnIndex + 1,
    })),
  ];
  return sizes.reduce((left, right) => ({
    rowCount: Math.max(left.rowCount, right.rowCount),
    columnCount: Math.max(left.columnCount, right.columnCount),
  }));
}

/** By row index, and then by column index. */
function groupTexts(comments: readonly CellComment[]): string[][][] {
  const texts: string[][][] = [];
  for (const { rowIndex, columnIndex, text } of comments) {
    ((texts[rowIndex] ??= [])[columnIndex] ??= []).push(text);
  }
  return texts;
}

function writeRows(
  worksheet: ExcelJS.Worksheet,
  sheet: SheetLayout,
  size: GridSize,
  comments: readonly CellComment[],
  convertCell: (position: SheetPosition) => ExcelCell,
): void {
  const commentTexts = groupTexts(comments);
  const columnIndexes = listIndexes(0, size.columnCount - 1);

  for (const rowIndex of listIndexes(0, size.rowCount - 1)) {
    const row = worksheet.getRow(rowIndex + 1);
    for (const columnIndex of columnIndexes) {
      const position = { sheetId: sheet.id, rowIndex, columnIndex };
      const { value, style, note } = convertCell(position);
      const texts = commentTexts[rowIndex]?.[columnIndex];
      const noteText = texts ? [note, ...texts].filter(Boolean).join('\n\n') : note;
      if (value === undefined && !noteText && Object.keys(style).length === 0) continue;
      const cell = row.getCell(columnIndex + 1);
      cell.value = value;
      cell.style = style;
      if (noteText) cell.note = toExcelText(noteText.slice(0, MAX_NOTE_LENGTH));
    }
    // The streaming writer drops a row that has only notes or styles, unless it has a height.
    if (row.cellCount > 0 && !row.hasValues) row.height = DEFAULT_ROW_HEIGHT;
    row.commit();
  }
  worksheet.commit();
}

/** Streams rows, because ExcelJS's workbook model takes over a kilobyte for each cell. */
export async function writeXlsx(content: ThreadContent): Promise<Buffer> {
  const model = createWorkbookModel(content);
  const { sheets } = model.getLayout();
  const excelNames = toExcelSheetNames(sheets.map((sheet) => sheet.name));
  const namesBySheetId = new Map(sheets.map(({ id }, index) => [id, excelNames[index] ?? id]));
  const convertCell = createCellConverter(model, namesBySheetId);
  const allComments = listCellComments(content, model.getLayout());

  const stream = new PassThrough();
  const workbook = new ExcelJS.stream.xlsx.WorkbookWriter({
    stream,
    useStyles: true,
    useSharedStrings: true,
  });
  workbook.title = toXmlText(content.thread.title);
  workbook.creator = 'Sheaf';
  workbook.lastModifiedBy = 'Sheaf';

  for (const sheet of sheets) {
    const worksheet = workbook.addWorksheet(
      namesBySheetId.get(sheet.id),
      getWorksheetOptions(sheet),
    );
    const comments = allComments.filter((comment) => comment.sheetId === sheet.id);
    const size = getExportedSize(model, sheet.id, comments);
    worksheet.columns = listColumnWidths(model, sheet, size).map((width) => ({ width }));
    writeRows(worksheet, sheet, size, comments, convertCell);
  }
  // Excel refuses a workbook without a sheet, which concurrent deletes can leave.
  if (sheets.length === 0) workbook.addWorksheet('Sheet1').commit();

  const [bytes] = await Promise.all([buffer(stream), workbook.commit()]);
  return bytes;
}
