import {
  Platform,
  type GestureResponderEvent,
  type TextInputKeyPressEvent,
  type TextInputProps,
} from 'react-native';

import type { KeyPress } from '../../domain/spreadsheet/editor/hardwareKeys';

type BrowserKey = { key: string } & Partial<
  Record<'shiftKey' | 'ctrlKey' | 'metaKey' | 'altKey' | 'isComposing', boolean>
>;

/**
 * Text input props that report keys to `onKey`, which returns whether it handled one. A browser
 * reports every key with its modifiers. iOS and Android reliably report only Enter, as a submit.
 */
export function createKeyProps(onKey: (press: KeyPress) => boolean): TextInputProps {
  if (Platform.OS !== 'web') {
    return { submitBehavior: 'submit', onSubmitEditing: () => onKey({ key: 'Enter' }) };
  }
  return {
    onKeyPress(event: TextInputKeyPressEvent) {
      const { key, shiftKey, ctrlKey, metaKey, altKey, isComposing }: BrowserKey =
        event.nativeEvent;
      const press = { key, hasShift: shiftKey, hasCommand: ctrlKey || metaKey, hasAlt: altKey };
      if (!isComposing && onKey(press)) event.preventDefault();
    },
  };
}

/** Only a browser's events carry modifier keys. */
export function hasShiftKey({ nativeEvent }: GestureResponderEvent): boolean {
  return 'shiftKey' in nativeEvent && nativeEvent.shiftKey === true;
}
