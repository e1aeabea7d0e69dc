import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../context/SessionContext';
import type { ThreadType } from '../../domain/entities';
import { useOpenThread } from '../useOpenThread';

interface NewThreadActions {
  createThread: (type: ThreadType) => void;
  openImport: () => void;
}

export function useNewThread(): NewThreadActions {
  const { t } = useTranslation('inbox');
  const { syncClient } = useSession();
  const navigation = useNavigation();
  const openThread = useOpenThread();

  function createThread(type: ThreadType): void {
    if (type === 'chat') navigation.navigate('NewChat');
    else openThread(syncClient.createThread(type, t(`new.defaultTitle.${type}`)));
  }

  return { createThread, openImport: () => navigation.navigate('Import') };
}
