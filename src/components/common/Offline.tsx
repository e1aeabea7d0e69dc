import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from './Banner';
import { EmptyState } from './EmptyState';

const OFFLINE_ICON = 'cloud-off-outline';

/** `message` defaults to the promise that changes sync later. */
export function OfflineBanner({ message }: { message?: string }): ReactElement {
  const { t } = useTranslation();
  return <Banner icon={OFFLINE_ICON} message={message ?? t('offline')} />;
}

/** Replaces content that is not on the device and cannot be fetched. */
export function OfflineState(text: { title: string; message: string }): ReactElement {
  return <EmptyState icon={OFFLINE_ICON} tone="warning" {...text} />;
}
