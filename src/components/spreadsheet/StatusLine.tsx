import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import {
  defineStyles,
  fontScaleLimits,
  spacing,
  tones,
  useAppTheme,
  useStyles,
  type Tone,
} from '../../styles/theme';
import { Icon, Text, type IconName } from '../common';
import { HorizontalScrollView } from './HorizontalScrollView';

type StatusLineProps = { icon: IconName; tone?: Tone; lineCount?: number; children: ReactNode };

/** A sentence about the selection, between the grid and the formula bar. */
export function StatusLine({
  icon,
  tone = 'neutral',
  lineCount = 3,
  children,
}: StatusLineProps): ReactElement {
  const styles = useStyles(createStyles);
  const { colors } = useAppTheme();
  const { foreground, background } = tones[tone];
  return (
    <View
      role="status"
      style={[styles.line, tone !== 'neutral' && { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={16} color={foreground} />
      <Text
        variant="secondary"
        color={foreground}
        numberOfLines={lineCount}
        maxFontSizeMultiplier={fontScaleLimits.chrome}
        style={styles.text}
      >
        {children}
      </Text>
    </View>
  );
}

/** Like `StatusLine`, for a row of items that scrolls when it does not fit. */
export function StatusRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <HorizontalScrollView
      role="status"
      style={styles.scroller}
      contentContainerStyle={styles.items}
    >
      {children}
    </HorizontalScrollView>
  );
}

const createStyles = defineStyles(({ colors }) => {
  const frame = {
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
    backgroundColor: colors.background,
  };
  return {
    line: {
      ...frame,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingVertical: 7,
    },
    text: { flex: 1 },
    scroller: { ...frame, flexShrink: 0 },
    items: {
      flexGrow: 1,
      alignItems: 'center',
      gap: spacing.sm,
      minHeight: 32,
      paddingHorizontal: spacing.md,
    },
  };
});
