import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { centeredColumn, spacing } from '../../styles/theme';

/** The margins around one item in a list of tasks. */
export function TaskListCell({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.cell}>{children}</View>;
}

const styles = StyleSheet.create({
  cell: { ...centeredColumn, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
});
