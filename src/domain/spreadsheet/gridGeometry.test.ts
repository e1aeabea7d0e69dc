import { getRevealingScroll, listColumnOffsets, type GridGeometry } from './gridGeometry';

const GEOMETRY: GridGeometry = {
  rowCount: 100,
  columnCount: 26,
  scale: 1,
  rowHeight: 50,
  columnOffsets: listColumnOffsets(26, () => 100),
  frozenRowCount: 0,
  frozenColumnCount: 0,
};
const VIEWPORT = { width: 300, height: 200 };
const ORIGIN = { x: 0, y: 0 };

it('does not scroll to a cell that is wholly visible at the edge', () => {
  const position = { rowIndex: 3, columnIndex: 2 };
  expect(getRevealingScroll(GEOMETRY, position, ORIGIN, VIEWPORT)).toEqual(ORIGIN);
});

it('leaves room for the handle of a cell that it scrolls to', () => {
  const position = { rowIndex: 4, columnIndex: 3 };
  expect(getRevealingScroll(GEOMETRY, position, ORIGIN, VIEWPORT)).toEqual({ x: 110, y: 60 });
});
