import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/theme';
import { Text } from '../common';

export const PERSON_AVATAR_SIZE = 40;

interface PersonRowProps {
  avatar: ReactNode;
  title: string;
  subtitle: string;
  trailing?: ReactNode;
}

export function PersonRow({ avatar, title, subtitle, trailing }: PersonRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {avatar}
      <View style={styles.text}>
        <Text variant="rowTitle" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="secondary" color="onSurfaceVariant" numberOfLines={1}>
          {subtitle}
        </Text>
      </View>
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
});
