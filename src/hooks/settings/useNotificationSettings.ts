import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDependencies } from '../../context/DependenciesContext';
import { useSession } from '../../context/SessionContext';
import { useSnackbar } from '../../context/SnackbarContext';
import type { NotificationKind, NotificationSettings } from '../../domain/api';
import { updateProfile } from '../../services/authentication';
import { isNotificationPermissionDenied } from '../../services/settings/notificationPermission';
import { useOnlineAction } from '../useOnlineAction';

interface NotificationControls {
  settings: NotificationSettings;
  isPermissionDenied: boolean;
  setEnabled: (kind: NotificationKind, isEnabled: boolean) => Promise<void>;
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
  const { firebase } = useDependencies();
  const { user } = useSession();
  const { runAction } = useOnlineAction();
  const showSnackbar = useSnackbar();
  const isPermissionDenied = useIsPermissionDenied();

  async function setEnabled(kind: NotificationKind, isEnabled: boolean): Promise<void> {
    const notificationSettings = { ...user.notificationSettings, [kind]: isEnabled };
    const failure = await runAction(() =>
      updateProfile(firebase, user.id, { notificationSettings }),
    );
    if (failure) showSnackbar({ message: failure });
  }

  return { settings: user.notificationSettings, isPermissionDenied, setEnabled };
}
