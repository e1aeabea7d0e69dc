import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../context/SnackbarContext';
import { isLive } from '../../domain/entities';
import type { ThreadTarget } from '../../navigation/routes';
import type { ThreadView } from '../../sync/types';
import { useEntity } from '../sync';
import type { EditorBridge } from './useEditorBridge';

/** Once the page has loaded, scrolls to the block or opens the comment that `target` names. */
export function useRevealTarget(
  bridge: EditorBridge,
  view: ThreadView,
  target: ThreadTarget | undefined,
  openComments: (blockId: string) => void,
): void {
  const { t } = useTranslation('document');
  const showSnackbar = useSnackbar();
  // A notification can name a comment that has not reached the replica yet.
  const comment = useEntity(view.threadId, 'blockComments', target?.id ?? '');
  const isReady =
    bridge.loadCount > 0 && (target?.collection !== 'blockComments' || comment !== undefined);

  const revealTarget = useEffectEvent(({ collection, id }: ThreadTarget) => {
    if (comment) openComments(comment.targetId);
    if (collection !== 'blocks') return;
    const block = view.getEntity(collection, id);
    if (block && isLive(block)) bridge.postMessage({ type: 'reveal', blockId: id });
    else showSnackbar({ message: t('targetDeleted') });
  });

  useEffect(() => {
    if (isReady && target) revealTarget(target);
  }, [isReady, target]);
}
