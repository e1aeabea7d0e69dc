import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import type { ThreadView } from '../../sync/types';
import type { EditorBridge } from './useEditorBridge';

/** Opens a document that nobody has named or written in with the keyboard up, on its title. */
export function useSelectNewTitle(bridge: EditorBridge, view: ThreadView, canEdit: boolean): void {
  const { t } = useTranslation('inbox');
  const isLoaded = bridge.loadCount > 0;

  const selectNewTitle = useEffectEvent(() => {
    const isUntitled =
      view.getEntity('threads', view.threadId)?.title === t('new.defaultTitle.document');
    if (!canEdit || !isUntitled || view.listEntities('blocks').length > 0) return;
    bridge.hostRef.current?.requestFocus();
    bridge.postMessage({ type: 'selectTitle' });
  });

  useEffect(() => {
    if (isLoaded) selectNewTitle();
  }, [isLoaded]);
}
