import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState, type ReactElement } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { renderScreen } from '../../tests/support';
import { Banner, Button, FieldError } from '../components/common';

const MESSAGE = 'Needs a connection';
const announceForAccessibility = jest.mocked(AccessibilityInfo.announceForAccessibility);

function DeferredAlert({ children }: { children: ReactElement }) {
  const [isVisible, setIsVisible] = useState(false);
  return isVisible ? children : <Button label="Show alert" onPress={() => setIsVisible(true)} />;
}

function showAlert() {
  return act(async () =>
    fireEvent.press(screen.getByText('Show alert', { includeHiddenElements: true })),
  );
}

beforeEach(() => announceForAccessibility.mockClear());

describe.each([
  ['a banner', <Banner key="banner" icon="cloud-off-outline" message={MESSAGE} />],
  ['a field error', <FieldError key="fieldError" message={MESSAGE} />],
])('%s', (_name, alert) => {
  it('is announced once on iOS, and left to its live region on Android', async () => {
    await renderScreen(<DeferredAlert>{alert}</DeferredAlert>, null);

    await showAlert();

    expect(announceForAccessibility.mock.calls).toEqual(Platform.OS === 'ios' ? [[MESSAGE]] : []);
  });

  it('is a live region', async () => {
    await renderScreen(alert, null);

    expect(screen.UNSAFE_getByProps({ role: 'alert' }).props['aria-live']).toBe('polite');
  });

  it('is not announced while another screen covers it', async () => {
    const { navigation } = await renderScreen(<DeferredAlert>{alert}</DeferredAlert>, null);
    await act(async () => navigation.navigate('Trash'));

    await showAlert();

    expect(screen.getByText(MESSAGE, { includeHiddenElements: true })).toBeOnTheScreen();
    expect(announceForAccessibility).not.toHaveBeenCalled();
  });
});
