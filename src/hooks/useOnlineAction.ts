import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../context/SessionContext';
import { raceTimeout, RESPONSE_TIMEOUT_MS } from '../utils/timeout';

interface ActionOptions {
  /** The action starts once this thread's pending edits, its creation included, are confirmed. */
  threadId?: string;
  timeoutMs?: number;
}

interface OnlineAction {
  isRunning: boolean;
  /** The message for the last failure, until the next run. */
  error: string | null;
  /**
   * Resolves to the message for a failure, or to null when `action` succeeded. An action that has
   * started can still succeed after its timeout, so what must follow a success belongs inside it.
   */
  runAction: (action: () => Promise<unknown>, options?: ActionOptions) => Promise<string | null>;
  /** Keeps the latest action from starting, if it still waits for its thread. */
  cancelAction: () => void;
}

/** Runs a change that is not queued, and so needs a connection. */
export function useOnlineAction(): OnlineAction {
  const { t } = useTranslation();
  const { syncClient } = useSession();
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<string | null>(null);
  const latestController = useRef<AbortController>(null);

  async function getFailureMessage(
    action: () => Promise<unknown>,
    { threadId, timeoutMs = RESPONSE_TIMEOUT_MS }: ActionOptions,
  ): Promise<string | null> {
    const isOnline = (): boolean => syncClient.status.getState().isOnline;
    if (!isOnline()) return t('needsConnection');
    const controller = new AbortController();
    latestController.current = controller;

    async function startAction(): Promise<void> {
      if (threadId !== undefined) await syncClient.waitUntilSynced(threadId);
      if (controller.signal.aborted)
        throw new Error(`The action was cancelled while waiting for threadId ${threadId}`);
      await action();
    }

    try {
      return (await raceTimeout(startAction(), timeoutMs)) === 'timedOut' ? t('timedOut') : null;
    } catch {
      return t(isOnline() ? 'somethingWentWrong' : 'needsConnection');
    } finally {
      controller.abort();
    }
  }

  const runAction: OnlineAction['runAction'] = async (action, options = {}) => {
    setIsRunning(true);
    setError(null);
    const message = await getFailureMessage(action, options);
    setError(message);
    setIsRunning(false);
    return message;
  };

  return { isRunning, error, runAction, cancelAction: () => latestController.current?.abort() };
}
