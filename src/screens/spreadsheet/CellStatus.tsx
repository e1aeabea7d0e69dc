import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusLine } from '../../components/spreadsheet/StatusLine';
import { LIMITS } from '../../domain/limits';
import { createRange, isFormula } from '../../domain/spreadsheet';
import { listParameterLabels } from '../../domain/spreadsheet/editor/functionSearch';
import { calculateInSlices } from '../../domain/spreadsheet/scanning';
import { checkFormula, findFunction, type FormulaProblem } from '../../formula';
import { useSlicedTask } from '../../hooks/spreadsheet/useSlicedTask';
import type { Spreadsheet } from '../../hooks/spreadsheet/useSpreadsheet';

const ERROR_NAMES = new Map(
  Object.entries({
    '#CIRC': 'circular',
    '#DIV/0!': 'divisionByZero',
    '#NAME?': 'name',
    '#REF!': 'reference',
    '#VALUE!': 'value',
    '#NUM!': 'number',
    '#N/A': 'notAvailable',
    '#SPILL!': 'spill',
    '#CALC!': 'emptyResult',
    '#NULL!': 'noIntersection',
  } as const),
);

/** Explains the active cell's error or imported value, or else shows its note. */
export function CellStatus({ spreadsheet }: { spreadsheet: Spreadsheet }): ReactElement | null {
  const { t } = useTranslation('spreadsheet');
  const { workbook, editor } = spreadsheet;
  const { layout, sheetId, selection } = editor.state;
  const { anchor } = selection;
  const isCalculated = useSlicedTask(
    useCallback(
      () => calculateInSlices(workbook.model, sheetId, createRange(anchor)),
      [workbook, sheetId, anchor],
    ),
  );
  if (!isCalculated) return null;
  const { input, value, note } = workbook.model.getCell(sheetId, anchor);

  function explainProblem(problem: FormulaProblem): string {
    const name = 'name' in problem ? problem.name : '';
    const functionInfo = findFunction(name);
    const parameters = functionInfo ? listParameterLabels(functionInfo).join(', ') : '';
    return t(`errors.${problem.kind}`, { ...LIMITS, name, parameters });
  }

  function explainError(code: string): string {
    const sheetNames = layout.sheets.map(({ name }) => name);
    const problem = isFormula(input) ? checkFormula(input, sheetNames) : undefined;
    return problem ? explainProblem(problem) : t(`errors.${ERROR_NAMES.get(code) ?? 'inherited'}`);
  }

  if (value !== null && typeof value === 'object') {
    return (
      <StatusLine icon="alert-circle-outline" tone="error">
        {explainError(value.error)}
      </StatusLine>
    );
  }
  if (workbook.model.getContent(sheetId, anchor).importedValue !== undefined) {
    return (
      <StatusLine icon="information-outline" tone="warning">
        {t('hints.importedValue')}
      </StatusLine>
    );
  }
  return note === '' ? null : (
    <StatusLine icon="note-text-outline" tone="document">
      {note}
    </StatusLine>
  );
}
