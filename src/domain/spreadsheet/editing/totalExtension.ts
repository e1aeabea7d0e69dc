import type { Operation } from '../../operations/operation';
import type { AxisName } from '../../sheetAxis';
import { listIndexes } from '../range';
import { isFormula } from '../rawInput';
import { listReferences, replaceReferences, type Reference } from '../references';
import { getCellIdAt } from '../sheetLayout';
import { toStoredFormula } from '../storedFormula';
import { getTargetSheet, type EditTarget } from './cellEdits';

/** Lines that are about to be inserted at `index`. */
type LineInsertion = { axis: AxisName; index: number; lineIds: readonly string[] };

/**
 * Makes each total directly after the new lines include them. A total is a formula with a range
 * that runs along its own column or row and ends just before it.
 */
export function listTotalExtensions(
  target: EditTarget,
  { axis, index, lineIds }: LineInsertion,
): Operation[] {
  const { model, sheetId } = target;
  const sheet = getTargetSheet(target);
  const lastLineId = lineIds.at(-1);
  if (index === 0 || lastLineId === undefined) return [];
  const crossAxis = axis === 'rows' ? 'columns' : 'rows';
  const { rowCount, columnCount } = model.getBounds(sheetId);
  const previousId = sheet[axis].getId(index - 1);
  const endsBeforeInsertion = (reference: Reference): boolean =>
    reference.sheet === null && reference[axis][1]?.id === previousId;

  function extendReference(reference: Reference): Reference {
    const [start, end] = reference[axis];
    if (!start || !end || !endsBeforeInsertion(reference)) return reference;
    return { ...reference, [axis]: [start, { ...end, id: lastLineId }] };
  }

  return listIndexes(0, (axis === 'rows' ? columnCount : rowCount) - 1).flatMap((crossIndex) => {
    const position =
      axis === 'rows'
        ? { rowIndex: index, columnIndex: crossIndex }
        : { rowIndex: crossIndex, columnIndex: index };
    const input = model.getInput(sheetId, position);
    if (!isFormula(input)) return [];
    // The round trip through A1 notation moves an end that was deleted to the last live line.
    const formula = toStoredFormula(input, sheet, model.getLayout());
    const crossId = sheet[crossAxis].getId(crossIndex);
    const isTotal = listReferences(formula).some(
      ({ reference }) =>
        endsBeforeInsertion(reference) && reference[crossAxis].some(({ id }) => id === crossId),
    );
    if (!isTotal) return [];
    const raw = replaceReferences(formula, extendReference);
    return { type: 'saveCell', id: getCellIdAt(sheet, position), fields: { raw } };
  });
}
