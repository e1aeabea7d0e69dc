import { formatColumnLabel } from '../../../../src/domain/sheetAxis';
import { CELL_PADDING, TEXT_STYLES } from './pageStyle';
import type { Table, TableCell } from './printDocument';

// Word lays its text out itself, so widths are estimated from characters for both formats.
const CHARACTER_WIDTH = TEXT_STYLES.tableCell.fontSize * 0.66;
const DOUBLE_WIDTH_CHARACTERS = /[\u2e80-\ud7af\uff00-\uff60]/g;
const MIN_COLUMN_LENGTH = 2;
const MAX_UNBROKEN_WORD_LENGTH = 20;
const MAX_UNBROKEN_LINE_LENGTH = 16;
const MAX_PREFERRED_LENGTH = 60;

interface Column {
  index: number;
  /** Fits the longest word, and short lines. */
  minimumWidth: number;
  /** Fits the longest line. */
  preferredWidth: number;
}

function sumValues(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

function estimateWidth(texts: readonly string[], maximumLength: number): number {
  const length = texts.reduce(
    (longest, text) => Math.max(longest, text.replace(DOUBLE_WIDTH_CHARACTERS, '__').length),
    MIN_COLUMN_LENGTH,
  );
  return Math.min(length, maximumLength) * CHARACTER_WIDTH + 2 * CELL_PADDING.horizontal;
}

function measureColumn(rows: readonly TableCell[][], index: number): Column {
  const lines = rows.flatMap((row) => row[index]?.text.split('\n') ?? []);
  const words = lines.flatMap((line) => line.split(' '));
  return {
    index,
    minimumWidth: Math.max(
      estimateWidth(words, MAX_UNBROKEN_WORD_LENGTH),
      estimateWidth(lines, MAX_UNBROKEN_LINE_LENGTH),
    ),
    preferredWidth: estimateWidth(lines, MAX_PREFERRED_LENGTH),
  };
}

function groupColumns(columns: readonly Column[], availableWidth: number): Column[][] {
  const groups: Column[][] = [];
  let remainingWidth = 0;
  for (const column of columns) {
    if (column.minimumWidth > remainingWidth) {
      groups.push([]);
      remainingWidth = availableWidth;
    }
    groups.at(-1)?.push(column);
    remainingWidth -= column.minimumWidth;
  }
  return groups;
}

function distributeWidth(columns: readonly Column[], availableWidth: number): number[] {
  const minimumTotal = sumValues(columns.map((column) => column.minimumWidth));
  const preferredTotal = sumValues(columns.map((column) => column.preferredWidth));
  if (preferredTotal <= availableWidth) {
    const extraWidth = (availableWidth - preferredTotal) / columns.length;
    return columns.map((column) => column.preferredWidth + extraWidth);
  }
  const share = (availableWidth - minimumTotal) / (preferredTotal - minimumTotal);
  return columns.map(
    ({ minimumWidth, preferredWidth }) => minimumWidth + (preferredWidth - minimumWidth) * share,
  );
}

/**
 * Sizes the columns of a rectangular `table` to `availableWidth`. Columns that don't fit continue
 * in further tables, whose captions name their range.
 */
export function fitTable(table: Omit<Table, 'columnWidths'>, availableWidth: number): Table[] {
  const columns = (table.rows[0] ?? []).map((_, index) => measureColumn(table.rows, index));
  const groups = groupColumns(columns, availableWidth);
  return groups.map((group) => {
    const startIndex = group[0]?.index ?? 0;
    const endIndex = startIndex + group.length;
    const range = `${formatColumnLabel(startIndex)}–${formatColumnLabel(endIndex - 1)}`;
    return {
      ...table,
      caption: groups.length > 1 ? `${table.caption} (${range})` : table.caption,
      columnWidths: distributeWidth(group, availableWidth),
      rows: table.rows.map((row) => row.slice(startIndex, endIndex)),
    };
  });
}
