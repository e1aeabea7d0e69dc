import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useDependencies } from '../../context/DependenciesContext';
import { useSession } from '../../context/SessionContext';
import { saveDeviceToken } from '../../services/push/deviceTokens';

/** Registers the device once the user shares a thread: before that, nobody can notify them. */
export function usePushRegistration(): void {
  const { firebase, storage, pushGateway } = useDependencies();
  const { userId, inbox } = useSession().syncClient;
  const hasSharedThread = useSyncExternalStore(inbox.subscribe, () =>
    inbox.getState().items.some(({ thread }) => thread.memberIds.length > 1),
  );

  useEffect(() => {
    if (!hasSharedThread) return;
    let isFinished = false;

    async function registerDevice(): Promise<void> {
      const token = await pushGateway.register();
      if (token === null || isFinished) return;
      await saveDeviceToken(firebase, storage, userId, token);
      isFinished = true;
    }

    // A failure is retried in the foreground, as is a permission granted in the system settings.
    const attemptRegistration = (): void => void registerDevice().catch(() => undefined);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active' && !isFinished) attemptRegistration();
    });
    attemptRegistration();
    return () => {
      isFinished = true;
      subscription.remove();
    };
  }, [firebase, hasSharedThread, pushGateway, storage, userId]);
}
