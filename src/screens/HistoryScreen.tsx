import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner, EmptyState, Header, Screen, Skeleton } from '../components/common';
import { useHistory } from '../hooks/history/useHistory';
import { useLoadState } from '../hooks/sync';
import { useOlderEntities } from '../hooks/useOlderEntities';
import type { RootScreenProps } from '../navigation/routes';
import { centeredColumn, spacing, useAppTheme } from '../styles/theme';
import { HistoryItem } from './history/HistoryItem';
import { ThreadGuard } from './thread/ThreadGuard';
import { ThreadOfflineState } from './thread/ThreadUnavailable';

// New entries arrive at the top, and a reader who is there should see them.
const SCROLL_ANCHORING = { autoscrollToTopThreshold: spacing.lg };

export function HistoryScreen({ route }: Pick<RootScreenProps<'History'>, 'route'>): ReactElement {
  const { t } = useTranslation('history');
  const { threadId } = route.params;
  const loadState = useLoadState(threadId);
  return (
    <ThreadGuard threadId={threadId}>
      {({ thread }) => (
        <Screen header={<Header title={t('title')} subtitle={thread.title} />}>
          {loadState === 'ready' && <HistoryList threadId={threadId} />}
          {loadState === 'loading' && <Skeleton />}
          {loadState === 'unavailable' && <ThreadOfflineState />}
        </Screen>
      )}
    </ThreadGuard>
  );
}

function HistoryList({ threadId }: { threadId: string }): ReactElement {
  const { t } = useTranslation(['history', 'common']);
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const history = useHistory(threadId);
  const { olderState, loadOlder } = useOlderEntities(threadId, 'changeLog');
  if (history.rows.length === 0) {
    return (
      <EmptyState
        icon="history"
        tone="primary"
        title={t('emptyTitle')}
        message={t('emptyMessage')}
      />
    );
  }
  return (
    <FlashList
      data={history.rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      onEndReached={loadOlder}
      renderItem={({ item: row }) => (
        <View style={styles.column}>
          <HistoryItem row={row} history={history} />
        </View>
      )}
      ListFooterComponent={
        <View style={[styles.column, styles.footer, { marginBottom: insets.bottom }]}>
          {olderState === 'available' && (
            <ActivityIndicator aria-label={t('loadingOlder')} color={colors.onSurfaceVariant} />
          )}
          {olderState === 'failed' && (
            <Banner
              isInset
              icon="cloud-off-outline"
              message={t('olderFailed')}
              action={{ label: t('common:retry'), onPress: loadOlder }}
            />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  column: { ...centeredColumn, paddingHorizontal: spacing.gutter },
  footer: { paddingVertical: spacing.gutter },
});
