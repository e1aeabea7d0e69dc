import { useEffect, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useSession } from '../../context/SessionContext';
import { useSnackbar } from '../../context/SnackbarContext';
import type { NotificationKind, NotificationSettings } from '../../domain/api';
import { isNotificationPermissionDenied } from '../../services/settings/notificationPermission';
import { useNotificationOutbox } from './useNotificationOutbox';

interface NotificationControls {
  settings: NotificationSettings;
  hasUnsentChanges: boolean;
  isPermissionDenied: boolean;
  setEnabled: (kind: NotificationKind, isEnabled: boolean) => void;
}

/** Checks again whenever the app returns to the foreground, as from the system settings. */
function useIsPermissionDenied(): boolean {
  const [isDenied, setIsDenied] = useState(false);
  useEffect(() => {
    function checkPermission(): void {
      // A platform without notifications has no permission to change.
      isNotificationPermissionDenied().then(setIsDenied, () => setIsDenied(false));
    }
    checkPermission();
    const subscription = AppState.addEventListener('change', checkPermission);
    return () => subscription.remove();
  }, []);
  return isDenied;
}

export function useNotificationSettings(): NotificationControls {
  const { t } = useTranslation('settings');
  const { user } = useSession();
  const showSnackbar = useSnackbar();
  const isPermissionDenied = useIsPermissionDenied();
  const outbox = useNotificationOutbox();
  const unsentChanges = useSyncExternalStore(outbox.subscribe, outbox.getState);

  function setEnabled(kind: NotificationKind, isEnabled: boolean): void {
    outbox
      .setEnabled(kind, isEnabled)
      .catch(() => showSnackbar({ message: t('notifications.notSaved') }));
  }

  return {
    settings: { ...user.notificationSettings, ...unsentChanges },
    hasUnsentChanges: Object.keys(unsentChanges).length > 0,
    isPermissionDenied,
    setEnabled,
  };
}
