import { act, fireEvent } from '@testing-library/react-native';

// Each message across the bridge or the in-memory network takes at most one timer tick.
const TICK_COUNT = 6;

/** Lets the editor's messages and the sync client's requests finish inside `act`. */
export async function flushMessages() {
  for (let tick = 0; tick < TICK_COUNT; tick += 1) {
    await act(() => new Promise((resolve) => setTimeout(resolve)));
  }
}

export async function pressAndFlush(element: Parameters<typeof fireEvent.press>[0]) {
  fireEvent.press(element);
  await flushMessages();
}
