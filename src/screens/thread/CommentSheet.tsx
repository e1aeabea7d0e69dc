import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CommentItem } from '../../components/comments/CommentItem';
import { CommentList } from '../../components/comments/CommentList';
import { DiscussionScrollView } from '../../components/comments/DiscussionScrollView';
import { ActionSheet, BottomSheet, ConfirmDialog } from '../../components/common';
import { useSession } from '../../context/SessionContext';
import type { Comment } from '../../domain/entities';
import { isActiveMember } from '../../domain/permissions';
import { useComments, type CommentTarget } from '../../hooks/comments/useComments';
import { useEntities, useThreadView } from '../../hooks/sync';
import { playHaptic } from '../../utils/haptics';
import { CommentComposer } from './CommentComposer';

// A longer discussion gets the tall sheet, which scrolls to the latest comment.
const SHORT_DISCUSSION = { commentCount: 3, textLength: 240 };

interface CommentSheetProps extends CommentTarget {
  title: string;
  /** Shows what the comments are about. */
  header?: ReactNode;
  onClose: () => void;
}

type OwnCommentAction = { type: 'menu' | 'edit' | 'delete'; comment: Comment };

/** The comments on one block or cell. */
export function CommentSheet({
  title,
  header,
  onClose,
  ...target
}: CommentSheetProps): ReactElement {
  const { t } = useTranslation(['comments', 'common']);
  const { userId } = useSession().syncClient;
  const view = useThreadView(target.threadId);
  const members = useEntities(target.threadId, 'memberships');
  const { comments, setResolved, deleteComment } = useComments(target);
  const [action, setAction] = useState<OwnCommentAction | null>(null);
  const endAction = (): void => setAction(null);
  const editedComment = action?.type === 'edit' ? action.comment : null;
  const openBodies = comments.filter(({ resolved }) => !resolved).map(({ body }) => body);
  const isLong =
    openBodies.length > SHORT_DISCUSSION.commentCount ||
    openBodies.join('').length > SHORT_DISCUSSION.textLength;

  function renderComment(comment: Comment): ReactElement {
    return (
      <CommentItem
        key={comment.id}
        comment={comment}
        members={members}
        userId={userId}
        isPending={view.isPending(target.collection, comment.id)}
        onOpenMenu={() => setAction({ type: 'menu', comment })}
        onResolvedChange={(isResolved) => {
          playHaptic('selection');
          setResolved(comment.id, isResolved);
        }}
      />
    );
  }

  const content = (
    <>
      {header}
      <CommentList comments={comments} renderComment={renderComment} />
    </>
  );

  return (
    <>
      <BottomSheet
        title={title}
        height={isLong ? 'full' : 'content'}
        onClose={onClose}
        footer={
          <CommentComposer
            key={editedComment?.id ?? target.targetId}
            target={target}
            members={members.filter((member) => isActiveMember(member) && member.userId !== userId)}
            editedComment={editedComment}
            onEditEnd={endAction}
          />
        }
      >
        {isLong ? (
          <DiscussionScrollView commentCount={comments.length}>{content}</DiscussionScrollView>
        ) : (
          content
        )}
      </BottomSheet>
      {action?.type === 'menu' && (
        <ActionSheet
          title={t('menuTitle')}
          onClose={endAction}
          actions={[
            {
              icon: 'pencil-outline',
              label: t('common:edit'),
              onPress: () => setAction({ ...action, type: 'edit' }),
            },
            {
              icon: 'trash-can-outline',
              label: t('common:delete'),
              isDestructive: true,
              onPress: () => setAction({ ...action, type: 'delete' }),
            },
          ]}
        />
      )}
      {action?.type === 'delete' && (
        <ConfirmDialog
          isDestructive
          title={t('deleteTitle')}
          message={t('deleteMessage')}
          confirmLabel={t('common:delete')}
          onClose={endAction}
          onConfirm={() => {
            deleteComment(action.comment.id);
            endAction();
          }}
        />
      )}
    </>
  );
}
