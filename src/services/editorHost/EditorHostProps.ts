import type { Ref } from 'react';

export type EditorHostHandle = {
  postMessage(data: string): void;
  /** Gives the page the system's input focus, which it needs to raise the keyboard. */
  requestFocus(): void;
};

/** A host runs the editor page in isolation and carries strings to and from it. */
export type EditorHostProps = {
  ref?: Ref<EditorHostHandle>;
  html: string;
  accessibilityLabel: string;
  onMessage(data: string): void;
};
