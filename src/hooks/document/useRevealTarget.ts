import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../context/SnackbarContext';
import { isLive } from '../../domain/entities';
import type { ThreadTarget } from '../../navigation/routes';
import type { ThreadView } from '../../sync/types';
import { findSheetId } from '../../utils/findSheetTarget';
import type { EditorBridge } from './useEditorBridge';

/** A notification can name a comment that has not reached the replica yet. */
function isAwaited(view: ThreadView, { collection, id }: ThreadTarget): boolean {
  const isComment = collection === 'blockComments' || collection === 'cellComments';
  return isComment && !view.getEntity(collection, id);
}

/** Once the page has loaded, shows the block, comment or embedded cell that `target` names. */
export function useRevealTarget(
  bridge: EditorBridge,
  view: ThreadView,
  target: ThreadTarget | undefined,
  openComments: (blockId: string) => void,
): void {
  const { t } = useTranslation('document');
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const isWaiting = useSyncExternalStore(view.subscribe, () => !target || isAwaited(view, target));
  const isReady = bridge.loadCount > 0 && !isWaiting;

  const revealTarget = useEffectEvent(({ collection, id }: ThreadTarget) => {
    const sheetId = findSheetId(view, { collection, id });
    if (sheetId) {
      navigation.navigate('EmbeddedSheet', { threadId: view.threadId, sheetId, target });
    } else if (collection === 'blockComments') {
      const comment = view.getEntity(collection, id);
      if (comment) openComments(comment.targetId);
    } else if (collection === 'blocks') {
      const block = view.getEntity(collection, id);
      if (block && isLive(block)) bridge.postMessage({ type: 'reveal', blockId: id });
      else showSnackbar({ message: t('targetDeleted') });
    }
  });

  useEffect(() => {
    if (isReady && target) revealTarget(target);
  }, [isReady, target]);
}
