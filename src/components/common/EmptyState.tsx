import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing, type Tone } from '../../styles/theme';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile. */
  illustration?: ReactNode;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
}

/** An empty, error or no-access state that fills its parent and scrolls when it doesn't fit. */
export function EmptyState({
  title,
  message,
  icon,
  tone,
  illustration,
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.container}>
      {illustration}
      {icon && <IconTile icon={icon} tone={tone} size={64} />}
      <View style={[styles.text, isLargeText && styles.largeText]}>
        <Text role="heading" variant="title" isCentered>
          {title}
        </Text>
        {message !== undefined && (
          <Text color="onSurfaceVariant" isCentered>
            {message}
          </Text>
        )}
      </View>
      {(action ?? secondaryAction) && (
        <View style={styles.actions}>
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="text" {...secondaryAction} />}
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    padding: spacing.lg,
  },
  text: { width: '100%', maxWidth: 280, gap: 6 },
  largeText: { maxWidth: 400 },
  actions: { minWidth: 220, gap: spacing.xs },
});
