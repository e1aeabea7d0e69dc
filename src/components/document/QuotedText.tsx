import type { ReactElement } from 'react';
import { View } from 'react-native';

import { defineStyles, spacing, useStyles } from '../../styles/theme';
import { Text } from '../common';

/** The passage that a comment refers to. */
export function QuotedText({ text, lineCount }: { text: string; lineCount: number }): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.quote}>
      <Text variant="secondary" color="onSurfaceVariant" numberOfLines={lineCount}>
        {text}
      </Text>
    </View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  quote: { paddingLeft: spacing.sm, borderLeftWidth: 3, borderLeftColor: colors.commentMarker },
}));
