import { chargeSort, chargeWork } from '../../limits';
import { compareInDirection, getEqualityKey } from '../../values/comparison';
import { ERRORS, throwUnless } from '../../values/errors';
import { listIndexes } from '../../values/matrix';
import type { Scalar } from '../../values/types';

/** The records that share the values of the first `keys.length` fields. The root has no keys. */
export type Group = {
  keys: Scalar[];
  recordIndexes: number[];
  parent: Group | undefined;
  children: Group[];
};

type SortOrder = {
  /** One-based positions among the fields and then the results, negative for descending. */
  positions: number[];
  /** Sorts the rows by each field on its own, instead of within the previous field. */
  isFlat: boolean;
  getResult(group: Group, resultIndex: number): Scalar;
  resultCount: number;
};

const WORK_PER_RECORD = 3;
const WORK_PER_GROUP = 20;

function splitGroup(group: Group, field: readonly Scalar[]): Group[] {
  chargeWork(group.recordIndexes.length * WORK_PER_RECORD);
  const childrenByKey = new Map<Scalar, Group>();
  for (const index of group.recordIndexes) {
    const value = field[index] as Scalar;
    const key = getEqualityKey(value);
    const child = childrenByKey.get(key);
    if (child) {
      child.recordIndexes.push(index);
      continue;
    }
    chargeWork(WORK_PER_GROUP + group.keys.length);
    const keys = [...group.keys, value];
    childrenByKey.set(key, { keys, recordIndexes: [index], parent: group, children: [] });
  }
  return (group.children = [...childrenByKey.values()]);
}

/** Compares the groups by one field or result. `position` is as in `SortOrder`. */
function createComparison(
  groups: Group[],
  position: number,
  fieldCount: number,
  order: SortOrder,
): (first: Group, second: Group) => number {
  const index = Math.abs(position) - 1;
  const sortValues = new Map(
    groups.map((group) => [
      group,
      index < fieldCount ? (group.keys[index] ?? null) : order.getResult(group, index - fieldCount),
    ]),
  );
  return (first, second) =>
    compareInDirection(sortValues.get(first)!, sortValues.get(second)!, Math.sign(position));
}

function sortGroups(
  groups: Group[],
  positions: number[],
  fieldCount: number,
  order: SortOrder,
): void {
  if (groups.length < 2) return;
  chargeSort(groups.length, positions.length);
  const comparisons = positions.map((position) =>
    createComparison(groups, position, fieldCount, order),
  );
  groups.sort((first, second) => {
    for (const compare of comparisons) {
      const result = compare(first, second);
      if (result !== 0) return result;
    }
    return 0;
  });
}

/** Returns the root of the sorted tree of groups, with a level for each field. */
export function buildGroups(
  fields: (readonly Scalar[])[],
  recordIndexes: number[],
  order: SortOrder,
): Group {
  const fieldCount = fields.length;
  const { positions, isFlat } = order;
  // An order is either a list of fields or one result.
  const maxPosition = fieldCount + (positions.length === 1 ? order.resultCount : 0);
  throwUnless(
    positions.every((position) => position !== 0 && Math.abs(position) <= maxPosition),
    ERRORS.value,
  );

  const root: Group = { keys: [], recordIndexes, parent: undefined, children: [] };
  let level = [root];
  fields.forEach((field, fieldIndex) => {
    const levelPositions = positions.filter(
      (position) => Math.abs(position) === fieldIndex + 1 || Math.abs(position) > fieldCount,
    );
    level = level.flatMap((group) => {
      const children = splitGroup(group, field);
      sortGroups(children, [...levelPositions, fieldIndex + 1], fieldCount, order);
      return children;
    });
  });
  if (!isFlat) return root;
  sortGroups(level, [...positions, ...fields.map((_, index) => index + 1)], fieldCount, order);
  root.children = level;
  return root;
}

/**
 * Lists the innermost groups, and the totals of the first `totalDepth` levels. A total follows its
 * groups, or precedes them if `totalDepth` is negative.
 */
export function listGroups(root: Group, totalDepth: number): Group[] {
  const groups: Group[] = [];
  const visitGroup = (group: Group): void => {
    const isListed = group.children.length === 0 || group.keys.length < Math.abs(totalDepth);
    if (isListed && totalDepth < 0) groups.push(group);
    group.children.forEach(visitGroup);
    if (isListed && totalDepth >= 0) groups.push(group);
  };
  visitGroup(root);
  return groups;
}

/** Returns what the row or column of `group` shows under each field. */
export function listLabels({ keys }: Group, fieldCount: number, totalDepth: number): Scalar[] {
  const totalLabel = Math.abs(totalDepth) > 1 ? 'Grand Total' : 'Total';
  return listIndexes(fieldCount).map((index) => {
    if (index < keys.length) return keys[index] as Scalar;
    return index === 0 ? totalLabel : '';
  });
}
