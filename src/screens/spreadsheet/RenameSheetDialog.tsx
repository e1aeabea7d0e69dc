import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PromptDialog } from '../../components/common';
import { LIMITS } from '../../domain/limits';
import type { Operation } from '../../domain/operations/operation';
import type { WorkbookLayout } from '../../domain/spreadsheet';

type RenameSheetDialogProps = {
  layout: WorkbookLayout;
  sheetId: string;
  onSubmit(operations: Operation[]): void;
  onClose(): void;
};

/** Renders nothing once the sheet is deleted. */
export function RenameSheetDialog({
  layout,
  sheetId,
  onSubmit,
  onClose,
}: RenameSheetDialogProps): ReactElement | null {
  const { t } = useTranslation('spreadsheet');
  const sheet = layout.getSheet(sheetId);
  if (!sheet) return null;

  function validateName(name: string): string | null {
    const isTaken = (layout.findSheetByName(name)?.id ?? sheetId) !== sheetId;
    return isTaken ? t('tabs.duplicateName') : null;
  }

  return (
    <PromptDialog
      title={t('tabs.rename')}
      label={t('tabs.name')}
      initialValue={sheet.name}
      lengthLimit={LIMITS.sheetNameLength}
      validate={validateName}
      onSubmit={(name) => onSubmit([{ type: 'saveSheet', id: sheetId, fields: { name } }])}
      onClose={onClose}
    />
  );
}
