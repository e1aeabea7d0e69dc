import { chargeWork, requireWork } from '../../limits';
import { toNumber } from '../../values/coercion';
import { foldCase } from '../../values/comparison';
import { ERRORS, throwUnless } from '../../values/errors';
import { listColumnValues, listIndexes, listRows } from '../../values/matrix';
import { memoize } from '../../values/reference';
import type { Grid, Scalar, Value } from '../../values/types';
import { applyAggregate } from '../aggregates';
import { filterIndexes } from '../conditions';
import { parseCriterion, type Criterion } from '../criteria';
import { defineFunction, type EagerFunction } from '../definition';
import { grid } from '../parameters';
import { describeValue } from '../text/conversion';

const WORK_PER_COLUMN = 10;

type Table = { headerKeys: string[]; columns: (readonly Scalar[])[]; recordCount: number };

function getHeaderKey(header: Scalar): string {
  return foldCase(describeValue(header, false));
}

function readTable(database: Grid): Table {
  return memoize(database, 'table', () => {
    const array = database.toMatrix();
    chargeWork(array.rowCount + array.columnCount * WORK_PER_COLUMN);
    const columns = listIndexes(array.columnCount).map((index) => listColumnValues(array, index));
    return {
      headerKeys: columns.map((values) => getHeaderKey(values[0] ?? null)),
      columns: columns.map((values) => values.slice(1)),
      recordCount: array.rowCount - 1,
    };
  });
}

/** Returns the values of the records under a header, or undefined if there is no such header. */
function findColumn({ headerKeys, columns }: Table, header: Scalar): readonly Scalar[] | undefined {
  chargeWork(headerKeys.length);
  return columns[headerKeys.indexOf(getHeaderKey(header))];
}

/** In a criteria range, text without an operator matches whatever begins with it. */
function parseDatabaseCriterion(input: Scalar): Criterion {
  const criterion = parseCriterion(input);
  const isPlainText = typeof input === 'string' && !/^[<>=]/.test(input);
  const isPrefix =
    isPlainText && (criterion.key === undefined || typeof criterion.key === 'string');
  return isPrefix ? parseCriterion(`${input}*`) : criterion;
}

function matchCriteriaRow(table: Table, headers: Scalar[], inputs: Scalar[]): number[] {
  let indexes: number[] | undefined;
  inputs.forEach((input, index) => {
    if (input === null || input === '') return;
    const values =
      findColumn(table, headers[index] ?? null) ?? new Array<Scalar>(table.recordCount).fill(null);
    indexes = filterIndexes(indexes, values, parseDatabaseCriterion(input));
  });
  return indexes ?? listIndexes(table.recordCount);
}

/** Returns the indexes of the records that meet every condition in any one row of `criteria`. */
function findRecords(table: Table, criteria: Grid): readonly number[] {
  const array = criteria.toMatrix();
  chargeWork(array.values.length * 2);
  const [headers = [], ...rows] = listRows(array);
  throwUnless(rows.length > 0, ERRORS.value);
  requireWork(table.recordCount * rows.length);
  if (rows.length === 1) return matchCriteriaRow(table, headers, rows[0]!);
  const isMatched = new Uint8Array(table.recordCount);
  for (const inputs of rows) {
    const indexes = matchCriteriaRow(table, headers, inputs);
    // Only a row without conditions is not charged for, and that matches every record.
    if (indexes.length === table.recordCount) return indexes;
    for (let index = 0; index < indexes.length; index++) isMatched[indexes[index]!] = 1;
  }
  return listIndexes(table.recordCount).filter((index) => isMatched[index]);
}

function defineDatabaseFunction(
  name: string,
  description: string,
  summarize: (values: Scalar[]) => Value,
): EagerFunction {
  return defineFunction(
    name,
    description,
    [grid('database'), grid('field'), grid('criteria')],
    (database, fieldCell, criteria) => {
      throwUnless(
        database.rowCount > 1 && fieldCell.rowCount * fieldCell.columnCount === 1,
        ERRORS.value,
      );
      const field = fieldCell.getValue(0, 0);
      const table = readTable(database);
      const indexes = findRecords(table, criteria);
      chargeWork(indexes.length);
      if (field === null && name.startsWith('DCOUNT')) return indexes.length;
      const values =
        typeof field === 'string'
          ? findColumn(table, field)
          : table.columns[Math.trunc(toNumber(field)) - 1];
      return values ? summarize(indexes.map((index) => values[index] ?? null)) : ERRORS.value;
    },
  );
}

function defineDatabaseAggregate(aggregateName: string, description: string): EagerFunction {
  return defineDatabaseFunction(`D${aggregateName}`, description, (values) =>
    applyAggregate(aggregateName, values),
  );
}

export const DATABASE_FUNCTIONS = [
  defineDatabaseAggregate('SUM', 'Adds a column for the table rows that match.'),
  defineDatabaseAggregate('AVERAGE', 'The average of a column for the table rows that match.'),
  defineDatabaseAggregate('COUNT', 'Counts the numbers in a column for the table rows that match.'),
  defineDatabaseAggregate(
    'COUNTA',
    'Counts the filled cells in a column for the table rows that match.',
  ),
  defineDatabaseAggregate('MAX', 'The largest number in a column for the table rows that match.'),
  defineDatabaseAggregate('MIN', 'The smallest number in a column for the table rows that match.'),
  defineDatabaseAggregate('PRODUCT', 'Multiplies a column for the table rows that match.'),
  defineDatabaseAggregate('STDEV', 'The sample standard deviation of the table rows that match.'),
  defineDatabaseAggregate(
    'STDEVP',
    'The population standard deviation of the table rows that match.',
  ),
  defineDatabaseAggregate('VAR', 'The sample variance of the table rows that match.'),
  defineDatabaseAggregate('VARP', 'The population variance of the table rows that match.'),
  defineDatabaseFunction('DGET', 'The value from the one table row that matches.', (values) => {
    const [value = ERRORS.value, ...others] = values.filter((candidate) => candidate !== null);
    return others.length > 0 ? ERRORS.number : value;
  }),
];
