import { getDefaultLineId, type AxisName } from '../sheetAxis';
import { getLineIndex, LAST_LINE_INDEX, replaceReferences, type LineReference } from './references';
import type { AxisLayout, SheetLayout, WorkbookLayout } from './sheetLayout';

// A stored formula is A1 notation with ids in place of row numbers, column letters and sheet names.

function hasIdenticalForms(formula: string, sheet: SheetLayout): boolean {
  return sheet.rows.isDefault && sheet.columns.isDefault && !/[!~]|\d{12}/.test(formula);
}

function toStoredLines(
  axisName: AxisName,
  axis: AxisLayout,
  lines: LineReference[],
): LineReference[] {
  return lines.map((line) => ({ ...line, id: axis.getId(getLineIndex(axisName, line)) }));
}

/** `formula` is in A1 notation and belongs to `sheet`. */
export function toStoredFormula(
  formula: string,
  sheet: SheetLayout,
  layout: WorkbookLayout,
): string {
  if (hasIdenticalForms(formula, sheet)) return formula;
  return replaceReferences(formula, (reference) => {
    const target = reference.sheet === null ? sheet : layout.findSheetByName(reference.sheet);
    if (!target) return reference;
    return {
      sheet: reference.sheet === null ? null : target.id,
      rows: toStoredLines('rows', target.rows, reference.rows),
      columns: toStoredLines('columns', target.columns, reference.columns),
    };
  });
}

/** A range shrinks to the live lines between its ends. Returns null when none is left. */
function toA1Lines(
  axisName: AxisName,
  axis: AxisLayout,
  lines: LineReference[],
): LineReference[] | null {
  const [start, end = start] = lines;
  if (!start || !end) return [];
  const startCount = axis.countLinesBefore(start.id);
  const endCount = axis.countLinesBefore(end.id);
  if (startCount === null || endCount === null) return null;

  const isReversed =
    endCount < startCount || (endCount === startCount && axis.getIndex(end.id) === null);
  const [first, last] = isReversed ? [end, start] : [start, end];
  const firstIndex = Math.min(startCount, endCount);
  const lastIndex = axis.getIndex(last.id) ?? Math.max(startCount, endCount) - 1;
  if (lastIndex < firstIndex) return null;

  const toLine = (line: LineReference, index: number): LineReference => ({
    ...line,
    id: getDefaultLineId(axisName, Math.min(index, LAST_LINE_INDEX[axisName])),
  });
  return [toLine(first, firstIndex), toLine(last, lastIndex)].slice(0, lines.length);
}

/** The inverse of `toStoredFormula` for the current structure, with #REF! for deleted targets. */
export function toA1Formula(formula: string, sheet: SheetLayout, layout: WorkbookLayout): string {
  if (hasIdenticalForms(formula, sheet)) return formula;
  return replaceReferences(formula, (reference) => {
    if (reference.sheet !== null && layout.isSheetDeleted(reference.sheet)) return null;
    const target = reference.sheet === null ? sheet : layout.getSheet(reference.sheet);
    if (!target) return reference;
    const rows = toA1Lines('rows', target.rows, reference.rows);
    const columns = toA1Lines('columns', target.columns, reference.columns);
    return rows && columns && { sheet: reference.sheet && target.name, rows, columns };
  });
}
