import { useNavigationState } from '@react-navigation/native';
import { useEffect, type ComponentType, type ReactElement } from 'react';
import type { ThreadType } from '../domain/entities';
import { useThread } from '../hooks/sync';
import type { RootScreenProps, ThreadContentProps } from '../navigation/routes';
import { ChatScreen } from './ChatScreen';
import { DocumentScreen } from './DocumentScreen';
import { SpreadsheetScreen } from './SpreadsheetScreen';
import { TaskListScreen } from './TaskListScreen';
import { ThreadUnavailable } from './thread/ThreadUnavailable';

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
  const thread = useThread(threadId)?.thread;
  const isRecent = useNavigationState(({ routes }) => {
    const olderRoutes = routes
      .filter(({ name }) => name === 'Thread')
      .slice(0, -MAX_MOUNTED_THREADS);
    return olderRoutes.every(({ key }) => key !== route.key);
  });

  useEffect(() => navigation.setOptions({ title: thread?.title }), [navigation, thread?.title]);

  if (!isRecent) return null;
  if (!thread) return <ThreadUnavailable threadId={threadId} />;
  const ContentScreen = screensByType[thread.type];
  return <ContentScreen key={threadId} threadId={threadId} target={target} />;
}
