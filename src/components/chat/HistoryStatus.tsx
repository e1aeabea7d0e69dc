import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { OlderEntitiesState } from '../../hooks/useOlderEntities';
import { sizes, spacing, useAppTheme } from '../../styles/theme';
import { Pressable, Text } from '../common';

interface HistoryStatusProps {
  state: OlderEntitiesState;
  onRetry: () => void;
}

/** Shown above the oldest message. Every state has the same height, so the list does not move. */
export function HistoryStatus({ state, onRetry }: HistoryStatusProps): ReactElement {
  const { t } = useTranslation('chat');
  const { colors } = useAppTheme();
  if (state === 'failed') {
    return (
      <Pressable onPress={onRetry} style={styles.status}>
        <Text variant="caption" weight="semibold" color="primary" isCentered>
          {t('olderFailed')}
        </Text>
      </Pressable>
    );
  }
  return (
    <View style={styles.status}>
      {state === 'available' && (
        <ActivityIndicator aria-label={t('loadingOlder')} color={colors.onSurfaceVariant} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
  },
});
