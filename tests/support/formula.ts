import {
  createWorkbook,
  type CellInput,
  type CellPosition,
  type CellValue,
  type Workbook,
} from '../../src/formula';

export type Cells = Record<string, CellInput>;

/** A table in A1:B5, and two criteria ranges in D1:E2. */
export const FRUIT_CELLS: Cells = {
  A1: 'Fruit',
  B1: 'Count',
  A2: 'apple',
  B2: 10,
  A3: 'Banana',
  B3: 20,
  A4: 'apricot',
  B4: 30,
  A5: 'apple',
  B5: 40,
  D1: 'Fruit',
  D2: 'ap',
  E1: 'Count',
  E2: '>15',
};

/** Reads "B7" on the first sheet. */
export function parsePosition(address: string): CellPosition {
  return {
    sheetIndex: 0,
    rowIndex: Number(address.slice(1)) - 1,
    columnIndex: address.charCodeAt(0) - 65,
  };
}

export function createTestWorkbook(cells: Cells): Workbook {
  const rows: CellInput[][] = [];
  for (const [address, input] of Object.entries(cells)) {
    const { rowIndex, columnIndex } = parsePosition(address);
    (rows[rowIndex] ??= [])[columnIndex] = input;
  }
  return createWorkbook([{ name: 'Sheet1', rows: Array.from(rows, (row = []) => row) }]);
}

/** Returns an error as its code, which keeps tables of cases short. */
export function readValue(workbook: Workbook, address: string): Exclude<CellValue, object> {
  const value = workbook.getValue(parsePosition(address));
  return typeof value === 'object' && value !== null ? value.error : value;
}

/** Evaluates `formula` in Z1, clear of `cells`. */
export function evaluateFormula(formula: string, cells: Cells = {}): Exclude<CellValue, object> {
  return readValue(createTestWorkbook({ ...cells, Z1: formula }), 'Z1');
}

/** Declares a test for each case. A number must match to about six significant digits. */
export function testFormulas(
  cases: [formula: string, expected: CellValue][],
  cells: Cells = {},
): void {
  it.each(cases)('%s gives %p', (formula, expected) => {
    const actual = evaluateFormula(formula, cells);
    if (typeof expected === 'number' && typeof actual === 'number' && expected !== 0) {
      expect(actual / expected).toBeCloseTo(1, 5);
    } else expect(actual).toBe(expected);
  });
}

/** Declares a test for each case. `expected` is the spilled array, written as an array constant. */
export function testArrayFormulas(
  cases: [formula: string, expected: string][],
  cells: Cells = {},
): void {
  it.each(cases)('%s spills %s', (formula, expected) => {
    expect(evaluateFormula('=ARRAYTOTEXT(M1#,1)', { ...cells, M1: formula })).toBe(expected);
  });
}
