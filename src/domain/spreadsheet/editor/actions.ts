import type { Sheet } from '../../entities';
import type { Selection } from './selection';

const CELL_ACTIONS = ['cut', 'copy', 'paste', 'clear', 'format', 'comment', 'sum', 'find'] as const;
const DATA_ACTIONS = ['fillDown', 'fillRight', 'sortAscending', 'sortDescending'] as const;
const ROW_ACTIONS = ['insertRowAbove', 'insertRowBelow', 'deleteRows'] as const;
const COLUMN_ACTIONS = ['insertColumnLeft', 'insertColumnRight', 'deleteColumns'] as const;

export type ActionName =
  | (typeof CELL_ACTIONS)[number]
  | (typeof DATA_ACTIONS)[number]
  | (typeof ROW_ACTIONS)[number]
  | (typeof COLUMN_ACTIONS)[number]
  | 'fitColumns'
  | 'freezeRow'
  | 'unfreezeRow'
  | 'freezeColumn'
  | 'unfreezeColumn';

export type ActionGroup = {
  name: 'cells' | 'data' | 'rows' | 'columns';
  actions: readonly ActionName[];
};

/** The actions that change nothing but comments, which a commenter has too. */
export const READ_ONLY_ACTIONS: readonly ActionName[] = ['copy', 'comment', 'find'];

/** The few actions that are most likely for `selection`. */
export function listToolbarActions({ kind, anchor, focus }: Selection): readonly ActionName[] {
  if (kind === 'rows') return [...ROW_ACTIONS, 'format', 'copy'];
  if (kind === 'columns') return [...COLUMN_ACTIONS, 'sortAscending', 'format'];
  if (kind === 'sheet') return ['format', 'copy', 'paste', 'fitColumns', 'clear'];
  if (anchor.rowIndex !== focus.rowIndex) return ['format', 'copy', 'paste', 'fillDown', 'clear'];
  if (anchor.columnIndex !== focus.columnIndex)
    return ['format', 'copy', 'paste', 'fillRight', 'clear'];
  return ['format', 'copy', 'paste', 'sum', 'comment'];
}

export function listActionGroups({ kind }: Selection, sheet: Sheet): ActionGroup[] {
  const rowActions = kind === 'cells' || kind === 'rows' ? ROW_ACTIONS : [];
  const columnActions = kind === 'cells' || kind === 'columns' ? COLUMN_ACTIONS : [];
  return [
    { name: 'cells', actions: CELL_ACTIONS },
    { name: 'data', actions: DATA_ACTIONS },
    {
      name: 'rows',
      actions: [...rowActions, sheet.isFirstRowFrozen ? 'unfreezeRow' : 'freezeRow'],
    },
    {
      name: 'columns',
      actions: [
        ...columnActions,
        sheet.isFirstColumnFrozen ? 'unfreezeColumn' : 'freezeColumn',
        'fitColumns',
      ],
    },
  ];
}
