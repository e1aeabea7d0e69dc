import { act } from '@testing-library/react-native';
import { useState } from 'react';
import { Platform } from 'react-native';
import { pressButtonAsync, renderScreen } from '../../tests/support';
import { mockBackButton } from '../../tests/support/androidBack';
import { Button } from '../components/common';
import { useAndroidBack } from './useAndroidBack';

function Panel({ onBack }: { onBack: () => void }) {
  useAndroidBack(onBack);
  return null;
}

function PanelScreen({ onBack }: { onBack: () => void }) {
  const [isOpen, setIsOpen] = useState(false);
  return isOpen ? (
    <Panel onBack={onBack} />
  ) : (
    <Button label="Open" onPress={() => setIsOpen(true)} />
  );
}

async function openPanel() {
  const pressBack = mockBackButton();
  const onBack = jest.fn();
  const { navigation } = await renderScreen(<PanelScreen onBack={onBack} />, null);
  await pressButtonAsync('Open');
  return { onBack, navigation, pressBack };
}

it('calls onBack on Android only', async () => {
  const { onBack, pressBack } = await openPanel();

  await pressBack();

  expect(onBack).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

it('leaves the button to a screen that covers the caller', async () => {
  const { onBack, navigation, pressBack } = await openPanel();
  await act(async () => navigation.navigate('Trash'));

  await pressBack();

  expect(onBack).not.toHaveBeenCalled();
  expect(navigation.getCurrentRoute()?.name).toBe('ScreenUnderTest');
});
