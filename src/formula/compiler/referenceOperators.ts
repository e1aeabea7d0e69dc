import { chargeWork } from '../limits';
import { toScalar } from '../values/coercion';
import { ERRORS, ErrorValue } from '../values/errors';
import { Reference, ReferenceUnion } from '../values/reference';
import type { Value } from '../values/types';
import { trackRange } from '../workbook/dependencies';
import { getColumn, type FormulaCell } from '../workbook/model';

function listReferences(value: Value): readonly Reference[] | undefined {
  if (value instanceof Reference) return [value];
  return value instanceof ReferenceUnion ? value.references : undefined;
}

function mergeBounds(references: readonly Reference[], isIntersection: boolean): Value {
  const { sheet } = references[0]!;

  const [pickStart, pickEnd] = isIntersection ? [Math.max, Math.min] : [Math.min, Math.max];
  const top = pickStart(...references.map((reference) => reference.top));
  const left = pickStart(...references.map((reference) => reference.left));
  const bottom = pickEnd(...references.map((reference) => reference.bottom));
  const right = pickEnd(...references.map((reference) => reference.right));
  if (top > bottom || left > right) return ERRORS.null;
  return new Reference(sheet, top, left, bottom, right);
}

const MAX_AREA_COUNT = 2048;

/** Applies the range (":"), union (",") or intersection (" ") operator. */
export function combineReferences(
  operator: ':' | ',' | ' ',
  left: Value,
  right: Value,
  cell: FormulaCell,
): Value {
  if (left instanceof ErrorValue) return left;
  if (right instanceof ErrorValue) return right;
  const first = listReferences(left);
  const second = listReferences(right);
  if (!first || !second) return ERRORS.value;
  if (first[0]?.sheet !== second[0]?.sheet) return ERRORS.value;
  if (first.length * second.length > MAX_AREA_COUNT) return ERRORS.number;
  chargeWork(first.length * second.length);
  if (operator === ',') return new ReferenceUnion([...first, ...second]);
  if (operator === ':') {
    const bounds = mergeBounds([...first, ...second], false);
    return bounds instanceof Reference ? trackRange(cell, bounds) : bounds;
  }
  const overlaps = first
    .flatMap((one) => second.map((other) => mergeBounds([one, other], true)))
    .filter((overlap) => overlap instanceof Reference);
  return overlaps.length > 1 ? new ReferenceUnion(overlaps) : (overlaps[0] ?? ERRORS.null);
}

/** The "@" operator: the cell of a range that is in the formula's row or column. */
export function intersectImplicitly(value: Value, cell: FormulaCell): Value {
  if (!(value instanceof Reference)) return toScalar(value);
  const top = value.rowCount === 1 ? 0 : cell.rowIndex - value.top;
  const left = value.columnCount === 1 ? 0 : cell.column.index - value.left;
  const isInside = top >= 0 && top < value.rowCount && left >= 0 && left < value.columnCount;
  return isInside ? value.slice(top, left, 1, 1) : ERRORS.value;
}

/** The "#" operator: the area that the formula at `value` spills into. */
export function getSpillReference(value: Value, cell: FormulaCell): Value {
  if (!(value instanceof Reference)) return value instanceof ErrorValue ? value : ERRORS.reference;
  const { sheet, top, left } = value;
  value.getValue(0, 0);
  const anchor = getColumn(sheet, left).formulas[top];
  if (!anchor) return ERRORS.reference;
  const spill = sheet.workbook.spillsByAnchor.get(anchor);
  if (!spill) return value;
  if (spill.state === 'blocked') return ERRORS.reference;
  // The array replaces the cells that have not been written yet.
  if (spill.matrix) {
    trackRange(cell, value.slice(0, 0, spill.matrix.rowCount, spill.matrix.columnCount));
    return spill.matrix;
  }
  return trackRange(cell, new Reference(sheet, top, left, spill.area.bottom, spill.area.right));
}
