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

/** Writes a new comment, or edits `editedComment`. Either text is a draft until it is sent. */
export function CommentComposer({
  target,
  members,
  editedComment,
  onEditEnd,
}: CommentComposerProps): ReactElement {
  const { t } = useTranslation('comments');
  const { addComment, editComment } = useComments(target);
  const [draft, setDraft] = useDraft(
    target.threadId,
    `comment-${editedComment?.id ?? target.targetId}`,
  );
  const [text, setText] = useState(draft || (editedComment?.body ?? ''));

  function changeText(newText: string): void {
    setText(newText);
    setDraft(newText);
  }

  function discardText(): void {
    changeText('');
    onEditEnd();
  }

  function submitBody(body: string, mentionIds: string[]): void {
    const isQueued = editedComment
      ? editComment(editedComment.id, body, mentionIds)
      : addComment(body, mentionIds);
    if (isQueued) discardText();
  }

  return (
    <MentionComposer
      value={text}
      onChangeText={changeText}
      members={members}
      placeholder={t('placeholder')}
      maximumLength={LIMITS.commentLength}
      editingLabel={editedComment ? t('editing') : undefined}
      onCancelEditing={discardText}
      onSubmit={submitBody}
    />
  );
}
