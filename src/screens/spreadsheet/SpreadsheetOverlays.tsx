import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, PromptDialog } from '../../components/common';
import { CellActionsSheet } from '../../components/spreadsheet/CellActionsSheet';
import { CellNote } from '../../components/spreadsheet/CellNote';
import { FunctionSearchSheet } from '../../components/spreadsheet/keyboard/FunctionSearchSheet';
import { LIMITS } from '../../domain/limits';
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
  isRenaming,
  onClose,
}: OverlayProps & { sheetId: string; isRenaming: boolean }): ReactElement | null {
  const { t } = useTranslation('spreadsheet');
  const { editor, tabs, setOverlay } = spreadsheet;
  const { sheets } = editor.state.layout;
  const index = sheets.findIndex(({ id }) => id === sheetId);
  const sheet = sheets[index];
  if (!sheet) return null;

  if (isRenaming) {
    return (
      <PromptDialog
        title={t('tabs.rename')}
        label={t('tabs.name')}
        initialValue={sheet.name}
        lengthLimit={LIMITS.sheetNameLength}
        validate={(name) => tabs.validateName(sheet, name)}
        onSubmit={(name) => tabs.renameSheet(sheet, name)}
        onClose={onClose}
      />
    );
  }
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
    case 'renameSheet':
      return (
        <SheetMenu
          spreadsheet={spreadsheet}
          sheetId={overlay.sheetId}
          isRenaming={overlay.type === 'renameSheet'}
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
