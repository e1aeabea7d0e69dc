import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '../../components/common';
import { SwitchRow } from '../../components/settings/SwitchRow';
import { useNotificationSettings } from '../../hooks/settings/useNotificationSettings';
import { useIsOnline } from '../../hooks/sync';
import {
  CAN_OPEN_SYSTEM_SETTINGS,
  openSystemSettings,
} from '../../services/settings/notificationPermission';

const NOTIFICATION_ROWS = [
  { kind: 'message', icon: 'forum-outline', tone: 'chat' },
  { kind: 'mention', icon: 'at', tone: 'primary' },
  { kind: 'assignment', icon: 'checkbox-marked-circle-outline', tone: 'warning' },
  { kind: 'comment', icon: 'comment-text-outline', tone: 'document' },
] as const;

export function NotificationGroup(): ReactElement {
  const { t } = useTranslation('settings');
  const isOnline = useIsOnline();
  const { settings, hasUnsentChanges, isPermissionDenied, setEnabled } = useNotificationSettings();
  return (
    <RowGroup label={t('groups.notifications')}>
      {isPermissionDenied && (
        <Row
          icon="bell-off-outline"
          tone="error"
          title={t('notifications.denied')}
          subtitle={t(
            CAN_OPEN_SYSTEM_SETTINGS
              ? 'notifications.deniedAction'
              : 'notifications.deniedInBrowser',
          )}
          onPress={CAN_OPEN_SYSTEM_SETTINGS ? openSystemSettings : undefined}
        />
      )}
      {NOTIFICATION_ROWS.map(({ kind, icon, tone }) => (
        <SwitchRow
          key={kind}
          icon={icon}
          tone={tone}
          title={t(`notifications.${kind}`)}
          isOn={settings[kind]}
          onChange={(isOn) => setEnabled(kind, isOn)}
        />
      ))}
      {hasUnsentChanges && !isOnline && (
        <Row
          icon="cloud-upload-outline"
          tone="warning"
          title={t('notifications.pending')}
          subtitle={t('notifications.pendingDetail')}
        />
      )}
    </RowGroup>
  );
}
