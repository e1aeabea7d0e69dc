import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/common';
import type { Spreadsheet } from '../../hooks/spreadsheet/useSpreadsheet';

type SheetMenuProps = { spreadsheet: Spreadsheet; sheetId: string; onClose(): void };

/** Renders nothing once the sheet is deleted. */
export function SheetMenu({ spreadsheet, sheetId, onClose }: SheetMenuProps): ReactElement | null {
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
