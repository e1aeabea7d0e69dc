import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { OlderEntitiesState } from '../../hooks/useOlderEntities';
import { fontScaleLimits, sizes, spacing, useAppTheme } from '../../styles/theme';
import { Pressable, Text } from '../common';

const TEXT_PROPS = { variant: 'caption', maxFontSizeMultiplier: fontScaleLimits.chrome } as const;

interface OlderMessagesStatusProps {
  state: OlderEntitiesState;
  onRetry: () => void;
}

/** Shown above the oldest message. Every state has the same height, so the list does not move. */
export function OlderMessagesStatus({ state, onRetry }: OlderMessagesStatusProps): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const { colors } = useAppTheme();
  if (state === 'failed') {
    return (
      <Pressable onPress={onRetry} style={styles.status}>
        <Text {...TEXT_PROPS} color="onSurfaceVariant">
          {t('olderFailed')}
        </Text>
        <Text {...TEXT_PROPS} weight="semibold" color="primary">
          {t('common:retry')}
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
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
});
