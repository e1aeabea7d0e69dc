import type { TextRun } from '../../../../src/domain/inlineContent';
import { PRINT_COLORS } from '../colors';
import { CELL_PADDING, PAGE_MARGIN, SPACE_AFTER_TABLE, TEXT_STYLES } from '../print/pageStyle';
import type { Table, TableCell } from '../print/printDocument';
import { drawLine } from './drawLine';
import { drawParagraph } from './drawTextBlock';
import { layOutText, type Line } from './layOutText';
import type { PageFlow } from './pageFlow';

interface CellLayout {
  cell: TableCell;
  width: number;
  lines: Line[];
}

const CELL_STYLE = TEXT_STYLES.tableCell;
const BORDER_WIDTH = 0.5;
// A taller row breaks across pages, and is not repeated as a header.
const MAX_UNBROKEN_LINE_COUNT = 12;

function layOutRow(flow: PageFlow, row: TableCell[], columnWidths: number[]): CellLayout[] {
  return row.map((cell, columnIndex) => {
    const width = columnWidths[columnIndex] ?? 0;
    const run: TextRun = {
      text: cell.text,
      bold: cell.isBold || undefined,
      italic: cell.isItalic || undefined,
    };
    const textWidth = width - 2 * CELL_PADDING.horizontal;
    return { cell, width, lines: layOutText(flow.pdf, [run], CELL_STYLE.fontSize, textWidth) };
  });
}

function countLines(row: CellLayout[]): number {
  return Math.max(...row.map(({ lines }) => lines.length));
}

function getRowHeight(lineCount: number): number {
  return lineCount * CELL_STYLE.lineHeight + 2 * CELL_PADDING.vertical;
}

function drawRowLines(flow: PageFlow, row: CellLayout[], startIndex: number, count: number): void {
  const { pdf } = flow;
  const height = getRowHeight(count);
  const top = flow.allocateHeight(height);
  let left = PAGE_MARGIN;
  for (const { cell, width, lines } of row) {
    pdf.lineWidth(BORDER_WIDTH).rect(left, top, width, height);
    if (cell.fillColor) pdf.fillAndStroke(cell.fillColor, PRINT_COLORS.tableBorder);
    else pdf.stroke(PRINT_COLORS.tableBorder);
    lines.slice(startIndex, startIndex + count).forEach((line, lineIndex) =>
      drawLine(pdf, line, {
        left: left + CELL_PADDING.horizontal,
        top: top + CELL_PADDING.vertical + lineIndex * CELL_STYLE.lineHeight,
        width: width - 2 * CELL_PADDING.horizontal,
        alignment: cell.alignment,
        style: CELL_STYLE,
        color: cell.textColor ?? PRINT_COLORS.text,
      }),
    );
    left += width;
  }
}

function drawRow(flow: PageFlow, row: CellLayout[], headerRow: CellLayout[] | undefined): void {
  const lineCount = countLines(row);
  for (let startIndex = 0; startIndex < lineCount;) {
    const remainingCount = lineCount - startIndex;
    const leadingCount = Math.min(remainingCount, MAX_UNBROKEN_LINE_COUNT);
    const isNewPage = flow.ensureHeight(getRowHeight(leadingCount));
    if (isNewPage && headerRow) drawRowLines(flow, headerRow, 0, countLines(headerRow));
    const textHeight = flow.getRemainingHeight() - getRowHeight(0);
    const count = Math.min(remainingCount, Math.floor(textHeight / CELL_STYLE.lineHeight));
    drawRowLines(flow, row, startIndex, count);
    startIndex += count;
  }
}

export function drawTable(flow: PageFlow, table: Table): void {
  const [firstRow = [], ...otherRows] = table.rows.map((row) =>
    layOutRow(flow, row, table.columnWidths),
  );
  const firstLineCount = countLines(firstRow);
  const isHeaderRepeated = table.hasHeaderRow && firstLineCount <= MAX_UNBROKEN_LINE_COUNT;

  drawParagraph(flow, [{ text: table.caption, bold: true }], {
    style: TEXT_STYLES.caption,
    followingHeight:
      getRowHeight(Math.min(firstLineCount, MAX_UNBROKEN_LINE_COUNT)) + getRowHeight(2),
  });
  drawRow(flow, firstRow, undefined);
  for (const row of otherRows) drawRow(flow, row, isHeaderRepeated ? firstRow : undefined);
  flow.addSpace(SPACE_AFTER_TABLE);
}
