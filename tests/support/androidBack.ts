import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/**
 * Call it before rendering. Returns a function that presses the back button as Android does: it
 * calls the listeners, newest first, until one returns true.
 */
export function mockBackButton() {
  const listeners = new Set<BackListener>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return () =>
    act(async () => [...listeners].reverse().some((listener) => listener(undefined as never)));
}
