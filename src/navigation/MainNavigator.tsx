import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type InitialState,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OverlayHost } from '../components/common/OverlayHost';
import { InboxProvider } from '../context/InboxContext';
import { useColumnCount } from '../hooks/useColumnCount';
import { ThreadScreen } from '../screens/ThreadScreen';
import { HistoryScreen } from '../screens/HistoryScreen';
import { MembersScreen } from '../screens/MembersScreen';
import { NewChatScreen } from '../screens/NewChatScreen';
import { ImportScreen } from '../screens/ImportScreen';
import { ImportContactsScreen } from '../screens/ImportContactsScreen';
import { TrashScreen } from '../screens/TrashScreen';
import { DeleteDataScreen } from '../screens/DeleteDataScreen';
import { EditProfileScreen } from '../screens/EditProfileScreen';
import { EmbeddedSheetScreen } from '../screens/EmbeddedSheetScreen';
import { useAppTheme, type AppTheme } from '../styles/theme';
import { createLinking } from './linking';
import type { RootStackParamList } from './routes';
import { StackLayout } from './StackLayout';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

// From iOS 26 a rightward drag anywhere goes back, which competes with the grid's drags.
const EDGE_SWIPE_ONLY = { fullScreenGestureEnabled: false };

function createNavigationTheme({ dark, colors }: AppTheme): Theme {
  const baseTheme = dark ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.background, card: colors.surface },
  };
}

/** Every screen of a signed-in user. */
export function MainNavigator({ initialState }: { initialState?: InitialState }): ReactElement {
  const { t } = useTranslation();
  const theme = useAppTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const [linking] = useState(createLinking);
  const hasSidebar = useColumnCount() > 1;

  return (
    <NavigationContainer
      theme={navigationTheme}
      linking={linking}
      initialState={initialState}
      documentTitle={{
        formatter: (options) =>
          options?.title ? `${options.title} · ${t('appName')}` : t('appName'),
      }}
    >
      <InboxProvider>
        {/* Sheets read the session, so their host has to unmount with it. */}
        <OverlayHost>
          <Stack.Navigator
            screenOptions={{ headerShown: false, animation: hasSidebar ? 'none' : 'default' }}
            layout={({ state, children }) => <StackLayout state={state}>{children}</StackLayout>}
          >
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Thread" component={ThreadScreen} options={EDGE_SWIPE_ONLY} />
            <Stack.Screen name="History" component={HistoryScreen} />
            <Stack.Screen name="Members" component={MembersScreen} />
            <Stack.Screen name="NewChat" component={NewChatScreen} />
            <Stack.Screen name="Import" component={ImportScreen} />
            <Stack.Screen name="ImportContacts" component={ImportContactsScreen} />
            <Stack.Screen name="Trash" component={TrashScreen} />
            <Stack.Screen name="DeleteData" component={DeleteDataScreen} />
            <Stack.Screen name="EditProfile" component={EditProfileScreen} />
            <Stack.Screen
              name="EmbeddedSheet"
              component={EmbeddedSheetScreen}
              options={EDGE_SWIPE_ONLY}
            />
          </Stack.Navigator>
        </OverlayHost>
      </InboxProvider>
    </NavigationContainer>
  );
}
