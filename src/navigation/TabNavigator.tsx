import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useColumnCount } from '../hooks/useColumnCount';
import { NoSelectionScreen } from '../screens/inbox/NoSelectionScreen';
import { InboxScreen } from '../screens/InboxScreen';
import { MyTasksScreen } from '../screens/MyTasksScreen';
import { ContactsScreen } from '../screens/ContactsScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { InsetOverride } from './InsetOverride';
import { MainTabBar } from './MainTabBar';
import type { TabParamList } from './routes';
import type { TabName } from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

function InboxTab(): ReactElement {
  return useColumnCount() > 1 ? <NoSelectionScreen /> : <InboxScreen />;
}

export function TabNavigator(): ReactElement {
  const hasSidebar = useColumnCount() > 1;
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => (
        <InsetOverride coveredEdge={hasSidebar ? null : 'bottom'}>{children}</InsetOverride>
      )}
      tabBar={({ state }) =>
        !hasSidebar && <MainTabBar selectedTab={state.routeNames[state.index] as TabName} />
      }
    >
      <Tabs.Screen name="Inbox" component={InboxTab} />
      <Tabs.Screen name="MyTasks" component={MyTasksScreen} />
      {/* Mounted at start-up, so that the contacts are stored for offline use. */}
      <Tabs.Screen name="Contacts" component={ContactsScreen} options={{ lazy: false }} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
