import { toCol } from '@borgar/fx';
import fc from 'fast-check';
import {
  createWorkbook,
  FUNCTIONS,
  type CellInput,
  type CellPosition,
  type CellValue,
  type Workbook,
} from '.';
import { evaluateFormula } from '../../tests/support/formula';

const SEED = 20_240_229;
const ROW_COUNT = 6;
const COLUMN_COUNT = 4;

type Step = { position: CellPosition; input?: CellInput };

const pickRow = fc.integer({ min: 0, max: ROW_COUNT - 1 });

function pickColumn(min = 0, max = COLUMN_COUNT - 1) {
  return fc.integer({ min, max });
}

/** The formulas refer to the columns in `columns` only. */
function pickFormula(templates: string[], columns: fc.Arbitrary<number>) {
  const reference = fc.tuple(columns, pickRow);
  return fc
    .tuple(fc.constantFrom(...templates), reference, reference)
    .map(([template, first, second]) =>
      template.replace(/<(cell|column)([12])>/g, (_, kind, number) => {
        const [columnIndex, rowIndex] = number === '1' ? first : second;
        return toCol(columnIndex) + (kind === 'cell' ? rowIndex + 1 : '');
      }),
    );
}

const SCALAR_TEMPLATES = [
  '=<cell1>+<cell2>',
  '=IF(<cell1>>1,<cell2>,7)',
  '=IFERROR(1/<cell1>,<cell2>&"x")',
  '=SUM(<cell1>:<cell2>)',
  '=COUNT(<column1>:<column2>)',
  '=SUM(<column1>$1:<column1>20)',
  '=SUM(<column1>$2:<column1>30)+SUM(<column1>$2:<column1>30)',
  '=COUNTIF(<column1>:<column1>,<cell2>)',
  '=SUMIF(<column1>1:<column1>9,">1",<column2>1)',
  '=VLOOKUP(2,<column1>:<column2>,1,FALSE)',
  '=INDIRECT("<cell1>")',
  '=ROWS(IF(<cell1>=1,<cell2>,A1:A2))',
];
const ARRAY_TEMPLATES = [
  '=SEQUENCE(2,2)',
  '=SEQUENCE(1,3)',
  '=SEQUENCE(1+COUNT(<cell1>,<cell2>))',
  '=<cell1>:<cell2>',
  '=SUM(<cell1>#)',
];

const pickConstant = fc.constantFrom<CellInput>(null, null, null, 0, 1, 2, 3, 'a', '#N/A');

/** A step without an input reads its cell, so that edits meet a partly calculated workbook. */
function pickSteps(pickInput: (columnIndex: number) => fc.Arbitrary<CellInput>) {
  const step = fc.tuple(pickRow, pickColumn()).chain(([rowIndex, columnIndex]) =>
    fc.record({
      position: fc.constant({ sheetIndex: 0, rowIndex, columnIndex }),
      input: fc.option(pickInput(columnIndex), { nil: undefined, freq: 3 }),
    }),
  );
  return fc.array(step, { minLength: 5, maxLength: 60, size: 'max' });
}

function readAllValues(workbook: Workbook, isReversed: boolean): CellValue[] {
  const positions = Array.from({ length: ROW_COUNT * COLUMN_COUNT }, (_, index) => ({
    sheetIndex: 0,
    rowIndex: Math.floor(index / COLUMN_COUNT),
    columnIndex: index % COLUMN_COUNT,
  }));
  if (!isReversed) return positions.map(workbook.getValue);
  return positions.reverse().map(workbook.getValue).reverse();
}

/** The first `initialCount` steps make the workbook's source, and the rest are applied to it. */
function expectEditsToMatchFreshBuild(steps: Step[], initialCount: number) {
  const rows: CellInput[][] = Array.from({ length: 32 }, () => Array(COLUMN_COUNT).fill(null));
  const store = ({ position, input }: Step) => {
    if (input !== undefined) rows[position.rowIndex]![position.columnIndex] = input;
  };
  steps.slice(0, initialCount).forEach(store);
  const edited = createWorkbook([{ name: 'Sheet1', rows: rows.map((row) => [...row]) }]);
  for (const step of steps.slice(initialCount)) {
    store(step);
    if (step.input === undefined) edited.getValue(step.position);
    else edited.setCell(step.position, step.input);
  }
  const fresh = createWorkbook([{ name: 'Sheet1', rows }]);

  expect(readAllValues(edited, false)).toEqual(readAllValues(fresh, true));
}

describe('any sequence of edits gives the same values as a fresh build', () => {
  it('with cycles', () => {
    const steps = pickSteps(() =>
      fc.oneof(pickConstant, pickFormula(SCALAR_TEMPLATES, pickColumn())),
    );

    fc.assert(fc.property(steps, fc.nat(20), expectEditsToMatchFreshBuild), {
      seed: SEED,
      numRuns: 400,
    });
  });

  it('with spills that overlap and feed one another', () => {
    // Arrays spill to the right and formulas refer to the left, so no spill is part of a cycle.
    const steps = pickSteps((columnIndex) => {
      if (columnIndex === 0)
        return fc.oneof(pickConstant, fc.constantFrom(...ARRAY_TEMPLATES.slice(0, 2)));
      const columns = pickColumn(0, columnIndex - 1);
      return fc.oneof(
        pickConstant,
        pickFormula(SCALAR_TEMPLATES, columns),
        pickFormula(ARRAY_TEMPLATES, columns),
      );
    });

    fc.assert(fc.property(steps, fc.nat(20), expectEditsToMatchFreshBuild), {
      seed: SEED,
      numRuns: 400,
    });
  });
});

describe('no input throws', () => {
  function expectValidValue(formula: string) {
    const value = evaluateFormula(formula, { A1: 1, A2: 'a', B1: -2.5, B2: true });
    expect(['string', 'boolean'].includes(typeof value) || Number.isFinite(value)).toBe(true);
  }

  it('with spills in cycles', () => {
    const templates = [...SCALAR_TEMPLATES, ...ARRAY_TEMPLATES];
    const steps = pickSteps(() => fc.oneof(pickConstant, pickFormula(templates, pickColumn())));
    const applySteps = (list: Step[]) => {
      const workbook = createWorkbook([{ name: 'Sheet1', rows: [] }]);
      for (const { position, input } of list) {
        if (input === undefined) workbook.getValue(position);
        else workbook.setCell(position, input);
      }
      expect(readAllValues(workbook, false)).not.toContain(undefined);
    };

    fc.assert(fc.property(steps, applySteps), { seed: SEED, numRuns: 200 });
  });

  it('for any string', () => {
    const fragment = fc.constantFrom(
      ...'( ) ( ) , ; : { } [ ] ! \' " # @ % $ . + - * ^ & = < 1 A1 A:A x Sheet1 SUM( LET( LAMBDA( IF( #REF!'.split(
        ' ',
      ),
      ' ',
    );
    const text = fc.array(
      fc.oneof({ weight: 9, arbitrary: fragment }, fc.string({ unit: 'binary' })),
    );

    fc.assert(
      fc.property(text, (parts) => expectValidValue(`=${parts.join('')}`)),
      { seed: SEED, numRuns: 1500 },
    );
  });

  it('for any function with any arguments', () => {
    const argument = fc.constantFrom(
      '',
      '0',
      '1',
      '1',
      '2',
      '2',
      '3',
      '-1',
      '0.5',
      '0.05',
      '45000',
      '46000',
      '1E9',
      '1E308',
      '-1E308',
      '1E-300',
      '""',
      '"a"',
      '"1+i"',
      'TRUE',
      '#N/A',
      'C1',
      'A1:B2',
      'A:A',
      '(A1,B1)',
      '{1,2,4}',
      '{-1;3}',
      'LAMBDA(x,x)',
      'LAMBDA(x,y,x)',
    );
    for (const { name, parameters } of FUNCTIONS) {
      const minLength = parameters.filter(({ isOptional }) => !isOptional).length;
      const maxLength =
        parameters.length + (parameters.some(({ isRepeated }) => isRepeated) ? 2 : 0);
      const call = fc
        .array(argument, { minLength, maxLength })
        .map((values) => `=${name}(${values.join()})`);

      fc.assert(fc.property(call, expectValidValue), { seed: SEED, numRuns: 10 });
    }
  });
});
