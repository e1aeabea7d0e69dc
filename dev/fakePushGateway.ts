import type { PushNotification } from '../src/domain/api';
import type { PushGateway, PushListener } from '../src/services/push/types';
import { createEmitter } from '../src/sync/emitter';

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
  const receiveEmitter = createEmitter<Parameters<PushListener>>();
  const openEmitter = createEmitter<Parameters<PushListener>>();
  const remainingSteps = [...script];

  return {
    async register() {
      if (token === null) return null;
      for (const { delayMs, notification } of remainingSteps.splice(0)) {
        setTimeout(() => receiveEmitter.emit(notification), delayMs);
      }
      return token;
    },
    onReceive: receiveEmitter.subscribe,
    onOpen: openEmitter.subscribe,
    emit: receiveEmitter.emit,
    open: openEmitter.emit,
  };
}
