import type { ComponentType } from 'react';

import type { KeyValueStorage } from '../sync/ports';
import type { Unsubscribe } from '../sync/types';
import type { EditorHostProps } from './editorHost/EditorHostProps';
import type { FileGateway } from './files';
import type { Firebase } from './firebase';
import type { PushGateway } from './push/types';

/** The part of AsyncStorage's interface that the app uses. */
export type LocalStorage = KeyValueStorage & {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
};

export type Connectivity = {
  /** Reports whether the device has a network: soon after subscribing, then on every change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
};

/** Gives one running copy of the app the local store. Only a browser can run several. */
export type StorageLock = {
  /**
   * Resolves to false if another copy holds the lock and `shouldTakeOver` is false. When another
   * copy takes over, it waits until `onRelease` has finished.
   */
  acquire(options: { shouldTakeOver: boolean; onRelease(): Promise<void> }): Promise<boolean>;
};

/** Everything that the app needs from the platform. An entry point passes it to `App`. */
export type Dependencies = {
  firebase: Firebase;
  storage: LocalStorage;
  storageLock: StorageLock;
  connectivity: Connectivity;
  pushGateway: PushGateway;
  fileGateway: FileGateway;
  EditorHost: ComponentType<EditorHostProps>;
};
