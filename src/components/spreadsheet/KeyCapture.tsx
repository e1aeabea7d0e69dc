import { useRef, type ReactElement, type Ref } from 'react';
import { Platform, StyleSheet, TextInput } from 'react-native';

import type { TextSpan } from '../../domain/spreadsheet/editor/editedText';
import type { KeyPress } from '../../domain/spreadsheet/editor/hardwareKeys';
import { createKeyProps } from './keyPress';

// iOS and Android report no arrow keys. They move the caret instead, so it rests in the middle of
// three lines of three characters, where each arrow leads to its own index.
const [PREFIX, SUFFIX] = Platform.OS === 'web' ? ['', ''] : ['...\n.', '..\n...'];
const RESTING_CARET: TextSpan = { start: PREFIX.length, end: PREFIX.length };
const KEYS_BY_CARET_OFFSET = new Map([
  [-4, 'ArrowUp'],
  [-1, 'ArrowLeft'],
  [1, 'ArrowRight'],
  [4, 'ArrowDown'],
]);

type KeyCaptureProps = {
  ref: Ref<TextInput>;
  label: string;
  onKey(press: KeyPress): boolean;
  onType(text: string): void;
  onPaste(text: string): void;
};

/** An invisible text input that receives a hardware keyboard's keys while no cell is being typed. */
export function KeyCapture({ ref, label, onKey, onType, onPaste }: KeyCaptureProps): ReactElement {
  const hasPendingText = useRef(false);

  function readText(text: string): void {
    hasPendingText.current = true;
    const insertedText = text.slice(PREFIX.length, text.length - SUFFIX.length);
    if (text.length < PREFIX.length + SUFFIX.length) onKey({ key: 'Backspace' });
    else if (insertedText === '\t') onKey({ key: 'Tab' });
    else if ([...insertedText].length > 1) onPaste(insertedText);
    else if (insertedText !== '') onType(insertedText);
  }

  function readCaret({ start, end }: TextSpan): void {
    // Typing moves the caret too, until the text has been reset.
    if (hasPendingText.current) {
      hasPendingText.current = false;
      return;
    }
    const offset = start === RESTING_CARET.start ? end - start : start - RESTING_CARET.start;
    const key = KEYS_BY_CARET_OFFSET.get(offset);
    if (key && PREFIX !== '') onKey({ key, hasShift: start !== end });
  }

  return (
    <TextInput
      ref={ref}
      {...createKeyProps(onKey)}
      aria-label={label}
      multiline
      caretHidden
      inputMode="none"
      autoCapitalize="none"
      autoCorrect={false}
      value={PREFIX + SUFFIX}
      selection={RESTING_CARET}
      onChangeText={readText}
      onSelectionChange={({ nativeEvent }) => readCaret(nativeEvent.selection)}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: 120,
    height: 1,
    padding: 0,
    opacity: 0,
    fontSize: 16,
  },
});
