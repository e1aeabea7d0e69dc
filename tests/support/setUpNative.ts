/* eslint-disable @typescript-eslint/no-require-imports -- jest.mock factories cannot use imports */
import 'react-native-gesture-handler/jestSetup';
import { act as mockAct, configure } from '@testing-library/react-native';

import './import/hideNodeBuffer';

// The native modules that Node lacks. Everything above them is the code that ships.

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock('react-native-webview', () => {
  const { View } = require('react-native');
  return { __esModule: true, default: View, WebView: View };
});

// A build embeds app.json, from which expo-linking takes the app's scheme.
jest.mock('expo-constants', () => {
  const constants = jest.requireActual('expo-constants');
  const expoConfig = require('../../app.json').expo;
  const executionEnvironment = constants.ExecutionEnvironment.Bare;
  return {
    ...constants,
    __esModule: true,
    default: { ...constants.default, expoConfig, executionEnvironment },
  };
});

// FlashList mounts rows by measured size: a phone's screen, and rows of 60 points.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

// The sync client's timers update screens at any moment, also between two `act` scopes of a test.
jest.mock('../../src/sync/runtime', () => {
  const { SYSTEM_RUNTIME } = jest.requireActual('../../src/sync/runtime');
  const startTimer = (callback: () => void, delayMs: number) =>
    SYSTEM_RUNTIME.startTimer(() => mockAct(() => void callback()), delayMs);
  return { SYSTEM_RUNTIME: { ...SYSTEM_RUNTIME, startTimer } };
});

const { Dimensions } = require('react-native');
const PHONE_SIZE = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: PHONE_SIZE, screen: PHONE_SIZE });

// A first render transforms modules on demand, which is slow on a cold cache.
configure({ asyncUtilTimeout: 15_000 });
