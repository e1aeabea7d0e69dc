import { LIMITS } from './limits';
import {
  deleteLines,
  formatColumnLabel,
  getDefaultLineIndex,
  insertLines,
  listLiveLineIds,
  restoreLines,
} from './sheetAxis';

const UNCHANGED_AXIS = { ids: [], deletedIds: [] };
const FIRST_NEW_ID = '111111111111';
const SECOND_NEW_ID = '222222222222';

it.each([
  [0, 'A'],
  [25, 'Z'],
  [26, 'AA'],
  [199, 'GR'],
])('labels column %i as %s, and back', (index, label) => {
  expect([formatColumnLabel(index), getDefaultLineIndex('columns', label)]).toEqual([label, index]);
});

it('keeps two inserts before the same row', () => {
  const first = insertLines('rows', UNCHANGED_AXIS, '2', [FIRST_NEW_ID])!;
  const second = insertLines('rows', first, '2', [SECOND_NEW_ID])!;

  expect(listLiveLineIds('rows', second).slice(0, 4)).toEqual([
    '1',
    FIRST_NEW_ID,
    SECOND_NEW_ID,
    '2',
  ]);
});

it('inserts before a row that someone else deleted', () => {
  const deleted = deleteLines('rows', UNCHANGED_AXIS, ['2'])!;
  const inserted = insertLines('rows', deleted, '2', [FIRST_NEW_ID])!;

  expect(listLiveLineIds('rows', inserted).slice(0, 3)).toEqual(['1', FIRST_NEW_ID, '3']);
});

it('does not insert an id twice', () => {
  const axis = insertLines('rows', UNCHANGED_AXIS, '2', [FIRST_NEW_ID])!;

  expect(insertLines('rows', axis, '2', [FIRST_NEW_ID])).toEqual(axis);
});

it('refuses to insert before an unknown row', () => {
  expect(insertLines('rows', UNCHANGED_AXIS, SECOND_NEW_ID, [FIRST_NEW_ID])).toBeNull();
});

it('replaces deleted rows at the end of the sheet', () => {
  const axis = deleteLines('rows', UNCHANGED_AXIS, ['1', '2'])!;

  expect(listLiveLineIds('rows', axis)).toHaveLength(LIMITS.rowCount);
});

it('keeps the last row when a deleted one is restored', () => {
  const deleted = deleteLines('rows', UNCHANGED_AXIS, ['1'])!;
  const lastId = listLiveLineIds('rows', deleted).at(-1);

  expect(listLiveLineIds('rows', restoreLines('rows', deleted, ['1'])).at(-1)).toBe(lastId);
});
