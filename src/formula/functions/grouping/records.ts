import { chargeWork } from '../../limits';
import { toBoolean } from '../../values/coercion';
import { ERRORS, throwUnless } from '../../values/errors';
import { listColumnValues, listIndexes, type Matrix } from '../../values/matrix';
import type { Scalar } from '../../values/types';

/** The columns of one argument, without its header row. */
export type Fields = { names: Scalar[]; columns: (readonly Scalar[])[] };

export type Records = {
  rowFields: Fields;
  columnFields: Fields;
  values: Fields;
  /** The records that pass the filter. */
  indexes: number[];
  showsNames: boolean;
};

/** Excel's `field_headers`. */
const HEADER_MODES = { absent: 0, hidden: 1, generated: 2, shown: 3 };

/** Bounds the depth of the tree of groups. */
const MAX_FIELD_COUNT = 200;

function readFields(array: Matrix | undefined, hasHeader: boolean, defaultName: string): Fields {
  if (!array) return { names: [], columns: [] };
  throwUnless(array.columnCount <= MAX_FIELD_COUNT);
  const columns = listIndexes(array.columnCount).map((index) => listColumnValues(array, index));
  return {
    names: columns.map((column, index) =>
      hasHeader ? (column[0] ?? null) : `${defaultName} ${index + 1}`,
    ),
    columns: hasHeader ? columns.map((column) => column.slice(1)) : columns,
  };
}

/** `filter` is one value, or a column with or without an element beside the header. */
function filterRecords(
  filter: Matrix | undefined,
  rowCount: number,
  recordCount: number,
): number[] {
  const indexes = listIndexes(recordCount);
  if (!filter) return indexes;
  if (filter.values.length === 1) return toBoolean(filter.getValue(0, 0)) ? indexes : [];
  const isAligned = filter.rowCount === rowCount || filter.rowCount === recordCount;
  throwUnless(filter.columnCount === 1 && isAligned, ERRORS.value);
  const offset = filter.rowCount - recordCount;
  return indexes.filter((index) => toBoolean(filter.values[offset + index] as Scalar));
}

/** Without a `headerMode`, text above a number in `values` is taken for a header. */
export function readRecords(
  arrays: { rowFields: Matrix; columnFields?: Matrix; values: Matrix; filter: Matrix | undefined },
  headerMode: number | undefined,
  showsDetectedHeader: boolean,
): Records {
  const { rowFields, columnFields, values, filter } = arrays;
  const { rowCount } = values;
  throwUnless(
    rowFields.rowCount === rowCount && (columnFields ?? values).rowCount === rowCount,
    ERRORS.value,
  );
  chargeWork(rowCount * 2);
  const isDetected =
    typeof values.getValue(0, 0) === 'string' && typeof values.getValue(1, 0) === 'number';
  const detectedMode = showsDetectedHeader ? HEADER_MODES.shown : HEADER_MODES.hidden;
  const mode = headerMode ?? (isDetected ? detectedMode : HEADER_MODES.absent);
  const hasHeader = mode === HEADER_MODES.hidden || mode === HEADER_MODES.shown;
  const indexes = filterRecords(filter, rowCount, rowCount - (hasHeader ? 1 : 0));
  throwUnless(indexes.length > 0, ERRORS.value);
  return {
    rowFields: readFields(rowFields, hasHeader, 'Row Field'),
    columnFields: readFields(columnFields, hasHeader, 'Column Field'),
    values: readFields(values, hasHeader, 'Value'),
    indexes,
    showsNames: mode === HEADER_MODES.generated || mode === HEADER_MODES.shown,
  };
}
