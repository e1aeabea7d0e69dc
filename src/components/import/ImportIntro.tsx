import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IMPORT_LIMITS } from '../../domain/import/limits';
import { spacing } from '../../styles/theme';
import { formatFileSize } from '../../utils/describeImport';
import { Row, RowGroup, Text } from '../common';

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

/** Says which files can be imported and what each becomes. */
export function ImportIntro(): ReactElement {
  const { t } = useTranslation('import');
  return (
    <>
      <View style={styles.heading}>
        <Text role="heading" variant="title">
          {t('intro.title')}
        </Text>
        <Text color="onSurfaceVariant">
          {t('intro.message', { size: formatFileSize(IMPORT_LIMITS.fileByteCount) })}
        </Text>
      </View>
      {SOURCE_GROUPS.map(({ name: groupName, tone, sources }) => (
        <RowGroup key={groupName} label={t(`intro.${groupName}`)}>
          {sources.map(({ name, icon }) => (
            <Row
              key={name}
              icon={icon}
              tone={tone}
              title={t(`source.${name}.title`)}
              subtitle={t(`source.${name}.hint`)}
            />
          ))}
        </RowGroup>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 6, paddingVertical: spacing.sm },
});
