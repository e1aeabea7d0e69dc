import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '../common';

const VISIBLE_FROM_FRACTION = 0.9;

/** Appears near `limit`. Past it, the input shows its own error. */
export function LengthCounter({
  text,
  limit,
}: {
  text: string;
  limit: number;
}): ReactElement | null {
  const { t } = useTranslation('chat');
  const { length } = text.trim();
  if (length < limit * VISIBLE_FROM_FRACTION || length > limit) return null;
  return (
    <Text variant="caption" weight="semibold" color="warning" style={styles.counter}>
      {t('counter', { length, limit })}
    </Text>
  );
}

const styles = StyleSheet.create({
  counter: { alignSelf: 'flex-end', fontVariant: ['tabular-nums'] },
});
