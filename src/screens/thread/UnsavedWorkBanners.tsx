import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, ConfirmDialog } from '../../components/common';
import { RefusedEditsSheet } from '../../components/thread/RefusedEditsSheet';
import { useSession } from '../../context/SessionContext';
import { useSyncStatus } from '../../hooks/sync';
import { useCopyText } from '../../hooks/useCopyText';

/** Reports full storage and refused edits: those of `threadId`, or of every thread without it. */
export function UnsavedWorkBanners({ threadId }: { threadId?: string }): ReactElement {
  const { t } = useTranslation('thread');
  const { syncClient } = useSession();
  const { isStorageFull, refusedEdits } = useSyncStatus();
  const copyText = useCopyText();
  const [overlay, setOverlay] = useState<'list' | 'discard' | null>(null);
  const edits = refusedEdits.filter((edit) => threadId === undefined || edit.threadId === threadId);

  function discardEdits(): void {
    syncClient.dismissRefusedEdits(edits.map((edit) => edit.id));
    setOverlay(null);
  }

  return (
    <>
      {isStorageFull && (
        <Banner tone="error" icon="database-alert-outline" message={t('banners.storageFull')} />
      )}
      {edits.length > 0 && (
        <Banner
          tone="error"
          icon="alert-circle-outline"
          message={t('refused.banner', { count: edits.length })}
          action={{ label: t('refused.view'), onPress: () => setOverlay('list') }}
        />
      )}
      {overlay === 'list' && (
        <RefusedEditsSheet
          edits={edits}
          onCopy={copyText}
          onDiscard={() => setOverlay('discard')}
          onClose={() => setOverlay(null)}
        />
      )}
      {overlay === 'discard' && (
        <ConfirmDialog
          isDestructive
          title={t('refused.discardTitle')}
          message={t('refused.discardMessage')}
          confirmLabel={t('refused.discard')}
          onConfirm={discardEdits}
          onClose={() => setOverlay(null)}
        />
      )}
    </>
  );
}
