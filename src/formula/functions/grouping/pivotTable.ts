import { chargeArray, chargeWork } from '../../limits';
import { ERRORS, throwUnless } from '../../values/errors';
import type { LambdaVector } from '../../values/lambda';
import { createMatrixFromRows, type Matrix } from '../../values/matrix';
import type { Scalar } from '../../values/types';
import { describeValue } from '../text/conversion';
import { joinText } from '../text/joining';
import { buildGroups, listGroups, listLabels, type Group } from './groups';
import { calculateMeasure, getFunctionLabel, listMeasures, type Measure } from './measures';
import type { Fields, Records } from './records';

export type AxisOptions = { totalDepth: number; sortPositions: number[]; isFlat: boolean };

type PivotOptions = {
  functions: LambdaVector;
  rows: AxisOptions;
  columns: AxisOptions;
  /** Excel's `relative_to`, which selects the total that a two-argument function receives. */
  totalMode: number;
};

/** `groups` are the rows or the columns of the table, in order. */
type Axis = { root: Group; groups: Group[]; getLabels(group: Group): Scalar[] };

/** By `relative_to`: the column, row, grand, parent column and parent row total of a cell. */
export const TOTAL_SELECTORS: ((row: Group, column: Group) => [Group, Group])[] = [
  (row, column) => [getRoot(row), column],
  (row, column) => [row, getRoot(column)],
  (row, column) => [getRoot(row), getRoot(column)],
  (row, column) => [row, column.parent ?? column],
  (row, column) => [row.parent ?? row, column],
];

function getRoot(group: Group): Group {
  return group.parent ? getRoot(group.parent) : group;
}

function createAxis(
  fields: Fields,
  records: Records,
  measures: Measure[],
  options: AxisOptions,
): Axis {
  const { totalDepth, sortPositions, isFlat } = options;
  const fieldCount = fields.columns.length;
  throwUnless(Math.abs(totalDepth) <= (isFlat ? 1 : fieldCount), ERRORS.value);
  const root = buildGroups(fields.columns, records.indexes, {
    positions: sortPositions,
    isFlat,
    resultCount: measures.length,
    getResult: (group, index) =>
      calculateMeasure(measures[index]!, group.recordIndexes, () => records.indexes),
  });
  return {
    root,
    groups: listGroups(root, totalDepth),
    getLabels: (group) => listLabels(group, fieldCount, totalDepth),
  };
}

/** Returns a function that lists the records in both a row group and a column group. */
function createIntersector(columnRoot: Group): (row: Group, column: Group) => readonly number[] {
  const innermostGroups: Group[] = [];
  for (const group of listGroups(columnRoot, 0)) {
    for (const index of group.recordIndexes) innermostGroups[index] = group;
  }
  const splitsByRow = new Map<Group, Map<Group, number[]>>();
  const splitRow = (row: Group): Map<Group, number[]> => {
    const indexesByColumn = new Map<Group, number[]>();
    for (const index of row.recordIndexes) {
      for (let group = innermostGroups[index]; group?.parent; group = group.parent) {
        chargeWork(2);
        const indexes = indexesByColumn.get(group);
        if (indexes) indexes.push(index);
        else indexesByColumn.set(group, [index]);
      }
    }
    splitsByRow.set(row, indexesByColumn);
    return indexesByColumn;
  };
  return (row, column) => {
    if (column === columnRoot) return row.recordIndexes;
    return (splitsByRow.get(row) ?? splitRow(row)).get(column) ?? [];
  };
}

/** Returns the rows above the results. `corner` is the row of names above the row labels. */
function listHeaderRows(
  records: Records,
  columns: Axis,
  measures: Measure[],
  corner: Scalar[],
  showsFunctions: boolean,
): Scalar[][] {
  const { columnFields, showsNames } = records;
  const blankCorner = corner.map(() => '');
  const createRow = (
    start: Scalar[],
    getLabel: (measure: Measure, groupIndex: number) => Scalar,
  ): Scalar[] => [
    ...start,
    ...columns.groups.flatMap((_, index) => measures.map((measure) => getLabel(measure, index))),
  ];
  const labelLists = columns.groups.map(columns.getLabels);
  const rows = columnFields.names.map((_, level) =>
    createRow(blankCorner, (_measure, index) => labelLists[index]![level] as Scalar),
  );
  if (showsNames && rows.length > 0) {
    const title = createRow(blankCorner, () => '');
    title[corner.length] = joinText(
      columnFields.names.map((name) => describeValue(name, false)),
      [', '],
    );
    rows.unshift(title);
  }
  if (showsFunctions) rows.push(createRow(blankCorner, getFunctionLabel));
  if (showsNames) rows.push(createRow(corner, ({ valueName }) => valueName));
  return rows;
}

/** Without column fields, there is one column group, which holds every record. */
export function buildPivotTable(records: Records, options: PivotOptions): Matrix {
  const { functions } = options;
  const measures = listMeasures(functions, records.values);
  const rows = createAxis(records.rowFields, records, measures, options.rows);
  const columns = createAxis(records.columnFields, records, measures, options.columns);
  const hasSeveralFunctions = functions.lambdas.length > 1;
  const isStacked = hasSeveralFunctions && functions.isVertical;
  // Each row group takes one row for each of these lists.
  const measureRows = isStacked ? measures.map((measure) => [measure]) : [measures];
  const corner = [...records.rowFields.names, ...(isStacked ? [''] : [])];
  chargeArray(
    (rows.groups.length + records.columnFields.names.length) * measureRows.length,
    corner.length + columns.groups.length * measureRows[0]!.length,
  );

  const listRecords = createIntersector(columns.root);
  const selectTotal = TOTAL_SELECTORS[options.totalMode]!;
  const table = listHeaderRows(
    records,
    columns,
    measureRows[0]!,
    corner,
    hasSeveralFunctions && !isStacked,
  );
  for (const row of rows.groups) {
    for (const rowMeasures of measureRows) {
      const cells = [
        ...rows.getLabels(row),
        ...(isStacked ? rowMeasures.map(getFunctionLabel) : []),
      ];
      for (const column of columns.groups) {
        const indexes = listRecords(row, column);
        const getTotalIndexes = (): readonly number[] => listRecords(...selectTotal(row, column));
        chargeWork(rowMeasures.length * 3);
        for (const measure of rowMeasures) {
          cells.push(indexes.length > 0 ? calculateMeasure(measure, indexes, getTotalIndexes) : '');
        }
      }
      table.push(cells);
    }
  }
  return createMatrixFromRows(table);
}
