import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, PromptDialog } from '../../components/common';
import { QuotedText } from '../../components/document/QuotedText';
import { useSnackbar } from '../../context/SnackbarContext';
import { normalizeLink } from '../../editor/normalizeLink';
import type { DocumentEditor } from '../../hooks/document/useDocumentEditor';
import { useWorkbookModel } from '../../hooks/spreadsheet/useWorkbookModel';
import { useSubmit, useThreadView } from '../../hooks/sync';
import { useCopyText } from '../../hooks/useCopyText';
import { useOpenLink } from '../../hooks/useOpenLink';
import { describeBlock } from '../../utils/describeBlock';
import { RenameSheetDialog } from '../spreadsheet/RenameSheetDialog';
import { CommentSheet } from '../thread/CommentSheet';

interface DocumentOverlaysProps {
  threadId: string;
  editor: DocumentEditor;
}

/** The sheet or dialog that is open over a document. */
export function DocumentOverlays({ threadId, editor }: DocumentOverlaysProps): ReactElement | null {
  const { t } = useTranslation(['document', 'comments']);
  const view = useThreadView(threadId);
  const { model } = useWorkbookModel(threadId);
  const submit = useSubmit(threadId);
  const showSnackbar = useSnackbar();
  const openLink = useOpenLink();
  const copyText = useCopyText();
  const { overlay, canEdit, closeOverlay } = editor;

  function deleteEmbed(blockId: string): void {
    editor.runCommand({ name: 'deleteBlock', blockId });
    showSnackbar({
      message: t('sheet.deleted'),
      onUndo: () => {
        editor.flushEdits();
        submit([{ type: 'restoreEntity', collection: 'blocks', id: blockId }]);
      },
    });
  }

  switch (overlay?.type) {
    case 'comments':
      return (
        <CommentSheet
          threadId={threadId}
          collection="blockComments"
          targetId={overlay.blockId}
          title={t('comments:title')}
          header={<QuotedText text={describeBlock(view, overlay.blockId)} lineCount={2} />}
          onClose={closeOverlay}
        />
      );
    case 'sheetMenu':
      return (
        <ActionSheet
          title={describeBlock(view, overlay.blockId)}
          onClose={closeOverlay}
          actions={[
            {
              icon: 'arrow-expand',
              label: t('sheet.openAction'),
              onPress: () => editor.openSheet(overlay.sheetId),
            },
            {
              icon: 'comment-plus-outline',
              label: t('sheet.comment'),
              onPress: () => editor.openComments(overlay.blockId),
            },
            canEdit && {
              icon: 'pencil-outline',
              label: t('sheet.rename'),
              onPress: () => editor.openOverlay({ type: 'renameSheet', sheetId: overlay.sheetId }),
            },
            canEdit && {
              icon: 'trash-can-outline',
              label: t('sheet.delete'),
              isDestructive: true,
              onPress: () => deleteEmbed(overlay.blockId),
            },
          ]}
        />
      );
    case 'renameSheet':
      return (
        <RenameSheetDialog
          layout={model.getLayout()}
          sheetId={overlay.sheetId}
          onSubmit={submit}
          onClose={closeOverlay}
        />
      );
    case 'linkMenu':
      return (
        <ActionSheet
          title={t('link.title')}
          subtitle={overlay.href}
          onClose={closeOverlay}
          actions={[
            { icon: 'open-in-new', label: t('link.open'), onPress: () => openLink(overlay.href) },
            {
              icon: 'content-copy',
              label: t('link.copy'),
              onPress: () => void copyText(overlay.href),
            },
            {
              icon: 'pencil-outline',
              label: t('link.edit'),
              onPress: () => editor.openOverlay({ ...overlay, type: 'linkDialog' }),
            },
            {
              icon: 'link-variant-off',
              label: t('link.remove'),
              isDestructive: true,
              onPress: () => editor.resumeEditing({ name: 'setLink', href: null }),
            },
          ]}
        />
      );
    case 'linkDialog':
      return (
        <PromptDialog
          title={t('link.title')}
          label={t('link.field')}
          initialValue={overlay.href}
          inputProps={{
            inputMode: 'url',
            autoCapitalize: 'none',
            autoCorrect: false,
            placeholder: t('link.placeholder'),
          }}
          validate={(text) => (normalizeLink(text) ? null : t('link.invalid'))}
          onSubmit={(text) => editor.resumeEditing({ name: 'setLink', href: normalizeLink(text) })}
          onClose={closeOverlay}
        />
      );
    default:
      return null;
  }
}
