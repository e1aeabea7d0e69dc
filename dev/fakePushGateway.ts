import type { PushNotification } from '../src/domain/api';
import { createListenerSet } from '../src/services/push/listenerSet';
import type { PushGateway } from '../src/services/push/types';

type FakePushGatewayOptions = {
  /** null simulates a denied permission. */
  token?: string | null;
  /** Each step is emitted `delayMs` after the first successful registration. */
  script?: readonly { delayMs: number; notification: PushNotification }[];
};

export type FakePushGateway = PushGateway & {
  emit(notification: PushNotification): void;
  /** Simulates a tap on a system notification. */
  open(notification: PushNotification): void;
};

export function createFakePushGateway({
  token = 'fake-installation-token',
  script = [],
}: FakePushGatewayOptions = {}): FakePushGateway {
  const receiveListeners = createListenerSet();
  const openListeners = createListenerSet();
  const remainingSteps = [...script];

  return {
    async register() {
      if (token === null) return null;
      for (const { delayMs, notification } of remainingSteps.splice(0)) {
        setTimeout(() => receiveListeners.notify(notification), delayMs);
      }
      return token;
    },
    onReceive: receiveListeners.add,
    onOpen: openListeners.add,
    emit: receiveListeners.notify,
    open: openListeners.notify,
  };
}
