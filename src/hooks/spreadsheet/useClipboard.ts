import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { create } from 'zustand';

import {
  countCells,
  createRange,
  getCellIdAt,
  getRangeSize,
  locateCell,
  type GridRange,
  type WorkbookModel,
} from '../../domain/spreadsheet';
import {
  getTargetSheet,
  MAX_EDITED_CELL_COUNT,
  type EditPlan,
  type EditTarget,
} from '../../domain/spreadsheet/editing/cellEdits';
import { formatClipboardText, planTextPaste } from '../../domain/spreadsheet/editing/clipboardText';
import {
  getPasteRange,
  planBlockPaste,
  readBlock,
  type CopiedBlock,
} from '../../domain/spreadsheet/editing/copying';
import { planMove, type SheetRange } from '../../domain/spreadsheet/editing/moving';

/** The system clipboard holds `text` for other apps; this keeps its formulas and formats. */
type CopiedCells = {
  text: string;
  block: CopiedBlock;
  /** The ids of two opposite corners, until the cells have been pasted. */
  cornerIds: [string, string] | null;
  isCut: boolean;
};

const useCopiedCells = create<{ copied: CopiedCells | null }>(() => ({ copied: null }));

export type Clipboard = {
  /** The cells that wait to be pasted, if they are in this workbook. */
  markedRange: SheetRange | null;
  /** Returns false if the range was refused. */
  copy(target: EditTarget, range: GridRange, isCut: boolean): boolean;
  /** null if the system refuses access. */
  readText(): Promise<string | null>;
  /** Returns the pasted range, or null if nothing was pasted. */
  paste(target: EditTarget, selection: GridRange, text: string | null): GridRange | null;
  clearMark(): void;
};

function locateSource(copied: CopiedCells | null, model: WorkbookModel): SheetRange | null {
  const [start, end] = copied?.cornerIds?.map((id) => locateCell(model.getLayout(), id)) ?? [];
  return start && end ? { sheetId: start.sheetId, range: createRange(start, end) } : null;
}

function normalizeLineBreaks(text: string): string {
  return text.replace(/\r\n/g, '\n').trimEnd();
}

function planCellPaste(
  target: EditTarget,
  selection: GridRange,
  copied: CopiedCells,
): { plan: EditPlan; range: GridRange } {
  const source = copied.isCut ? locateSource(copied, target.model) : null;
  if (source) {
    const position = { rowIndex: selection.top, columnIndex: selection.left };
    return {
      plan: planMove(target.model, source, { ...position, sheetId: target.sheetId }),
      range: getPasteRange(createRange(position), getRangeSize(source.range)),
    };
  }
  const { rows } = copied.block;
  const range = getPasteRange(selection, {
    rowCount: rows.length,
    columnCount: rows[0]?.length ?? 1,
  });
  return { plan: planBlockPaste(target, range, copied.block), range };
}

function clearMark(): void {
  const { copied } = useCopiedCells.getState();
  if (copied?.cornerIds) useCopiedCells.setState({ copied: { ...copied, cornerIds: null } });
}

export function useClipboard(
  model: WorkbookModel,
  applyPlan: (plan: EditPlan) => boolean,
): Clipboard {
  const copied = useCopiedCells((state) => state.copied);

  function copy(target: EditTarget, range: GridRange, isCut: boolean): boolean {
    if (countCells(range) > MAX_EDITED_CELL_COUNT) return applyPlan({ problem: 'tooManyCells' });
    const sheet = getTargetSheet(target);
    const text = formatClipboardText(target, range);
    const block = readBlock(target, range);
    const cornerIds: [string, string] = [
      getCellIdAt(sheet, block.origin),
      getCellIdAt(sheet, { rowIndex: range.bottom, columnIndex: range.right }),
    ];
    useCopiedCells.setState({ copied: { text, block, cornerIds, isCut } });
    // Without access to the system clipboard, the cells can still be pasted inside the app.
    setStringAsync(text).catch(() => undefined);
    return true;
  }

  function paste(target: EditTarget, selection: GridRange, text: string | null): GridRange | null {
    const isOwnCopy =
      copied && (!text || normalizeLineBreaks(text) === normalizeLineBreaks(copied.text));
    if (!isOwnCopy && !text) return null;
    const { plan, range } = isOwnCopy
      ? planCellPaste(target, selection, copied)
      : planTextPaste(target, selection, text ?? '');
    if (!applyPlan(plan)) return null;
    clearMark();
    return range;
  }

  return {
    markedRange: locateSource(copied, model),
    copy,
    readText: () => getStringAsync().catch(() => null),
    paste,
    clearMark,
  };
}
