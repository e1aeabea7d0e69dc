import { useEffect, useEffectEvent, useState } from 'react';

import { useDependencies } from '../../context/DependenciesContext';
import { useSession } from '../../context/SessionContext';
import type { PushNotification } from '../../domain/api';

const BANNER_DURATION_MS = 6_000;

/** The latest notification from outside `openThreadId`. `onOpen` gets taps on system ones. */
export function useNotificationBanner(
  openThreadId: string | null,
  onOpen: (notification: PushNotification) => void,
): { notification: PushNotification | null; dismissNotification: () => void } {
  const { pushGateway } = useDependencies();
  const { user } = useSession();
  const [notification, setNotification] = useState<PushNotification | null>(null);
  if (notification?.threadId === openThreadId) setNotification(null);

  const handleReceive = useEffectEvent((received: PushNotification) => {
    if (received.userId === user.id && received.threadId !== openThreadId)
      setNotification(received);
  });
  // The notification centre can still hold a notification of an account that has signed out.
  const handleOpen = useEffectEvent((opened: PushNotification) => {
    if (opened.userId === user.id) onOpen(opened);
  });
  useEffect(() => pushGateway.onReceive((received) => handleReceive(received)), [pushGateway]);
  useEffect(() => pushGateway.onOpen((opened) => handleOpen(opened)), [pushGateway]);

  useEffect(() => {
    if (!notification) return;
    const timer = setTimeout(() => setNotification(null), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notification]);

  return { notification, dismissNotification: () => setNotification(null) };
}
