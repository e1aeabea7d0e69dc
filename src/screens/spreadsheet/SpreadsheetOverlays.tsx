import type { ReactElement } from 'react';

import { CellActionsSheet } from '../../components/spreadsheet/CellActionsSheet';
import { FunctionSearchSheet } from '../../components/spreadsheet/keyboard/FunctionSearchSheet';
import { getSheetOrThrow, getSheetSize } from '../../domain/spreadsheet';
import { listActionGroups } from '../../domain/spreadsheet/editor/actions';
import { formatSelection } from '../../domain/spreadsheet/editor/selection';
import type { FunctionInfo } from '../../formula';
import type { Spreadsheet } from '../../hooks/spreadsheet/useSpreadsheet';
import { CellCommentSheet } from './CellCommentSheet';
import { RenameSheetDialog } from './RenameSheetDialog';
import { SheetMenu } from './SheetMenu';

type SpreadsheetOverlaysProps = {
  spreadsheet: Spreadsheet;
  onFunctionSelect(functionInfo: FunctionInfo): void;
};

export function SpreadsheetOverlays({
  spreadsheet,
  onFunctionSelect,
}: SpreadsheetOverlaysProps): ReactElement | null {
  const { overlay, editor, setOverlay, runAction } = spreadsheet;
  const { layout, sheetId, selection } = editor.state;
  const onClose = (): void => setOverlay(null);

  switch (overlay?.type) {
    case 'comments':
      return (
        <CellCommentSheet spreadsheet={spreadsheet} cellId={overlay.cellId} onClose={onClose} />
      );
    case 'sheetMenu':
      return <SheetMenu spreadsheet={spreadsheet} sheetId={overlay.sheetId} onClose={onClose} />;
    case 'renameSheet':
      return (
        <RenameSheetDialog
          layout={layout}
          sheetId={overlay.sheetId}
          onSubmit={(operations) => spreadsheet.operations.applyPlan({ operations })}
          onClose={onClose}
        />
      );
    case 'functionSearch':
      return <FunctionSearchSheet onSelect={onFunctionSelect} onClose={onClose} />;
    case 'actions': {
      const sheet = getSheetOrThrow(layout, sheetId);
      return (
        <CellActionsSheet
          title={formatSelection(selection, getSheetSize(sheet))}
          groups={listActionGroups(selection, sheet.entity)}
          onAction={runAction}
          onClose={onClose}
        />
      );
    }
    default:
      return null;
  }
}
