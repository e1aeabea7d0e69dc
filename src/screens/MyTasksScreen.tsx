import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  EmptyState,
  OfflineBanner,
  OfflineState,
  Screen,
  SectionLabel,
  Skeleton,
  TabHeader,
  Text,
  threadTypeIcons,
} from '../components/common';
import { TaskCard } from '../components/tasks/TaskCard';
import { TaskListCell } from '../components/tasks/TaskListCell';
import type { DueGroup } from '../domain/tasks/dueDates';
import { useMyTasks, type MyTasksItem } from '../hooks/tasks/useMyTasks';
import { useIsOfflineSustained } from '../hooks/useIsOfflineSustained';
import { useOpenThread } from '../hooks/useOpenThread';
import { spacing, type ColorName } from '../styles/theme';

const GROUP_COLORS: Partial<Record<DueGroup, ColorName>> = { overdue: 'error', today: 'warning' };

export function MyTasksScreen(): ReactElement {
  const { t } = useTranslation('tasks');
  const isOffline = useIsOfflineSustained();
  const openThread = useOpenThread();
  const { isLoading, isComplete, items, summary, finishTask } = useMyTasks();

  function renderItem(item: MyTasksItem): ReactElement {
    if (item.type === 'group') {
      return (
        <SectionLabel
          label={t(`mine.group.${item.group}`)}
          count={item.count}
          color={GROUP_COLORS[item.group]}
          style={styles.label}
        />
      );
    }
    const { task, listTitle, canEdit } = item;
    return (
      <TaskCard
        task={task}
        detail={
          <Text
            variant="secondary"
            color="onSurfaceVariant"
            numberOfLines={1}
            style={styles.listTitle}
          >
            {listTitle}
          </Text>
        }
        onDoneChange={canEdit ? () => finishTask(task) : undefined}
        onPress={() => openThread(task.threadId, { collection: 'tasks', id: task.id })}
      />
    );
  }

  function renderContent(): ReactElement {
    if (items.length === 0 && isLoading) return <Skeleton />;
    if (items.length === 0 && !isComplete) {
      return (
        <OfflineState title={t('mine.unavailableTitle')} message={t('mine.unavailableMessage')} />
      );
    }
    if (items.length === 0) {
      return (
        <EmptyState
          {...threadTypeIcons.tasklist}
          title={t('mine.emptyTitle')}
          message={t('mine.emptyMessage')}
        />
      );
    }
    return (
      <FlashList
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={({ item }) => <TaskListCell>{renderItem(item)}</TaskListCell>}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
    );
  }

  return (
    <Screen header={<TabHeader title={t('mine.title')} subtitle={summary} />}>
      {isOffline && (isComplete || items.length > 0) && <OfflineBanner />}
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xl },
  label: { paddingTop: spacing.md, paddingBottom: 0 },
  listTitle: { flexShrink: 1 },
});
