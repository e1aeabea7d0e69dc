import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../context/DependenciesContext';
import { useSnackbar } from '../../context/SnackbarContext';
import type { Thread } from '../../domain/entities';
import { restoreThread } from '../../services/members';
import { useOnlineAction } from '../useOnlineAction';

interface ThreadRestoration {
  isRestoring: boolean;
  restoreFromTrash: () => Promise<void>;
}

export function useThreadRestoration({ id, title }: Thread): ThreadRestoration {
  const { t } = useTranslation('settings');
  const { firebase } = useDependencies();
  const { isRunning, runAction } = useOnlineAction();
  const showSnackbar = useSnackbar();

  async function restoreFromTrash(): Promise<void> {
    const failure = await runAction(async () => {
      const { status } = await restoreThread(firebase, id);
      showSnackbar({ message: t(`trash.result.${status}`, { title }) });
    });
    if (failure) showSnackbar({ message: failure });
  }

  return { isRestoring: isRunning, restoreFromTrash };
}
