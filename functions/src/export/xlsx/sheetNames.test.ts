import fc from 'fast-check';
import { toExcelSheetNames } from './sheetNames';

it('keeps a name that Excel accepts', () => {
  expect(toExcelSheetNames(['Q1 budget', 'Año'])).toEqual(['Q1 budget', 'Año']);
});

it('numbers names that collide or are reserved', () => {
  expect(toExcelSheetNames(['a/b', 'A:B', 'History'])).toEqual(['a b', 'A B (2)', 'History (2)']);
});

it('returns valid, distinct names for any input', () => {
  const nameArbitrary = fc.string({
    unit: fc.constantFrom(..."aA '[]/:😀"),
    maxLength: 60,
    size: 'max',
  });

  fc.assert(
    fc.property(fc.array(nameArbitrary), (names) => {
      const excelNames = toExcelSheetNames(names);
      expect(new Set(excelNames.map((name) => name.toLowerCase())).size).toBe(names.length);
      for (const name of excelNames) expect(name).toMatch(/^(?!')[^*?:/\\[\]]{1,31}(?<!')$/);
    }),
    { seed: 7 },
  );
});
