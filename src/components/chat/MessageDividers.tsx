import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useNow } from '../../hooks/useNow';
import { defineStyles, spacing, useStyles } from '../../styles/theme';
import { formatDay } from '../../utils/formatDate';
import { Pill, Text } from '../common';

export function DaySeparator({ time }: { time: number }): ReactElement {
  const styles = useStyles(createStyles);
  const now = useNow();
  return <Pill label={formatDay(time, now)} style={styles.day} />;
}

export function UnreadDivider(): ReactElement {
  const { t } = useTranslation('chat');
  const styles = useStyles(createStyles);
  return (
    <View style={styles.divider}>
      <View style={styles.line} />
      <Text variant="caption" weight="bold" color="primary">
        {t('newDivider')}
      </Text>
      <View style={styles.line} />
    </View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  day: { alignSelf: 'center', marginTop: spacing.md },
  divider: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: spacing.md },
  line: { flex: 1, height: 1, backgroundColor: colors.primary, opacity: 0.35 },
}));
