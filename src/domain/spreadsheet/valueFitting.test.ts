import { fitPreviewColumns, getValueFontSize } from './valueFitting';

it.each([
  ['$4,000.00', 14],
  ['$14,000.00', 13],
  ['$123,456,789.00', 11],
])('draws %s in 77 points at font size %d', (text, expectedSize) => {
  expect(getValueFontSize(text, 77)).toBe(expectedSize);
});

it.each([
  [600, 4],
  [286, 3],
  [10, 1],
])('fits a preview of amounts in %d points with %d columns', (availableWidth, expectedCount) => {
  const row = Array(4).fill({ kind: 'value', text: '$14,000.00' });
  expect(fitPreviewColumns([row], availableWidth)).toHaveLength(expectedCount);
});

it('does not let long text push values out of a preview', () => {
  const row = [
    { kind: 'text', text: 'Video production, including the voice-over' },
    { kind: 'value', text: '$14,000.00' },
  ] as const;
  expect(fitPreviewColumns([row], 286)).toHaveLength(2);
});
