import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IMPORT_LIMITS } from '../../domain/import/limits';
import { formatFileSize } from '../../utils/formatFileSize';
import { Row, RowGroup } from '../common';
import { ImportHeading } from './ImportHeading';

const SOURCE_GROUPS = [
  {
    name: 'documents',
    tone: 'document',
    sources: [
      { name: 'word', icon: 'file-word-outline' },
      { name: 'evernote', icon: 'evernote' },
      { name: 'text', icon: 'text-box-outline' },
    ],
  },
  {
    name: 'spreadsheets',
    tone: 'primary',
    sources: [
      { name: 'excel', icon: 'file-excel-outline' },
      { name: 'csv', icon: 'file-delimited-outline' },
    ],
  },
] as const;

type ImportIntroProps = { onPickFile?: () => void };

/** Lists the importable files and what each becomes. With `onPickFile`, each row opens the picker. */
export function ImportIntro({ onPickFile }: ImportIntroProps): ReactElement {
  const { t } = useTranslation('import');
  return (
    <>
      <ImportHeading
        title={t('intro.title')}
        message={t('intro.message', { size: formatFileSize(IMPORT_LIMITS.fileByteCount) })}
      />
      {SOURCE_GROUPS.map(({ name: groupName, tone, sources }) => (
        <RowGroup key={groupName} label={t(`intro.${groupName}`)}>
          {sources.map(({ name, icon }) => (
            <Row
              key={name}
              icon={icon}
              tone={tone}
              title={t(`source.${name}.title`)}
              subtitle={t(`source.${name}.hint`)}
              trailing={null}
              onPress={onPickFile}
            />
          ))}
        </RowGroup>
      ))}
    </>
  );
}
