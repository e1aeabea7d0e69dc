import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Banner, BottomSheet, Button, Icon, Text } from '../../components/common';
import { FormatCard } from '../../components/export/FormatCard';
import { useDependencies } from '../../context/DependenciesContext';
import type { Thread } from '../../domain/entities';
import { createExportFileName } from '../../domain/export/fileName';
import { EXPORT_FORMATS_BY_THREAD_TYPE, MAX_PRINTED_CELL_COUNT } from '../../domain/export/formats';
import { useExport } from '../../hooks/export/useExport';
import { useIsOnline, useThread } from '../../hooks/sync';
import { spacing, useAppTheme } from '../../styles/theme';
import { formatFileSize } from '../../utils/formatFileSize';

interface ExportSheetProps {
  threadId: string;
  onClose: () => void;
}

export function ExportSheet({ threadId, onClose }: ExportSheetProps): ReactElement | null {
  const { t } = useTranslation('export');
  const item = useThread(threadId);
  if (!item) return null;
  return (
    <BottomSheet title={t('title')} subtitle={item.thread.title} onClose={onClose}>
      <ExportSteps thread={item.thread} onClose={onClose} />
    </BottomSheet>
  );
}

function ExportSteps({ thread, onClose }: { thread: Thread; onClose: () => void }): ReactElement {
  const { t } = useTranslation(['export', 'common']);
  const { colors } = useAppTheme();
  const { deliveryMethod } = useDependencies().fileGateway;
  const isOnline = useIsOnline();
  const { state, startExport, cancelExport, deliverFile } = useExport(thread);

  const offlineBanner = !isOnline && (
    <Banner isInset icon="cloud-off-outline" message={t('common:needsConnection')} />
  );

  if (state.step === 'syncing' || state.step === 'creating') {
    return (
      <>
        {offlineBanner}
        <FormatCard
          format={state.format}
          title={createExportFileName(thread.title, state.format)}
          subtitle={t(state.step)}
          trailing={<ActivityIndicator color={colors.primary} />}
        />
        <Button variant="secondary" label={t('common:cancel')} onPress={cancelExport} />
      </>
    );
  }

  if (state.step === 'ready') {
    const { format, file, hasDeliveryFailed } = state;
    const size = formatFileSize(file.bytes.length);
    return (
      <>
        {hasDeliveryFailed && (
          <Banner isInset tone="error" icon="alert-circle-outline" message={t('deliveryFailed')} />
        )}
        <FormatCard
          format={format}
          title={file.name}
          subtitle={hasDeliveryFailed ? size : t(`ready.${deliveryMethod}`, { size })}
          trailing={!hasDeliveryFailed && <Icon name="check-circle" size={24} color="primary" />}
        />
        <View style={styles.actions}>
          <Button
            variant="secondary"
            label={t(`deliverAgain.${deliveryMethod}`)}
            onPress={() => deliverFile(format, file)}
            style={styles.action}
          />
          <Button label={t('common:done')} onPress={onClose} style={styles.action} />
        </View>
      </>
    );
  }

  return (
    <>
      {offlineBanner}
      {isOnline && state.step === 'failed' && (
        <Banner
          isInset
          tone="error"
          icon="alert-circle-outline"
          message={t(`failure.${state.reason}`, { cellCount: MAX_PRINTED_CELL_COUNT })}
          action={
            state.reason === 'failed'
              ? { label: t('common:retry'), onPress: () => startExport(state.format) }
              : undefined
          }
        />
      )}
      <View style={styles.formats}>
        {EXPORT_FORMATS_BY_THREAD_TYPE[thread.type].map((format) => (
          <FormatCard
            key={format}
            format={format}
            title={t(`formats.${format}.name`)}
            subtitle={t(`formats.${format}.description`)}
            trailing={<Icon name="chevron-right" size={20} color="onSurfaceVariant" />}
            isDisabled={!isOnline}
            onPress={() => startExport(format)}
          />
        ))}
      </View>
      <Text variant="secondary" color="onSurfaceVariant">
        {t(`hint.${deliveryMethod}`)}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  formats: { gap: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.sm },
  action: { flexGrow: 1, minWidth: '45%' },
});
