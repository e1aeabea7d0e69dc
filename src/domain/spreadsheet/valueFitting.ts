import type { CellDisplay } from './cellDisplay';

// An amount that is cut off reads as a different amount, so values get room before text does.

/** Of Inter's tabular figures and separators, in em. */
const FIGURE_WIDTH = 0.66;
const SEPARATOR_WIDTH = 0.29;
const SEPARATOR_PATTERN = /[.,:\s]/g;

export const CELL_FONT_SIZE = 14;
export const CELL_PADDING = 8;
/** The most that the system's text size enlarges cells. `.embed` in the editor page has it too. */
export const MAX_CELL_FONT_SCALE = 1.5;
const MIN_CELL_FONT_SIZE = 11;

/** These match `.embed` in the editor page's stylesheet. */
const PREVIEW_FONT_SIZE = 13;
const PREVIEW_CELL_PADDING = 17;
const MIN_PREVIEW_COLUMN_WIDTH = 64;
const MAX_PREVIEW_TEXT_LENGTH = 10;

function estimateWidthInEm(text: string): number {
  const separatorCount = text.match(SEPARATOR_PATTERN)?.length ?? 0;
  return (text.length - separatorCount) * FIGURE_WIDTH + separatorCount * SEPARATOR_WIDTH;
}

/** The width of a grid cell that shows `text` whole. Text can only be measured in a layout pass. */
export function estimateCellWidth(text: string): number {
  return estimateWidthInEm(text) * CELL_FONT_SIZE + 2 * CELL_PADDING;
}

/** The largest legible font size at which the value `text` fits in `availableWidth` points. */
export function getValueFontSize(text: string, availableWidth: number): number {
  const fittingSize = Math.floor(availableWidth / estimateWidthInEm(text));
  return Math.max(MIN_CELL_FONT_SIZE, Math.min(fittingSize, CELL_FONT_SIZE));
}

type PreviewedCell = Pick<CellDisplay, 'kind' | 'text'>;

function estimatePreviewCellWidth(cell: PreviewedCell | undefined): number {
  if (!cell) return 0;
  const text = cell.kind === 'text' ? cell.text.slice(0, MAX_PREVIEW_TEXT_LENGTH) : cell.text;
  return estimateWidthInEm(text) * PREVIEW_FONT_SIZE + PREVIEW_CELL_PADDING;
}

/** The widths of the leading columns that fit in `availableWidth` points; at least one. */
export function fitPreviewColumns(
  rows: readonly (readonly PreviewedCell[])[],
  availableWidth: number,
): number[] {
  const widths: number[] = [];
  let totalWidth = 0;
  for (const columnIndex of rows[0]?.keys() ?? []) {
    const cellWidths = rows.map((cells) => estimatePreviewCellWidth(cells[columnIndex]));
    const width = Math.max(MIN_PREVIEW_COLUMN_WIDTH, ...cellWidths);
    totalWidth += width;
    if (columnIndex > 0 && totalWidth > availableWidth) break;
    widths.push(width);
  }
  return widths;
}
