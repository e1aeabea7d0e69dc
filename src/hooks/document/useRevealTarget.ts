import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../context/SnackbarContext';
import { isLive } from '../../domain/entities';
import type { ThreadTarget } from '../../navigation/routes';
import type { ThreadView } from '../../sync/types';
import { findSheetId } from '../../utils/findSheetTarget';
import { useTargetEffect } from '../useTargetEffect';
import type { EditorBridge } from './useEditorBridge';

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

  useTargetEffect(view, bridge.loadCount > 0 ? target : undefined, ({ collection, id }) => {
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
}
