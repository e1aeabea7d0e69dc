import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { sizes, spacing } from '../../styles/theme';
import { Text } from '../common';

export const PERSON_AVATAR_SIZE = sizes.avatar;

interface PersonRowProps {
  avatar: ReactNode;
  title: string;
  subtitle: string;
  /** A pill with text. Large text moves it under the name. */
  status?: ReactNode;
  trailing?: ReactNode;
}

export function PersonRow({
  avatar,
  title,
  subtitle,
  status,
  trailing,
}: PersonRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const lineCount = isLargeText ? 2 : 1;
  return (
    <View style={styles.row}>
      {avatar}
      <View style={styles.text}>
        <Text variant="rowTitle" numberOfLines={lineCount}>
          {title}
        </Text>
        <Text variant="secondary" color="onSurfaceVariant" numberOfLines={lineCount}>
          {subtitle}
        </Text>
        {isLargeText && status && <View style={styles.stackedStatus}>{status}</View>}
      </View>
      {!isLargeText && status}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 60,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  stackedStatus: { alignItems: 'flex-start', marginTop: spacing.xs },
});
