import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Comment, Membership } from '../../domain/entities';
import { spacing } from '../../styles/theme';
import { describeActor } from '../../utils/describeChange';
import { formatActivityTime } from '../../utils/formatDate';
import { Text } from '../common';
import { MemberAvatar } from '../members/MemberAvatar';

export const BYLINE_AVATAR_SIZE = 28;

interface CommentBylineProps {
  comment: Comment;
  members: readonly Membership[];
  userId: string;
  isPending?: boolean;
  /** Shown at the trailing edge. */
  children?: ReactNode;
}

export function CommentByline({
  comment,
  members,
  userId,
  isPending,
  children,
}: CommentBylineProps): ReactElement {
  const { t } = useTranslation('comments');
  const author = members.find((member) => member.userId === comment.authorId);
  const details = [isPending ? t('pending') : formatActivityTime(comment.createdAt)];
  if (comment.editedAt !== null) details.push(t('edited'));
  if (comment.resolved) details.push(t('resolved'));
  return (
    <View style={styles.row}>
      <MemberAvatar member={author} size={BYLINE_AVATAR_SIZE} />
      <Text variant="secondary" color="onSurfaceVariant" numberOfLines={2} style={styles.text}>
        <Text variant="rowTitle">
          {describeActor(
            { actorId: comment.authorId, actorName: author?.displayName ?? '' },
            userId,
          )}
        </Text>
        {` · ${details.join(' · ')}`}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
});
