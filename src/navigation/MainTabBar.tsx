import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useUnreadThreadCount } from '../hooks/inbox/useUnreadThreadCount';
import { useColumnCount } from '../hooks/useColumnCount';
import { NewThreadSheet } from '../screens/inbox/NewThreadSheet';
import { TabBar, type TabName } from './TabBar';

/** The tab bar and its New sheet, under the tabs on a phone and under the sidebar elsewhere. */
export function MainTabBar({ selectedTab }: { selectedTab: TabName }): ReactElement {
  const navigation = useNavigation();
  const [isNewSheetOpen, setIsNewSheetOpen] = useState(false);
  const unreadCount = useUnreadThreadCount();
  const isInboxVisible = useColumnCount() > 1 || selectedTab === 'Inbox';
  return (
    <>
      <TabBar
        selectedTab={selectedTab}
        badgeCount={isInboxVisible ? 0 : unreadCount}
        onSelect={(screen) => navigation.dispatch(StackActions.popTo('Tabs', { screen }))}
        onNew={() => setIsNewSheetOpen(true)}
      />
      {isNewSheetOpen && <NewThreadSheet onClose={() => setIsNewSheetOpen(false)} />}
    </>
  );
}
