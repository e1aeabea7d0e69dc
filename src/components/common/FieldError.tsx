import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAlertAnnouncement } from '../../hooks/useAlertAnnouncement';
import { Icon } from './Icon';
import { Text } from './Text';

export function FieldError({ message }: { message: string }): ReactElement {
  useAlertAnnouncement(message);
  return (
    <View role="alert" aria-live="polite" style={styles.row}>
      <Icon isInline name="alert-circle" size={18} color="error" />
      <Text variant="secondary" weight="semibold" color="error" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, flexShrink: 1 },
  message: { flexShrink: 1 },
});
