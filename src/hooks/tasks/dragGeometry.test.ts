import { findRowIndex, getAutoScrollSpeed, getEdgeDepth, getRowShift } from './dragGeometry';

const LAYOUTS = [
  { y: 0, height: 60 },
  { y: 60, height: 200 },
  { y: 260, height: 60 },
  { y: 320, height: 44 },
];

it.each([
  [-50, 0],
  [60, 1],
  [259, 1],
  [9_000, 2],
])('finds the movable row at y = %d among rows of different heights', (contentY, expectedIndex) => {
  expect(findRowIndex(contentY, 1, 3, (index) => LAYOUTS[index])).toBe(expectedIndex);
});

it('shifts only the rows between the origin and the destination', () => {
  const listShifts = (fromIndex: number, toIndex: number) =>
    [0, 1, 2, 3].map((index) => getRowShift(index, { fromIndex, toIndex, height: 60 }));
  expect(listShifts(0, 2)).toEqual([0, -60, -60, 0]);
  expect(listShifts(3, 2)).toEqual([0, 0, 60, 0]);
});

it('scrolls only when the row has moved towards the edge that it is at', () => {
  expect([
    getEdgeDepth(0, 600, -5),
    getEdgeDepth(0, 600, 5),
    getEdgeDepth(300, 600, 5),
    getEdgeDepth(700, 600, 5),
  ]).toEqual([-1, 0, 0, 1]);
});

it('speeds up at the edge, to a maximum', () => {
  expect(getAutoScrollSpeed(1, 2_000)).toBeGreaterThan(getAutoScrollSpeed(1, 0));
  expect(getAutoScrollSpeed(1, 60_000)).toBe(getAutoScrollSpeed(1, 10_000));
});
