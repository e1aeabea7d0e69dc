import { createTestWorkbook } from '../../../tests/support/workbook';

const MONTHS = [
  { id: 'january', name: 'Jan', rows: [[1], [10]] },
  { id: 'february', name: 'Feb', rows: [[2]] },
  { id: 'march', name: 'Mar', rows: [[4]] },
];

describe('a span of sheets', () => {
  it.each([
    ['january', 'Start', '=SUM(Start:Mar!A1)'],
    ['march', 'End of Q1', "=SUM('Jan:End of Q1'!A1)"],
    ['january', 'Q1', "=SUM('Q1:Mar'!A1)"],
  ])('follows the renaming of %s to "%s"', (id, name, input) => {
    const { getCell, applyOperations } = createTestWorkbook([['=SUM(Jan:Mar!A1)']], MONTHS);
    applyOperations({ type: 'saveSheet', id, fields: { name } });
    expect(getCell('A1')).toMatchObject({ input, value: 7 });
  });

  it('follows a renaming when it was written in quotes', () => {
    const { getCell, applyOperations } = createTestWorkbook([["=SUM('Jan:Mar'!A1)"]], MONTHS);
    applyOperations({ type: 'saveSheet', id: 'march', fields: { name: 'End' } });
    expect(getCell('A1')).toMatchObject({ input: '=SUM(Jan:End!A1)', value: 7 });
  });

  it('shows #REF! when its first sheet is deleted', () => {
    const { getCell, applyOperations } = createTestWorkbook([['=SUM(Jan:Mar!A1)']], MONTHS);
    applyOperations({ type: 'deleteEntity', collection: 'sheets', id: 'january' });
    expect(getCell('A1').text).toBe('#REF!');
  });

  it.each(['=SUM(Jan:march!A1)', "=SUM('Jan:Mar'!A1)"])(
    'opens as stored by format version 2: %s',
    (raw) => {
      const { getCell, applyOperations } = createTestWorkbook([], MONTHS);
      applyOperations({ type: 'saveCell', id: 'first-A1', fields: { raw } });
      expect(getCell('A1')).toMatchObject({ input: '=SUM(Jan:Mar!A1)', value: 7 });
    },
  );

  it('is not read into a range between two references', () => {
    const { getCell, applyOperations } = createTestWorkbook([['=SUM(Jan!A1:Jan!A2)']], MONTHS);
    applyOperations({ type: 'saveSheet', id: 'january', fields: { name: 'Start' } });
    expect(getCell('A1')).toMatchObject({ input: '=SUM(Start!A1:Start!A2)', value: 11 });
  });
});
