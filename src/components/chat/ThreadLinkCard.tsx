import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Thread } from '../../domain/entities';
import { radii, spacing } from '../../styles/theme';
import { Card, Text, ThreadTypeTile } from '../common';

interface ThreadLinkCardProps {
  thread: Thread;
  onPress: () => void;
  onLongPress: () => void;
}

export function ThreadLinkCard({ thread, ...handlers }: ThreadLinkCardProps): ReactElement {
  const { t } = useTranslation();
  const typeName = t(`threadType.${thread.type}`);
  return (
    <Card role="link" aria-label={`${thread.title}, ${typeName}`} style={styles.card} {...handlers}>
      <ThreadTypeTile type={thread.type} size={38} />
      <View style={styles.titles}>
        <Text variant="rowTitle" numberOfLines={2}>
          {thread.title}
        </Text>
        <Text variant="secondary" color="onSurfaceVariant">
          {typeName}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    maxWidth: '100%',
    paddingVertical: 10,
    paddingRight: spacing.gutter,
    borderRadius: radii.bubble,
  },
  titles: { flexShrink: 1 },
});
