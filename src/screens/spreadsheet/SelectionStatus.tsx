import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormulaHint } from '../../components/spreadsheet/FormulaHint';
import { RangeSummaryLine } from '../../components/spreadsheet/RangeSummaryLine';
import { StatusLine } from '../../components/spreadsheet/StatusLine';
import { LIMITS } from '../../domain/limits';
import {
  countCells,
  createRange,
  getSheetOrThrow,
  getSheetSize,
  isFormula,
} from '../../domain/spreadsheet';
import { getSelectedRange } from '../../domain/spreadsheet/editor/selection';
import { calculateInSlices } from '../../domain/spreadsheet/scanning';
import { checkFormula, type FunctionInfo } from '../../formula';
import { useSlicedTask } from '../../hooks/spreadsheet/useSlicedTask';
import type { Spreadsheet } from '../../hooks/spreadsheet/useSpreadsheet';

const ERROR_NAMES = {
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
} as const;

type SelectionStatusProps = {
  spreadsheet: Spreadsheet;
  onFunctionSelect(functionInfo: FunctionInfo): void;
};

/** The line above the formula bar: a formula hint, a range's summary, an error or a note. */
export function SelectionStatus({
  spreadsheet,
  onFunctionSelect,
}: SelectionStatusProps): ReactElement | null {
  const { t } = useTranslation('spreadsheet');
  const { workbook, editor, input, clipboard } = spreadsheet;
  const { layout, sheetId, selection, session } = editor.state;

  if (session && workbook.model.getCellLabel(session.cellId) === null) {
    return (
      <StatusLine icon="alert-outline" tone="warning">
        {t('hints.cellDeleted')}
      </StatusLine>
    );
  }
  if (session) {
    const onSuggestionPress = input.panel === 'functions' ? undefined : onFunctionSelect;
    return session.edited.text.startsWith('=') ? (
      <FormulaHint edited={session.edited} onSuggestionPress={onSuggestionPress} />
    ) : null;
  }
  const range = getSelectedRange(selection, getSheetSize(getSheetOrThrow(layout, sheetId)));
  const marked = clipboard.markedRange;
  if (
    marked?.sheetId === sheetId &&
    marked.range.top === range.top &&
    marked.range.left === range.left
  ) {
    return (
      <StatusLine icon="check" tone="primary">
        {t('hints.copied', { count: countCells(marked.range) })}
      </StatusLine>
    );
  }
  if (countCells(range) > 1)
    return <RangeSummaryLine workbook={workbook} sheetId={sheetId} {...range} />;
  return <CellStatus spreadsheet={spreadsheet} />;
}

function CellStatus({
  spreadsheet: { workbook, editor },
}: {
  spreadsheet: Spreadsheet;
}): ReactElement | null {
  const { t } = useTranslation('spreadsheet');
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

  function explainError(code: string): string {
    const sheetNames = layout.sheets.map(({ name }) => name);
    const problem = isFormula(input) ? checkFormula(input, sheetNames) : undefined;
    if (problem)
      return t(`errors.${problem.kind}`, {
        ...LIMITS,
        name: 'name' in problem ? problem.name : '',
      });
    return t(
      `errors.${code in ERROR_NAMES ? ERROR_NAMES[code as keyof typeof ERROR_NAMES] : 'inherited'}`,
    );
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
