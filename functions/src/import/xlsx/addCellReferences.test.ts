import { convertCells, createXlsx, getFailure } from '../../../../tests/support/import';

it('positions each after the previous one', async () => {
  const bytes = createXlsx(
    '<row><c><v>1</v></c><c/><c t="n"><v>2</v></c></row><row/><row><c><f>A1+C1</f></c></row>',
  );

  expect(await convertCells('a.xlsx', bytes)).toMatchObject({
    A1: { value: 1 },
    C1: { value: 2 },
    A3: { value: 3 },
  });
});

it('continues from a row or cell that has one', async () => {
  const bytes = createXlsx(
    '<row r="4"><c t="n" r="Z4"><v>1</v></c><c><v>2</v></c></row><row><c><v>3</v></c></row>',
  );

  expect(Object.keys(await convertCells('a.xlsx', bytes))).toEqual(['Z4', 'AA4', 'A5']);
});

it.each([
  ['tooManyRows', `${'<row/>'.repeat(5_000)}<row><c><v>1</v></c></row>`],
  ['tooManyColumns', `<row>${'<c/>'.repeat(200)}<c><v>1</v></c></row>`],
  ['tooManyColumns', `<row>${'<c/>'.repeat(20_000)}<c><v>1</v></c></row>`],
])('refuses an oversized sheet with cause %s', async (cause, rows) => {
  expect(await getFailure('a.xlsx', createXlsx(rows))).toMatchObject({ cause });
});
