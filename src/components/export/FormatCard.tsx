import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ExportFormat } from '../../domain/export/formats';
import { spacing } from '../../styles/theme';
import { Card, IconTile, Text } from '../common';
import type { IconTileProps } from '../common/IconTile';

const FORMAT_ICONS: Record<ExportFormat, IconTileProps> = {
  pdf: { icon: 'file-pdf-box', tone: 'error' },
  docx: { icon: 'file-word-box', tone: 'document' },
  xlsx: { icon: 'file-excel-box', tone: 'primary' },
};

interface FormatCardProps {
  format: ExportFormat;
  title: string;
  subtitle: string;
  trailing: ReactNode;
  isDisabled?: boolean;
  onPress?: () => void;
}

/** A format to choose, or the file that is being made in it. */
export function FormatCard({
  format,
  title,
  subtitle,
  trailing,
  isDisabled,
  onPress,
}: FormatCardProps): ReactElement {
  return (
    <Card disabled={isDisabled} onPress={onPress} style={styles.card}>
      <IconTile {...FORMAT_ICONS[format]} />
      <View style={styles.text}>
        <Text variant="rowTitle" numberOfLines={2}>
          {title}
        </Text>
        <Text aria-live="polite" variant="secondary" color="onSurfaceVariant">
          {subtitle}
        </Text>
      </View>
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
