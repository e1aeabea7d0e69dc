import { Paragraph, Table as WordTable, TableCell as WordCell, TableRow } from 'docx';
import { PRINT_COLORS } from '../colors';
import { CELL_PADDING } from '../print/pageStyle';
import type { Table, TableCell } from '../print/printDocument';
import { createRuns } from './createRuns';
import { STYLE_IDS, toTwips } from './styles';

// The size is in eighths of a point.
const BORDER = { style: 'single', size: 4, color: PRINT_COLORS.tableBorder } as const;
const BORDERS = {
  top: BORDER,
  bottom: BORDER,
  left: BORDER,
  right: BORDER,
  insideHorizontal: BORDER,
  insideVertical: BORDER,
};
const CELL_MARGINS = {
  top: toTwips(CELL_PADDING.vertical),
  bottom: toTwips(CELL_PADDING.vertical),
  left: toTwips(CELL_PADDING.horizontal),
  right: toTwips(CELL_PADDING.horizontal),
};

function createCell(cell: TableCell, widthInTwips: number): WordCell {
  const children = createRuns([{ text: cell.text }], {
    bold: cell.isBold || undefined,
    italics: cell.isItalic || undefined,
    color: cell.textColor ?? undefined,
  });
  return new WordCell({
    width: { size: widthInTwips, type: 'dxa' },
    shading: cell.fillColor ? { type: 'clear', fill: cell.fillColor } : undefined,
    children: [new Paragraph({ style: STYLE_IDS.tableText, alignment: cell.alignment, children })],
  });
}

/** Returns the caption and the table. */
export function createTable(table: Table): [Paragraph, WordTable] {
  const columnWidths = table.columnWidths.map(toTwips);
  const rows = table.rows.map(
    (row, rowIndex) =>
      new TableRow({
        tableHeader: (table.hasHeaderRow && rowIndex === 0) || undefined,
        children: row.map((cell, columnIndex) => createCell(cell, columnWidths[columnIndex] ?? 0)),
      }),
  );
  return [
    new Paragraph({ style: STYLE_IDS.caption, children: createRuns([{ text: table.caption }]) }),
    new WordTable({
      layout: 'fixed',
      width: { size: columnWidths.reduce((total, width) => total + width, 0), type: 'dxa' },
      columnWidths,
      borders: BORDERS,
      margins: CELL_MARGINS,
      rows,
    }),
  ];
}
