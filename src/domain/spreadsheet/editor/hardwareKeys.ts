import type { ActionName } from './actions';
import type { EditorCommand } from './editorState';
import type { EditSession } from './editSession';
import type { Direction } from './selection';

/** `key` is a W3C key value, such as "ArrowUp" or "z". `hasCommand` is Ctrl or ⌘. */
export type KeyPress = { key: string; hasShift?: boolean; hasCommand?: boolean; hasAlt?: boolean };

export type Shortcut = 'undo' | 'redo' | 'bold' | 'italic' | 'selectAll';

type KeyBinding = { command: EditorCommand } | { action: ActionName } | { shortcut: Shortcut };

const ARROW_DIRECTIONS: Record<string, Direction | undefined> = {
  ArrowUp: 'up',
  ArrowDown: 'down',
  ArrowLeft: 'left',
  ArrowRight: 'right',
};

// Paste is absent: the system delivers it as text, which needs no clipboard permission.
const COMMAND_BINDINGS: Record<string, KeyBinding | undefined> = {
  a: { shortcut: 'selectAll' },
  b: { shortcut: 'bold' },
  c: { action: 'copy' },
  d: { action: 'fillDown' },
  f: { action: 'find' },
  i: { shortcut: 'italic' },
  r: { action: 'fillRight' },
  x: { action: 'cut' },
  y: { shortcut: 'redo' },
  z: { shortcut: 'undo' },
};

const IDLE_BINDINGS: Record<string, KeyBinding | undefined> = {
  Enter: { command: { type: 'edit' } },
  F2: { command: { type: 'edit' } },
  Backspace: { action: 'clear' },
  Delete: { action: 'clear' },
};

const TYPING_BINDINGS: Record<string, KeyBinding | undefined> = {
  Enter: { command: { type: 'nextRow' } },
  F4: { command: { type: 'toggleAbsolute' } },
};

/** Returns null for a key that the text input handles itself. */
export function findKeyBinding(press: KeyPress, session: EditSession | null): KeyBinding | null {
  const { key, hasShift = false, hasCommand = false, hasAlt = false } = press;
  const direction = ARROW_DIRECTIONS[key];
  if (direction && (!session || session.isReplacing)) {
    return { command: { type: 'move', direction, isJump: hasCommand, isExtending: hasShift } };
  }
  if (key === 'Escape') return { command: { type: 'cancel' } };
  if (key === 'Tab') {
    return { command: hasShift ? { type: 'move', direction: 'left' } : { type: 'nextCell' } };
  }
  if (key === 'Enter' && hasShift) return { command: { type: 'move', direction: 'up' } };
  if (key === 'Enter' && hasAlt && session) return { command: { type: 'insertText', text: '\n' } };
  if (session) return TYPING_BINDINGS[key] ?? null;
  // AltGr, which types characters such as "€", arrives as Ctrl and Alt together.
  if (!hasCommand || hasAlt) return IDLE_BINDINGS[key] ?? null;
  const letter = key.toLowerCase();
  return COMMAND_BINDINGS[letter === 'z' && hasShift ? 'y' : letter] ?? null;
}
