import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Badge, Icon, IconButton, Pressable, Text, type IconName } from '../components/common';
import { useColumnCount } from '../hooks/useColumnCount';
import { defineStyles, radii, shadows, useStyles } from '../styles/theme';
import { describeUnreadCount } from '../utils/describeUnreadCount';
import type { TabParamList } from './routes';

export type TabName = keyof TabParamList;

const NEW_BUTTON_SIZE = 56;
const NEW_BUTTON_RISE = 18;

const tabIcons: Record<TabName, { selected: IconName; unselected: IconName }> = {
  Inbox: { selected: 'inbox', unselected: 'inbox-outline' },
  MyTasks: { selected: 'checkbox-marked-circle', unselected: 'checkbox-marked-circle-outline' },
  Contacts: { selected: 'account-multiple', unselected: 'account-multiple-outline' },
  Settings: { selected: 'cog', unselected: 'cog-outline' },
};

interface TabBarProps {
  selectedTab: TabName;
  /** Shown on the Inbox tab. */
  badgeCount: number;
  onSelect: (tab: TabName) => void;
  onNew: () => void;
}

export function TabBar({ selectedTab, badgeCount, onSelect, onNew }: TabBarProps): ReactElement {
  const { t } = useTranslation('inbox');
  const styles = useStyles(createStyles);
  const isInSidebar = useColumnCount() > 1;
  const { bottom, left, right } = useSafeAreaInsets();

  function renderTab(tab: TabName): ReactElement {
    const isSelected = tab === selectedTab;
    const color = isSelected ? 'primary' : 'onSurfaceVariant';
    const count = tab === 'Inbox' ? badgeCount : 0;
    return (
      <Pressable
        role="tab"
        aria-selected={isSelected}
        aria-label={t(`tabs.${tab}`)}
        accessibilityValue={describeUnreadCount(count)}
        onPress={() => onSelect(tab)}
        style={[styles.tab, isInSidebar && styles.sidebarTab]}
      >
        <Icon
          name={tabIcons[tab][isSelected ? 'selected' : 'unselected']}
          size={24}
          color={color}
        />
        <Text
          variant="caption"
          weight="semibold"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={styles.label}
        >
          {t(`tabs.${tab}`)}
        </Text>
        <Badge count={count} style={styles.badge} />
      </Pressable>
    );
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: bottom, paddingLeft: left, paddingRight: right }]}
    >
      {renderTab('Inbox')}
      {renderTab('MyTasks')}
      <View style={styles.center}>
        <IconButton
          variant="primary"
          icon="plus"
          iconSize={28}
          label={t('new.title')}
          onPress={onNew}
          style={styles.newButton}
        />
      </View>
      {renderTab('Contacts')}
      {renderTab('Settings')}
    </View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderRadius: radii.card,
    outlineOffset: -2,
  },
  // The height of the composer beside it.
  sidebarTab: { minHeight: 64 },
  label: { fontSize: 11 },
  badge: {
    position: 'absolute',
    top: 2,
    left: '50%',
    marginLeft: 4,
    boxShadow: `0 0 0 2px ${colors.surface}`,
  },
  center: { flex: 1, alignItems: 'center' },
  newButton: {
    width: NEW_BUTTON_SIZE,
    height: NEW_BUTTON_SIZE,
    marginTop: -NEW_BUTTON_RISE,
    boxShadow: shadows.raised,
    outlineOffset: 2,
  },
}));
