import type { BatchResponse } from '../../domain/operations/batch';
import type { Connection } from '../connection';
import type { Runtime } from '../ports';
import { createRetryTimer } from '../retryTimer';
import type { Batch, OperationQueue } from './operationQueue';
import { isReadPosition } from './pendingOperation';

// Otherwise each edit would cost a request from every member who has the thread open. Up to as
// much again is added at random, so that those members' requests do not arrive together.
export const READ_POSITION_INTERVAL_MS = 15_000;

export type BatchSender = {
  /** Starts sending the thread's operations, unless a batch is in flight or awaits a retry. */
  sendThread(threadId: string): void;
  /** Sends the read positions that the throttle is holding back. */
  sendReadPositions(): void;
  /**
   * Resets the backoff and the throttles, and sends every thread's operations if the device is
   * connected.
   */
  restart(): void;
};

type SenderOptions = {
  queue: OperationQueue;
  connection: Connection;
  runtime: Runtime;
  /** Stores the confirmed entities. The batch stays in the queue until this resolves. */
  storeResponse(threadId: string, batch: Batch, response: BatchResponse): Promise<void>;
};

export function createBatchSender(options: SenderOptions): BatchSender {
  const { queue, connection, runtime, storeResponse } = options;
  const sendingThreadIds = new Set<string>();
  const failedThreadIds = new Set<string>();
  /** By thread id, the function that cancels the timer that holds its read positions back. */
  const throttleTimers = new Map<string, () => void>();
  const retryTimer = createRetryTimer(runtime, sendAllThreads);

  function throttleReadPositions(threadId: string): void {
    throttleTimers.get(threadId)?.();
    const delayMs = READ_POSITION_INTERVAL_MS + runtime.getRandomInteger(READ_POSITION_INTERVAL_MS);
    const cancelTimer = runtime.startTimer(() => {
      throttleTimers.delete(threadId);
      sendThread(threadId);
    }, delayMs);
    throttleTimers.set(threadId, cancelTimer);
  }

  async function sendBatch(threadId: string, batch: Batch): Promise<void> {
    // On full storage the batch is sent all the same, since that is what frees space. The server
    // also recognizes the ids of the operations that it applied last.
    await queue.persist();
    const response = await connection.sendBatch({
      threadId,
      batchId: batch.batchId,
      operations: batch.operations.map(({ id, operation }) => ({ id, operation })),
    });
    await storeResponse(threadId, batch, response);
    queue.completeBatch(threadId, batch, response);
  }

  async function drainThread(threadId: string): Promise<void> {
    sendingThreadIds.add(threadId);
    try {
      // Operations submitted in the same tick join the first batch.
      await Promise.resolve();
      while (connection.isConnected()) {
        const batch = queue.takeBatch(threadId, {
          omitReadPositions: throttleTimers.has(threadId),
        });
        if (!batch) break;
        if (batch.operations.some(isReadPosition)) throttleReadPositions(threadId);
        await sendBatch(threadId, batch);
        if (failedThreadIds.size === 0) retryTimer.reset();
      }
    } catch {
      // Only a refusal is final. Being offline or holding an expired token surfaces as any error.
      failedThreadIds.add(threadId);
      if (connection.isConnected()) retryTimer.schedule();
    } finally {
      sendingThreadIds.delete(threadId);
    }
  }

  function sendThread(threadId: string): void {
    if (sendingThreadIds.has(threadId) || failedThreadIds.has(threadId)) return;
    void drainThread(threadId);
  }

  function sendReadPositions(): void {
    for (const [threadId, cancelTimer] of throttleTimers) {
      cancelTimer();
      throttleTimers.delete(threadId);
      sendThread(threadId);
    }
  }

  function sendAllThreads(): void {
    failedThreadIds.clear();
    queue.listThreadIds().forEach(sendThread);
  }

  return {
    sendThread,
    sendReadPositions,
    restart() {
      retryTimer.reset();
      sendReadPositions();
      sendAllThreads();
    },
  };
}
