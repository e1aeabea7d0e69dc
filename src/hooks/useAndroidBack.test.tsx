import { act } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { renderScreen } from '../../tests/support';
import { useAndroidBack } from './useAndroidBack';

function BackListener({ onBack }: { onBack: () => void }) {
  useAndroidBack(onBack);
  return null;
}

async function renderBackListener() {
  const handlers = new Set<(event: never) => unknown>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_name, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  const onBack = jest.fn();
  const { navigation } = await renderScreen(<BackListener onBack={onBack} />, null);
  const pressBack = () =>
    act(async () => [...handlers].forEach((handler) => handler(undefined as never)));
  return { onBack, navigation, pressBack };
}

it('calls onBack on Android only', async () => {
  const { onBack, pressBack } = await renderBackListener();

  await pressBack();

  expect(onBack).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

it('leaves the button to a screen that covers the caller', async () => {
  const { onBack, navigation, pressBack } = await renderBackListener();
  await act(async () => navigation.navigate('Trash'));

  await pressBack();

  expect(onBack).not.toHaveBeenCalled();
});
