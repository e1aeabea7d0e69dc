import type { ReactElement } from 'react';
import { Portal } from 'react-native-paper';

import { NotificationBanner } from '../components/notifications/NotificationBanner';
import type { PushNotification } from '../domain/api';
import { useNotificationBanner } from '../hooks/notifications/useNotificationBanner';
import { usePushRegistration } from '../hooks/notifications/usePushRegistration';
import { useNotificationOutbox } from '../hooks/settings/useNotificationOutbox';
import type { ThreadTarget } from '../navigation/routes';

interface NotificationHostProps {
  openThreadId: string | null;
  onOpen: (threadId: string, target: ThreadTarget) => void;
}

/** Registers the device for notifications, and shows them over whichever screen is open. */
export function NotificationHost({
  openThreadId,
  onOpen,
}: NotificationHostProps): ReactElement | null {
  const openTarget = ({ threadId, target }: PushNotification): void => onOpen(threadId, target);
  const { notification, dismissNotification } = useNotificationBanner(openThreadId, openTarget);
  usePushRegistration();
  useNotificationOutbox();

  if (!notification) return null;
  return (
    <Portal>
      <NotificationBanner
        notification={notification}
        onDismiss={dismissNotification}
        onPress={() => {
          dismissNotification();
          openTarget(notification);
        }}
      />
    </Portal>
  );
}
