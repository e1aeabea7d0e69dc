import { useNavigationState } from '@react-navigation/native';
import { useEffect, type ComponentType, type ReactElement } from 'react';
import type { ThreadType } from '../domain/entities';
import { useThread } from '../hooks/sync';
import type { RootScreenProps, ThreadContentProps } from '../navigation/routes';
import { ChatScreen } from './ChatScreen';
import { DocumentScreen } from './DocumentScreen';
import { SpreadsheetScreen } from './SpreadsheetScreen';
import { TaskListScreen } from './TaskListScreen';
import { ThreadGuard } from './thread/ThreadGuard';

// Each thread opened from the sidebar adds a route, so that Back returns to the previous one.
// Only the latest keep their listeners and editors.
const MAX_MOUNTED_THREADS = 2;

const screensByType: Record<ThreadType, ComponentType<ThreadContentProps>> = {
  document: DocumentScreen,
  spreadsheet: SpreadsheetScreen,
  tasklist: TaskListScreen,
  chat: ChatScreen,
};

export function ThreadScreen({
  route,
  navigation,
}: RootScreenProps<'Thread'>): ReactElement | null {
  const { threadId, target } = route.params;
  const title = useThread(threadId)?.thread.title;
  const isRecent = useNavigationState(({ routes }) => {
    const olderRoutes = routes
      .filter(({ name }) => name === 'Thread')
      .slice(0, -MAX_MOUNTED_THREADS);
    return olderRoutes.every(({ key }) => key !== route.key);
  });

  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  if (!isRecent) return null;
  return (
    <ThreadGuard threadId={threadId}>
      {({ thread: { type } }) => {
        const ContentScreen = screensByType[type];
        return <ContentScreen key={threadId} threadId={threadId} target={target} />;
      }}
    </ThreadGuard>
  );
}
