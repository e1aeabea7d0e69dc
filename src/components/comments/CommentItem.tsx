import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Comment, Membership } from '../../domain/entities';
import { spacing } from '../../styles/theme';
import { MentionText } from '../chat/MentionText';
import { IconButton } from '../common';
import { BYLINE_AVATAR_SIZE, CommentByline } from './CommentByline';

interface CommentItemProps {
  comment: Comment;
  members: readonly Membership[];
  userId: string;
  isPending: boolean;
  onResolvedChange: (isResolved: boolean) => void;
  /** Offered to the author only. */
  onOpenMenu: () => void;
}

export function CommentItem({
  onResolvedChange,
  onOpenMenu,
  ...bylineProps
}: CommentItemProps): ReactElement {
  const { t } = useTranslation('comments');
  const { comment, members, userId } = bylineProps;
  return (
    <View>
      <CommentByline {...bylineProps}>
        {comment.authorId === userId && (
          <IconButton
            icon="dots-horizontal"
            iconSize={20}
            color="onSurfaceVariant"
            label={t('options')}
            onPress={onOpenMenu}
          />
        )}
        <IconButton
          icon={comment.resolved ? 'restore' : 'check'}
          color="onSurfaceVariant"
          label={t(comment.resolved ? 'reopen' : 'resolve')}
          onPress={() => onResolvedChange(!comment.resolved)}
          style={styles.lastButton}
        />
      </CommentByline>
      <MentionText
        text={comment.body}
        mentionIds={comment.mentionIds}
        members={members}
        style={styles.body}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  lastButton: { marginRight: -spacing.md },
  body: { marginTop: -6, marginLeft: BYLINE_AVATAR_SIZE + spacing.sm },
});
