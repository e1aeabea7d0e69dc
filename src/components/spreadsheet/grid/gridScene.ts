import type { GridPosition, GridRange, SheetLayout } from '../../../domain/spreadsheet';
import type { Selection } from '../../../domain/spreadsheet/editor/selection';
import type { GridGeometry } from '../../../domain/spreadsheet/gridGeometry';
import type { RangeDrag } from '../../../hooks/spreadsheet/useRangeDrag';
import type { WorkbookSnapshot } from '../../../hooks/spreadsheet/workbookStore';
import type { CellHandlers } from './GridCell';
import type { GridStyles } from './gridStyles';

export type RangeOutline = {
  range: GridRange;
  color: string;
  borderWidth: number;
  /** Drawn under the cells. */
  fill?: string;
  isDashed?: boolean;
  /** Covers the cell with the text being typed. */
  draftText?: string;
};

/** What is drawn over the cells. */
export type GridMarks = {
  activeCell: GridPosition | null;
  /** The selection, or the reference being picked: headers mark it and the grid keeps it in view. */
  selection: Selection | null;
  /** null hides the drag handles of `selection`. */
  handleColor: string | null;
  outlines: readonly RangeOutline[];
  /** While true, dragging over cells picks a range instead of scrolling. */
  isPicking: boolean;
};

/** Everything that the panes of one grid share. */
export type GridScene = {
  workbook: WorkbookSnapshot;
  sheet: SheetLayout;
  geometry: GridGeometry;
  marks: GridMarks;
  handlers: CellHandlers;
  drag: RangeDrag;
  styles: GridStyles;
};
