import { fireEvent, screen } from '@testing-library/react-native';

export function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
}
