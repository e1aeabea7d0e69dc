import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Comment } from '../../domain/entities';
import { radii, sizes, spacing } from '../../styles/theme';
import { Icon, Pressable, Text } from '../common';

interface CommentListProps {
  comments: readonly Comment[];
  renderComment: (comment: Comment) => ReactElement;
}

/** The open comments, under a collapsed group of the resolved ones. */
export function CommentList({ comments, renderComment }: CommentListProps): ReactElement {
  const { t } = useTranslation('comments');
  const openComments = comments.filter((comment) => !comment.resolved);
  const resolvedComments = comments.filter((comment) => comment.resolved);
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <View style={styles.list}>
      {resolvedComments.length > 0 && (
        <Pressable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        >
          <Text variant="secondary" weight="semibold" color="onSurfaceVariant">
            {t(isExpanded ? 'hideResolved' : 'showResolved', { count: resolvedComments.length })}
          </Text>
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            size={18}
            color="onSurfaceVariant"
          />
        </Pressable>
      )}
      {isExpanded && resolvedComments.map(renderComment)}
      {openComments.map(renderComment)}
      {openComments.length === 0 && (
        <Text color="onSurfaceVariant" isCentered style={styles.emptyMessage}>
          {t(comments.length === 0 ? 'empty' : 'allResolved')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.sm,
    borderRadius: radii.small,
  },
  emptyMessage: { paddingVertical: spacing.lg },
});
