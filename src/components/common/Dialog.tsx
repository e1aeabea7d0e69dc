import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import {
  defineStyles,
  radii,
  spacing,
  TRANSITION_DURATION_MS,
  useStyles,
} from '../../styles/theme';
import { Button, type ButtonProps } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface DialogProps {
  title: string;
  message?: string;
  onClose: () => void;
  children: ReactNode;
}

/** A centred modal, open while it is mounted. */
export function Dialog({ title, message, onClose, children }: DialogProps): ReactElement {
  const styles = useStyles(createStyles);
  const progress = useSharedValue(0);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 0.96 + 0.04 * progress.get() }],
  }));

  useEffect(() => progress.set(withTiming(1, { duration: TRANSITION_DURATION_MS })), [progress]);

  return (
    <Overlay label={title} alignment="center" progress={progress} onDismiss={onClose}>
      <Animated.View style={[styles.dialog, entranceStyle]}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <View style={styles.text}>
            <Text role="heading" variant="title" numberOfLines={4}>
              {title}
            </Text>
            {message !== undefined && <Text color="onSurfaceVariant">{message}</Text>}
          </View>
          {children}
        </ScrollView>
      </Animated.View>
    </Overlay>
  );
}

interface DialogActionsProps {
  confirmation: ButtonProps;
  cancelLabel?: string;
  onCancel: () => void;
}

/** Cancel and the confirmation, side by side, or stacked when their labels need the width. */
export function DialogActions({
  confirmation,
  cancelLabel,
  onCancel,
}: DialogActionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={actionStyles.row}>
      <Button
        isCompact
        variant="secondary"
        label={cancelLabel ?? t('cancel')}
        onPress={onCancel}
        style={actionStyles.button}
      />
      <Button isCompact {...confirmation} style={actionStyles.button} />
    </View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  dialog: {
    width: '100%',
    maxWidth: 380,
    flexShrink: 1,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.gutter, padding: 20 },
  text: { gap: spacing.sm },
}));

const actionStyles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.sm, marginTop: spacing.xs },
  button: { flexGrow: 1, minWidth: '45%' },
});
