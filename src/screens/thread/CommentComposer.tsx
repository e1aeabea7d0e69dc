import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MentionComposer } from '../../components/chat/MentionComposer';
import type { Comment, Membership } from '../../domain/entities';
import { LIMITS } from '../../domain/limits';
import { useComments, type CommentTarget } from '../../hooks/comments/useComments';
import { useDraft } from '../../hooks/sync';

interface CommentComposerProps {
  target: CommentTarget;
  /** The members who can be mentioned. */
  members: readonly Membership[];
  editedComment: Comment | null;
  onEditEnd: () => void;
}

/** Writes a new comment, which is kept as a draft until it is sent, or edits `editedComment`. */
export function CommentComposer({
  target,
  members,
  editedComment,
  onEditEnd,
}: CommentComposerProps): ReactElement {
  const { t } = useTranslation('comments');
  const { addComment, editComment } = useComments(target);
  const [draft, setDraft] = useDraft(target.threadId, `comment-${target.targetId}`);
  const [editedBody, setEditedBody] = useState(editedComment?.body ?? '');

  function submitBody(body: string, mentionIds: string[]): void {
    if (editedComment) {
      if (editComment(editedComment.id, body, mentionIds)) onEditEnd();
    } else if (addComment(body, mentionIds)) {
      setDraft('');
    }
  }

  return (
    <MentionComposer
      value={editedComment ? editedBody : draft}
      onChangeText={editedComment ? setEditedBody : setDraft}
      members={members}
      placeholder={t('placeholder')}
      maximumLength={LIMITS.commentLength}
      editingLabel={editedComment ? t('editing') : undefined}
      onCancelEditing={onEditEnd}
      onSubmit={submitBody}
    />
  );
}
