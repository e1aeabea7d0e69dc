import { chargeWork, foldCase } from '../../limits';
import { toNumber } from '../../values/coercion';
import { ERRORS, throwUnless } from '../../values/errors';
import { listRows } from '../../values/matrix';
import type { Grid, Scalar, Value } from '../../values/types';
import { parseCriterion, type Criterion } from '../criteria';
import { defineFunction, type EagerFunction } from '../definition';
import { applyAggregate } from '../math/subtotals';
import { grid } from '../parameters';
import { describeValue } from '../text/conversion';

function findHeader(headers: Scalar[], name: Scalar): number {
  const toKey = (value: Scalar): string => foldCase(describeValue(value, 0));
  return headers.findIndex((header) => toKey(header) === toKey(name));
}

/** In a criteria range, text without an operator matches whatever begins with it. */
function parseDatabaseCriterion(input: Scalar): Criterion {
  const criterion = parseCriterion(input);
  const isPlainText = typeof input === 'string' && !/^[<>=]/.test(input);
  const isPrefix =
    isPlainText && (criterion.key === undefined || typeof criterion.key === 'string');
  return isPrefix ? parseCriterion(`${input}*`) : criterion;
}

/** A record matches if it meets every condition in any one row of `criteria`. */
function filterRecords(headers: Scalar[], records: Scalar[][], criteria: Grid): Scalar[][] {
  const [criteriaHeaders = [], ...criteriaRows] = listRows(criteria.toMatrix());
  throwUnless(criteriaRows.length > 0, ERRORS.value);
  chargeWork((records.length + headers.length) * criteriaRows.length * criteriaHeaders.length);
  const alternatives = criteriaRows.map((row) =>
    row.flatMap((input, index) => {
      if (input === null || input === '') return [];
      const fieldIndex = findHeader(headers, criteriaHeaders[index] ?? null);
      return [{ fieldIndex, criterion: parseDatabaseCriterion(input) }];
    }),
  );
  return records.filter((record) =>
    alternatives.some((conditions) =>
      conditions.every(({ fieldIndex, criterion }) =>
        criterion.matches(record[fieldIndex] ?? null),
      ),
    ),
  );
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
      const [headers = [], ...records] = listRows(database.toMatrix());
      const matches = filterRecords(headers, records, criteria);
      if (field === null && name.startsWith('DCOUNT')) return matches.length;
      const fieldIndex =
        typeof field === 'string' ? findHeader(headers, field) : Math.trunc(toNumber(field)) - 1;
      throwUnless(fieldIndex >= 0 && fieldIndex < headers.length, ERRORS.value);
      return summarize(matches.map((record) => record[fieldIndex] ?? null));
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
