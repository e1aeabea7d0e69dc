import { act, fireEvent, screen } from '@testing-library/react-native';

export function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
}

/** Also flushes the state updates that follow the promises which the press resolves. */
export function pressButtonAsync(name: string | RegExp) {
  return act(async () => pressButton(name));
}
