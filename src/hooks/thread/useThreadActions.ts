import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../context/SnackbarContext';
import { createThreadLink } from '../../utils/threadLinks';
import { useSubmit } from '../sync';
import { useCopyText } from '../useCopyText';

interface ThreadActions {
  renameThread: (title: string) => void;
  setMuted: (isMuted: boolean) => void;
  copyLink: () => void;
}

/** The menu actions that work offline. */
export function useThreadActions(threadId: string): ThreadActions {
  const { t } = useTranslation('thread');
  const submit = useSubmit(threadId);
  const showSnackbar = useSnackbar();
  const copyText = useCopyText();

  return {
    renameThread: (title) => submit([{ type: 'renameThread', title }]),
    setMuted: (isMuted) => {
      submit([{ type: 'saveMembership', fields: { isMuted } }]);
      showSnackbar({ message: t(isMuted ? 'muted' : 'unmuted') });
    },
    copyLink: () => copyText(createThreadLink(threadId), t('linkCopied')),
  };
}
