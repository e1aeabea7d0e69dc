import { getFocusedRouteNameFromRoute, type NavigationState } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColumnCount } from '../hooks/useColumnCount';
import { useOpenThread } from '../hooks/useOpenThread';
import { InboxScreen } from '../screens/InboxScreen';
import { NotificationHost } from '../screens/NotificationHost';
import { defineStyles, useStyles } from '../styles/theme';
import { InsetOverride } from './InsetOverride';
import { MainTabBar } from './MainTabBar';
import type { TabName } from './TabBar';

const SIDEBAR_WIDTH = 330;

interface StackLayoutProps {
  state: NavigationState;
  children: ReactNode;
}

function getOpenThreadId({ routes, index }: NavigationState): string | null {
  const params = routes[index]?.params;
  return params && 'threadId' in params ? String(params.threadId) : null;
}

function getSelectedTab({ routes: [tabsRoute] }: NavigationState): TabName {
  return ((tabsRoute && getFocusedRouteNameFromRoute(tabsRoute)) ?? 'Inbox') as TabName;
}

/**
 * Puts the Inbox beside the stack on a wide screen. The stack keeps its position in the tree at
 * every width, so that rotating or resizing remounts no screen.
 */
export function StackLayout({ state, children }: StackLayoutProps): ReactElement {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const hasSidebar = useColumnCount() > 1;
  const openThread = useOpenThread();
  const openThreadId = getOpenThreadId(state);

  return (
    <View style={styles.columns}>
      {hasSidebar && (
        <View role="navigation" style={[styles.sidebar, { width: SIDEBAR_WIDTH + insets.left }]}>
          <InsetOverride coveredEdge="right">
            <InsetOverride coveredEdge="bottom">
              <InboxScreen selectedThreadId={openThreadId} />
            </InsetOverride>
            <MainTabBar selectedTab={openThreadId === null ? getSelectedTab(state) : 'Inbox'} />
          </InsetOverride>
        </View>
      )}
      <View role="main" style={styles.main}>
        <InsetOverride coveredEdge={hasSidebar ? 'left' : null}>{children}</InsetOverride>
      </View>
      <NotificationHost openThreadId={openThreadId} onOpen={openThread} />
    </View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  columns: { flex: 1, flexDirection: 'row' },
  sidebar: { borderRightWidth: 1, borderRightColor: colors.outlineVariant },
  main: { flex: 1 },
}));
