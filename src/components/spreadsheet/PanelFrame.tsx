import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { defineStyles, spacing, useStyles } from '../../styles/theme';

const HEIGHT = 258;
/** Four rows of 44-point keys under the mode switch. */
const COMPACT_HEIGHT = 235;
const COMPACT_WINDOW_HEIGHT = 700;
const MAX_WIDTH = 600;

type PanelFrameProps = {
  /** False while the system keyboard takes the place of the keys. */
  hasKeys?: boolean;
  children: ReactNode;
};

/** The tray under the formula bar. Every panel has its height, so the grid stays still. */
export function PanelFrame({ hasKeys = true, children }: PanelFrameProps): ReactElement {
  const styles = useStyles(createStyles);
  const { bottom } = useSafeAreaInsets();
  const height = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT ? COMPACT_HEIGHT : HEIGHT;
  return (
    <View style={[styles.tray, { paddingBottom: bottom }]}>
      <View style={[styles.content, hasKeys && { height }]}>{children}</View>
    </View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  tray: { flexShrink: 1, alignItems: 'center', backgroundColor: colors.surfaceVariant },
  content: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_WIDTH,
    paddingHorizontal: spacing.sm,
    paddingTop: 7,
    paddingBottom: 5,
  },
}));
