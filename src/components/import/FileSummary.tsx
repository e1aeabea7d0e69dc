import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getImportedThreadType, getImportFormat } from '../../domain/import/importFormat';
import { spacing } from '../../styles/theme';
import { formatFileSize } from '../../utils/formatFileSize';
import { IconTile, Text, ThreadTypeTile } from '../common';

export type FileDetails = { name: string; size: number };

export function FileSummary({ file }: { file: FileDetails }): ReactElement {
  const format = getImportFormat(file.name);
  return (
    <View style={styles.row}>
      {format ? (
        <ThreadTypeTile type={getImportedThreadType(format)} />
      ) : (
        <IconTile icon="file-question-outline" tone="neutral" />
      )}
      <View style={styles.text}>
        <Text variant="rowTitle" numberOfLines={2}>
          {file.name}
        </Text>
        <Text variant="secondary" color="onSurfaceVariant">
          {formatFileSize(file.size)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
