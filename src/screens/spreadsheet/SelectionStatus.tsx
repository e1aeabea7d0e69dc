import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormulaHint } from '../../components/spreadsheet/FormulaHint';
import { RangeSummaryLine } from '../../components/spreadsheet/RangeSummaryLine';
import { StatusLine } from '../../components/spreadsheet/StatusLine';
import { countCells, getSheetOrThrow, getSheetSize } from '../../domain/spreadsheet';
import { getSelectedRange } from '../../domain/spreadsheet/editor/selection';
import type { FunctionInfo } from '../../formula';
import type { Spreadsheet } from '../../hooks/spreadsheet/useSpreadsheet';
import { CellStatus } from './CellStatus';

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
