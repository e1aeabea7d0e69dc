import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../components/common';
import { CellActionsSheet } from '../../components/spreadsheet/CellActionsSheet';
import { CellNote } from '../../components/spreadsheet/CellNote';
import { FunctionSearchSheet } from '../../components/spreadsheet/keyboard/FunctionSearchSheet';
import {
  formatCellLabel,
  getSheetOrThrow,
  getSheetSize,
  locateCell,
} from '../../domain/spreadsheet';
import { listActionGroups } from '../../domain/spreadsheet/editor/actions';
import { formatSelection } from '../../domain/spreadsheet/editor/selection';
import { createExcerpt } from '../../domain/text';
import type { FunctionInfo } from '../../formula';
import type { Spreadsheet } from '../../hooks/spreadsheet/useSpreadsheet';
import { CommentSheet } from '../thread/CommentSheet';
import { RenameSheetDialog } from './RenameSheetDialog';

const TITLE_VALUE_LENGTH = 32;

type OverlayProps = { spreadsheet: Spreadsheet; onClose(): void };

function CellCommentSheet({
  spreadsheet,
  cellId,
  onClose,
}: OverlayProps & { cellId: string }): ReactElement {
  const { t } = useTranslation('spreadsheet');
  const { threadId, workbook, canEdit, operations } = spreadsheet;
  const position = locateCell(workbook.model.getLayout(), cellId);
  const cell = position && workbook.model.getCell(position.sheetId, position);
  const titleParts = [
    position ? formatCellLabel(position) : t('deletedCell'),
    createExcerpt(cell?.text ?? '', TITLE_VALUE_LENGTH),
  ];
  const saveNote = (note: string): boolean =>
    operations.applyPlan({ operations: [{ type: 'saveCell', id: cellId, fields: { note } }] });
  const hasNoteSection = cell && (canEdit || cell.note !== '');
  return (
    <CommentSheet
      threadId={threadId}
      collection="cellComments"
      targetId={cellId}
      title={titleParts.filter(Boolean).join(' · ')}
      header={
        hasNoteSection ? (
          <CellNote note={cell.note} onChange={canEdit ? saveNote : undefined} />
        ) : undefined
      }
      onClose={onClose}
    />
  );
}

function SheetMenu({
  spreadsheet,
  sheetId,
  onClose,
}: OverlayProps & { sheetId: string }): ReactElement | null {
  const { t } = useTranslation('spreadsheet');
  const { editor, tabs, setOverlay } = spreadsheet;
  const { sheets } = editor.state.layout;
  const index = sheets.findIndex(({ id }) => id === sheetId);
  const sheet = sheets[index];
  if (!sheet) return null;

  return (
    <ActionSheet
      title={sheet.name}
      onClose={onClose}
      actions={[
        {
          icon: 'pencil-outline',
          label: t('tabs.rename'),
          onPress: () => setOverlay({ type: 'renameSheet', sheetId }),
        },
        index > 0 && {
          icon: 'arrow-left',
          label: t('tabs.moveLeft'),
          onPress: () => tabs.moveSheet(sheet, -1),
        },
        index < sheets.length - 1 && {
          icon: 'arrow-right',
          label: t('tabs.moveRight'),
          onPress: () => tabs.moveSheet(sheet, 1),
        },
        sheets.length > 1 && {
          icon: 'trash-can-outline',
          label: t('tabs.delete'),
          isDestructive: true,
          onPress: () => tabs.deleteSheet(sheet),
        },
      ]}
    />
  );
}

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
