import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DependenciesContext } from '../../src/context/DependenciesContext';
import { SessionContext } from '../../src/context/SessionContext';
import { UiProviders } from '../../src/context/UiProviders';
import type { Dependencies } from '../../src/services/dependencies';
import type { Firebase } from '../../src/services/firebase';
import { UNCONTENDED_STORAGE_LOCK } from '../../src/services/platform/storageLocks';
import type { SessionState } from '../../src/services/session/sessionManager';
import { createMemoryStorage } from './memoryStorage';
import type { TestDevice } from './syncFixture';

const Stack = createNativeStackNavigator();

const DESTINATION_ROUTES = [
  'Tabs',
  'Thread',
  'EmbeddedSheet',
  'History',
  'Members',
  'NewChat',
  'Import',
  'ImportContacts',
  'Trash',
  'DeleteData',
  'EditProfile',
];

const EmptyScreen = () => <View />;

export function createTestDependencies(device: TestDevice | null): Dependencies {
  return {
    // A test that reaches Firebase mocks the service module that it goes through.
    firebase: {} as Firebase,
    storage: device?.storage ?? createMemoryStorage(),
    storageLock: UNCONTENDED_STORAGE_LOCK,
    connectivity: { subscribe: () => () => {} },
    pushGateway: { register: async () => null, onReceive: () => () => {}, onOpen: () => () => {} },
    fileGateway: {
      deliveryMethod: 'shareSheet',
      pickFile: jest.fn(async () => null),
      shareFile: jest.fn(async () => {}),
      deleteCachedFiles: jest.fn(async () => {}),
    },
    EditorHost: EmptyScreen,
  };
}

/**
 * Renders `element` as the screen of a stack, signed in on `device` (signed out for null). Every
 * route of the app is an empty screen, so `navigation.getCurrentRoute()` tells where a tap led.
 */
export async function renderScreen(
  element: ReactElement,
  device: TestDevice | null,
  overrides: Partial<Dependencies> = {},
) {
  const dependencies = { ...createTestDependencies(device), ...overrides };
  const state: SessionState = device
    ? { status: 'signedIn', user: device.user, syncClient: device.client }
    : { status: 'signedOut' };
  const sessionActions = {
    start: jest.fn(async () => {}),
    signIn: jest.fn(async (_customToken: string) => {}),
    signOut: jest.fn(async () => {}),
  };
  const navigation = createNavigationContainerRef();

  render(
    <DependenciesContext value={dependencies}>
      <SessionContext value={{ state, actions: sessionActions }}>
        <NavigationContainer
          ref={navigation}
          initialState={{ routes: [{ name: 'Tabs' }, { name: 'ScreenUnderTest' }] }}
        >
          <UiProviders>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="ScreenUnderTest">{() => element}</Stack.Screen>
              {DESTINATION_ROUTES.map((name) => (
                <Stack.Screen key={name} name={name} component={EmptyScreen} />
              ))}
            </Stack.Navigator>
          </UiProviders>
        </NavigationContainer>
      </SessionContext>
    </DependenciesContext>,
  );
  // Lets the thread load from the device's storage.
  await act(() => new Promise((resolve) => setTimeout(resolve, 0)));
  return { dependencies, navigation, sessionActions };
}
