import type { BatchRequest, BatchResponse } from '../domain/operations/batch';
import { createEmitter } from './emitter';
import type { Runtime, SyncTransport } from './ports';
import type { Unsubscribe } from './types';

const UNUSED_ID = 'none';

export const SLOW_REQUEST_MS = 3_000;

/** The state of the device's connection to the server, derived from its requests. */
export type Connection = {
  /** Whether requests may be attempted: the device has a network and the client is running. */
  isConnected(): boolean;
  /** Connected, and the last request did not fail. */
  isOnline(): boolean;
  /** Online, but a request has been unanswered for `SLOW_REQUEST_MS`. */
  isSlow(): boolean;
  setConnected(isConnected: boolean): void;
  /** The server's time in its last response; 0 before the first. */
  getServerTime(): number;
  refreshServerTime(): Promise<void>;
  sendBatch(batch: Omit<BatchRequest, 'deviceId'>): Promise<BatchResponse>;
  subscribe(listener: () => void): Unsubscribe;
};

export function createConnection(
  transport: SyncTransport,
  deviceId: string,
  runtime: Runtime,
): Connection {
  const emitter = createEmitter();
  let isConnected = false;
  let isReachable = true;
  let serverTime = 0;
  const slowRequests = new Set<BatchRequest>();

  const isOnline = (): boolean => isConnected && isReachable;

  function setReachable(value: boolean): void {
    if (isReachable === value) return;
    isReachable = value;
    emitter.emit();
  }

  const sendBatch: Connection['sendBatch'] = async (batch) => {
    const request = { ...batch, deviceId };
    const cancelSlowTimer = runtime.startTimer(() => {
      slowRequests.add(request);
      emitter.emit();
    }, SLOW_REQUEST_MS);
    try {
      const response = await transport.applyOperations(request);
      serverTime = Math.max(serverTime, response.serverTime);
      setReachable(true);
      return response;
    } catch (error) {
      setReachable(false);
      throw error;
    } finally {
      cancelSlowTimer();
      if (slowRequests.delete(request)) emitter.emit();
    }
  };

  return {
    isConnected: () => isConnected,
    isOnline,
    isSlow: () => isOnline() && slowRequests.size > 0,
    setConnected(value) {
      if (isConnected === value) return;
      isConnected = value;
      isReachable = true;
      emitter.emit();
    },
    getServerTime: () => serverTime,
    async refreshServerTime() {
      await sendBatch({ threadId: UNUSED_ID, batchId: UNUSED_ID, operations: [] });
    },
    sendBatch,
    subscribe: emitter.subscribe,
  };
}
