import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/theme';
import { Text } from '../common';

export function ImportHeading({
  title,
  message,
}: {
  title: string;
  message: string;
}): ReactElement {
  return (
    <View aria-live="polite" style={styles.heading}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="onSurfaceVariant">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: 6, paddingVertical: spacing.sm } });
