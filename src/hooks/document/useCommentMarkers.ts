import { useTranslation } from 'react-i18next';

import { isLive } from '../../domain/entities';
import type { CommentMarker } from '../../editor/protocol';
import { useEntities } from '../sync';

/** One marker for each block with unresolved comments. */
export function useCommentMarkers(threadId: string): CommentMarker[] {
  const { t } = useTranslation('document');
  const counts = new Map<string, number>();
  for (const comment of useEntities(threadId, 'blockComments')) {
    if (!isLive(comment) || comment.resolved) continue;
    counts.set(comment.targetId, (counts.get(comment.targetId) ?? 0) + 1);
  }
  return Array.from(counts, ([blockId, count]) => ({
    blockId,
    count,
    label: t('commentCount', { count }),
  }));
}
