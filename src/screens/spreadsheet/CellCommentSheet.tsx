import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CellNote } from '../../components/spreadsheet/CellNote';
import { formatCellLabel, locateCell } from '../../domain/spreadsheet';
import { createExcerpt } from '../../domain/text';
import type { Spreadsheet } from '../../hooks/spreadsheet/useSpreadsheet';
import { CommentSheet } from '../thread/CommentSheet';

const TITLE_VALUE_LENGTH = 22;

type CellCommentSheetProps = { spreadsheet: Spreadsheet; cellId: string; onClose(): void };

/** The note and the comments of one cell. */
export function CellCommentSheet({
  spreadsheet,
  cellId,
  onClose,
}: CellCommentSheetProps): ReactElement {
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
