import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../context/DependenciesContext';
import { useSession, useSessionActions } from '../../context/SessionContext';
import { deleteAccount } from '../../services/settings/deleteAccount';
import { useOnlineAction } from '../useOnlineAction';

const DELETION_TIMEOUT_MS = 30_000;

interface AccountDeletion {
  confirmationWord: string;
  typedText: string;
  isConfirmed: boolean;
  isDeleting: boolean;
  error: string | null;
  changeTypedText: (text: string) => void;
  deleteData: () => Promise<void>;
}

export function useAccountDeletion(): AccountDeletion {
  const { t } = useTranslation('settings');
  const { firebase } = useDependencies();
  const { user } = useSession();
  const { signOut } = useSessionActions();
  const { isRunning, error, runAction } = useOnlineAction();
  const [typedText, changeTypedText] = useState('');
  const confirmationWord = t('deleteData.confirmationWord');
  const isConfirmed = typedText.trim().toUpperCase() === confirmationWord;

  async function deleteAndSignOut(): Promise<void> {
    await deleteAccount(firebase, user.id);
    await signOut();
  }

  async function deleteData(): Promise<void> {
    await runAction(deleteAndSignOut, { timeoutMs: DELETION_TIMEOUT_MS });
  }

  return {
    confirmationWord,
    typedText,
    isConfirmed,
    isDeleting: isRunning,
    error,
    changeTypedText,
    deleteData,
  };
}
