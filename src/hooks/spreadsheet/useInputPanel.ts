import { useState } from 'react';
import { Keyboard } from 'react-native';

export const KEYBOARD_MODES = ['numeric', 'functions', 'navigation', 'text'] as const;
export type KeyboardMode = (typeof KEYBOARD_MODES)[number];

/** What is under the formula bar: a keyboard, the format panel, or the toolbar. */
type InputPanel = KeyboardMode | 'format' | 'toolbar';

export type InputPanelState = {
  panel: InputPanel;
  isKeyboardOpen: boolean;
  showPanel(panel: InputPanel): void;
  /** Opens the keyboard that suits `cellText`, unless one is open or the user has a hardware one. */
  suggestKeyboard(cellText: string): void;
  reportHardwareKeyboard(): void;
};

export function isKeyboardMode(panel: InputPanel): panel is KeyboardMode {
  return panel !== 'format' && panel !== 'toolbar';
}

export function getKeyboardMode(cellText: string): KeyboardMode {
  return /^(?:$|[=\d.,+\-$€£¥])/.test(cellText) ? 'numeric' : 'text';
}

export function useInputPanel(): InputPanelState {
  const [panel, setPanel] = useState<InputPanel>('toolbar');
  const [hasHardwareKeyboard, setHasHardwareKeyboard] = useState(false);
  const isKeyboardOpen = isKeyboardMode(panel);

  function showPanel(nextPanel: InputPanel): void {
    if (panel === 'text' && nextPanel !== 'text') Keyboard.dismiss();
    setPanel(nextPanel);
  }

  return {
    panel,
    isKeyboardOpen,
    showPanel,
    suggestKeyboard(cellText) {
      if (!isKeyboardOpen && !hasHardwareKeyboard) showPanel(getKeyboardMode(cellText));
    },
    reportHardwareKeyboard: () => setHasHardwareKeyboard(true),
  };
}
