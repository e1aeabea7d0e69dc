import { getDefaultLineId, type AxisName } from '../sheetAxis';
import { getLineIndex, LAST_LINE_INDEX, replaceReferences, type LineReference } from './references';
import {
  findReferencedSheets,
  type AxisLayout,
  type SheetLayout,
  type WorkbookLayout,
} from './sheetLayout';

// A stored formula is A1 notation with ids in place of row numbers, column letters and sheet names.
// A reference to a span of sheets has the line ids of the span's last sheet.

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
    const ends = reference.sheet === null ? [sheet] : findReferencedSheets(layout, reference.sheet);
    const target = ends.at(-1);
    if (!target) return reference;
    return {
      sheet: reference.sheet === null ? null : ends.map(({ id }) => id).join(':'),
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
    const endIds = reference.sheet?.split(':') ?? [];
    if (endIds.some((id) => layout.isSheetDeleted(id))) return null;
    const lastId = endIds.at(-1);
    const target = lastId === undefined ? sheet : layout.getSheet(lastId);
    if (!target) return reference;
    // Before format version 3, the first end of a span was stored as its name.
    const name = endIds.map((id) => layout.getSheet(id)?.name ?? id).join(':');
    const rows = toA1Lines('rows', target.rows, reference.rows);
    const columns = toA1Lines('columns', target.columns, reference.columns);
    return rows && columns && { sheet: reference.sheet && name, rows, columns };
  });
}
