import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../../styles/theme';
import { Card, type IconName, IconTile, Text } from '../common';
import { type FileDetails, FileSummary } from './FileSummary';

type ImportOutcomeProps = {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  file?: FileDetails;
};

/** The headline of a finished or failed import, above the file that it concerns. */
export function ImportOutcome({
  icon,
  tone,
  title,
  message,
  file,
}: ImportOutcomeProps): ReactElement {
  return (
    <>
      <View role="alert" aria-live="polite" style={styles.headline}>
        <IconTile icon={icon} tone={tone} size={64} />
        <Text role="heading" variant="title" isCentered style={styles.title}>
          {title}
        </Text>
        <Text color="onSurfaceVariant" isCentered style={styles.message}>
          {message}
        </Text>
      </View>
      {file && (
        <Card>
          <FileSummary file={file} />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: 'center', gap: 6, paddingTop: spacing.gutter, paddingBottom: spacing.lg },
  title: { paddingTop: spacing.sm },
  message: { maxWidth: 320 },
});
