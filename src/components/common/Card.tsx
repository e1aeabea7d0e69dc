import type { ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles, radii, shadows, spacing, useStyles } from '../../styles/theme';
import { Pressable, type PressableProps } from './Pressable';

/** A bordered surface, which is a button when it has `onPress`. */
export function Card({ style, children, ...pressableProps }: PressableProps): ReactElement {
  const styles = useStyles(createStyles);
  if (!pressableProps.onPress) {
    return (
      <View testID={pressableProps.testID} style={[styles.card, style]}>
        {children}
      </View>
    );
  }
  return (
    <Pressable {...pressableProps} style={[styles.card, style]}>
      {children}
    </Pressable>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  card: {
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
