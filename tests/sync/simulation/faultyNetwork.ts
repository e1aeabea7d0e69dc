import type { Network } from '../../support/memoryTransport';
import type { VirtualRuntime } from './virtualRuntime';

const TIMEOUT_MS = 15_000;

/** Changed by the schedule while the device runs. */
export type LinkState = { faultPercent: number; isOffline: boolean; isTokenExpired: boolean };

/** Loses requests and responses, delivers requests after their timeout, and reorders snapshots. */
export function createFaultyNetwork(runtime: VirtualRuntime, link: LinkState): Network {
  const isFault = () => runtime.getRandomInteger(100) < link.faultPercent;
  const drawLatency = () => 1 + runtime.getRandomInteger(isFault() ? 3_000 : 50);

  return {
    async exchange(handle) {
      if (link.isOffline || link.isTokenExpired) throw new Error('The request was not sent');
      if (isFault()) {
        const isDeliveredLate = runtime.getRandomInteger(2) === 0;
        const delayMs = TIMEOUT_MS + runtime.getRandomInteger(30_000);
        if (isDeliveredLate) runtime.startTimer(() => void handle().catch(() => {}), delayMs);
        await runtime.sleep(TIMEOUT_MS);
        throw new Error('The request timed out');
      }
      await runtime.sleep(drawLatency());
      const response = await handle();
      await runtime.sleep(drawLatency());
      if (link.isOffline || isFault()) throw new Error('The response was lost');
      return response;
    },
    openStream(isOrdered) {
      let lastDeliveryTime = 0;
      return (deliver) => {
        const deliveryTime = runtime.getTime() + drawLatency();
        lastDeliveryTime = isOrdered ? Math.max(lastDeliveryTime, deliveryTime) : deliveryTime;
        runtime.startTimer(deliver, lastDeliveryTime - runtime.getTime());
      };
    },
  };
}
