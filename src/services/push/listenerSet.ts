import type { Unsubscribe } from '../../sync/types';
import type { PushListener } from './types';

type ListenerSet = { add(listener: PushListener): Unsubscribe; notify: PushListener };

export function createListenerSet(): ListenerSet {
  const listeners = new Set<PushListener>();
  return {
    add(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    notify: (notification) => listeners.forEach((listener) => listener(notification)),
  };
}
