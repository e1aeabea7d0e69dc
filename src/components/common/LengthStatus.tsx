import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FieldError } from './FieldError';
import { Text } from './Text';

const VISIBLE_FROM_FRACTION = 0.9;

interface LengthStatusProps {
  length: number;
  limit: number;
}

/** Nothing far below `limit`, a character counter near it, and an error past it. */
export function LengthStatus({ length, limit }: LengthStatusProps): ReactElement | null {
  const { t } = useTranslation();
  if (length < limit * VISIBLE_FROM_FRACTION) return null;
  if (length > limit)
    return <FieldError message={t('charactersOver', { count: length - limit })} />;
  return (
    <Text variant="caption" weight="semibold" color="warning" style={styles.counter}>
      {t('characterCount', { length, limit })}
    </Text>
  );
}

const styles = StyleSheet.create({
  counter: { alignSelf: 'flex-end', fontVariant: ['tabular-nums'] },
});
