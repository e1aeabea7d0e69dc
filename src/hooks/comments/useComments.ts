import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../context/SnackbarContext';
import { isLive, type Comment } from '../../domain/entities';
import { createId } from '../../domain/ids';
import type { Operation } from '../../domain/operations/operation';
import { useEntities, useSubmit } from '../sync';

/** A block or a cell. */
export interface CommentTarget {
  threadId: string;
  collection: 'blockComments' | 'cellComments';
  targetId: string;
}

/** Each action returns false, and tells the user, if it was refused. */
interface Comments {
  /** Oldest first. */
  comments: Comment[];
  addComment: (body: string, mentionIds: string[]) => boolean;
  editComment: (id: string, body: string, mentionIds: string[]) => boolean;
  deleteComment: (id: string) => boolean;
  setResolved: (id: string, resolved: boolean) => boolean;
}

export function useComments({ threadId, collection, targetId }: CommentTarget): Comments {
  const { t } = useTranslation();
  const submit = useSubmit(threadId);
  const showSnackbar = useSnackbar();
  const comments = useEntities(threadId, collection)
    .filter((comment) => comment.targetId === targetId && isLive(comment))
    .sort((left, right) => left.createdAt - right.createdAt);

  function submitOperation(operation: Operation): boolean {
    const isQueued = submit([operation]).status === 'queued';
    if (!isQueued) showSnackbar({ message: t('somethingWentWrong') });
    return isQueued;
  }

  return {
    comments,
    addComment: (body, mentionIds) =>
      submitOperation({
        type: 'addComment',
        collection,
        id: createId(),
        targetId,
        body,
        mentionIds,
      }),
    editComment: (id, body, mentionIds) =>
      submitOperation({ type: 'editComment', collection, id, body, mentionIds }),
    deleteComment: (id) => submitOperation({ type: 'deleteComment', collection, id }),
    setResolved: (id, resolved) =>
      submitOperation({ type: 'resolveComment', collection, id, resolved }),
  };
}
