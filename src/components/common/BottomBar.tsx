import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { defineStyles, spacing, useStyles } from '../../styles/theme';

interface BottomBarProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The last child of a screen or sheet: it stays above the home indicator and the keyboard. */
export function BottomBar({ children, style }: BottomBarProps): ReactElement {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View style={[styles.content, style]}>{children}</View>
    </View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  bar: {
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  content: { paddingHorizontal: spacing.md, paddingVertical: 10, gap: spacing.sm },
}));
