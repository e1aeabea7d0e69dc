import type { PushNotification } from '../../domain/api';
import type { Unsubscribe } from '../../sync/types';

export type PushListener = (notification: PushNotification) => void;

export type PushGateway = {
  /** Asks for permission if it was never asked. Resolves with null when it is denied. */
  register(): Promise<string | null>;
  /** Reports each notification that arrives while the app is in the foreground. */
  onReceive(listener: PushListener): Unsubscribe;
  /** Reports each system notification that the user taps. */
  onOpen(listener: PushListener): Unsubscribe;
};

/** The notification centre of the operating system or the browser. */
export type SystemNotifier = {
  requestPermission(): Promise<boolean>;
  showNotification(notification: PushNotification): Promise<void>;
  onOpen(listener: PushListener): Unsubscribe;
};
