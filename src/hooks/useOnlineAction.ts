import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../context/SessionContext';

interface OnlineAction {
  isRunning: boolean;
  /** The message for the last failure, until the next run. */
  error: string | null;
  /** Resolves to the message for a failure, or to null when `action` succeeded. */
  runAction: (action: () => Promise<unknown>) => Promise<string | null>;
}

/** Runs a change that is not queued, and so needs a connection. */
export function useOnlineAction(): OnlineAction {
  const { t } = useTranslation();
  const { syncClient } = useSession();
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<string | null>(null);

  async function getFailureMessage(action: () => Promise<unknown>): Promise<string | null> {
    const isOnline = (): boolean => syncClient.status.getState().isOnline;
    if (!isOnline()) return t('needsConnection');
    try {
      await action();
      return null;
    } catch {
      return t(isOnline() ? 'somethingWentWrong' : 'needsConnection');
    }
  }

  async function runAction(action: () => Promise<unknown>): Promise<string | null> {
    setIsRunning(true);
    setError(null);
    const message = await getFailureMessage(action);
    setError(message);
    setIsRunning(false);
    return message;
  }

  return { isRunning, error, runAction };
}
