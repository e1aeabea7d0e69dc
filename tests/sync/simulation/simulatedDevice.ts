import type { MemberProfile } from '../../../src/domain/createEntities';
import { openSyncClient } from '../../../src/sync/openSyncClient';
import type { SyncClient, Unsubscribe } from '../../../src/sync/types';
import type { MemoryDatabase } from '../../support/memoryDatabase';
import { createMemoryStorage } from '../../support/memoryStorage';
import { createMemoryTransport } from '../../support/memoryTransport';
import { createFaultyNetwork, type LinkState } from './faultyNetwork';
import type { TextLedger } from './textLedger';
import type { VirtualRuntime } from './virtualRuntime';

type DeviceOptions = {
  deviceIndex: number;
  profile: MemberProfile;
  database: MemoryDatabase;
  runtime: VirtualRuntime;
  ledger: TextLedger;
};

export type SimulatedDevice = Awaited<ReturnType<typeof startSimulatedDevice>>;

/** A phone whose storage outlives each run of the app. */
export async function startSimulatedDevice(options: DeviceOptions) {
  const { deviceIndex, profile, database, runtime, ledger } = options;
  const values = new Map<string, string>();
  const link: LinkState = { faultPercent: 0, isOffline: false, isTokenExpired: false };
  const settings = { clockOffsetMs: 0, capacity: Infinity };

  async function startProcess() {
    const storage = createMemoryStorage(values);
    const process = {
      client: undefined as unknown as SyncClient,
      storage,
      hasCrashed: false,
      writesUntilCrash: Infinity,
      releases: new Map<string, Unsubscribe>(),
    };
    storage.capacity = settings.capacity;
    storage.beforeChange = (key) => {
      ledger.markStored(values.get(key));
      process.writesUntilCrash -= 1;
      if (process.writesUntilCrash >= 0) return;
      if (!process.hasCrashed) process.client.setConnected(false);
      process.hasCrashed = true;
      throw new Error('The process has crashed');
    };
    const network = createFaultyNetwork(runtime, link);
    process.client = await openSyncClient({
      profile,
      storage,
      runtime: { ...runtime, getTime: () => runtime.getTime() + settings.clockOffsetMs },
      transport: createMemoryTransport(database, profile, {
        ...network,
        exchange: (handle) =>
          process.hasCrashed ? new Promise(() => {}) : network.exchange(handle),
      }),
    });
    process.client.setConnected(!link.isOffline);
    return process;
  }

  let process = await startProcess();

  async function restart() {
    await process.client.stop();
    ledger.markStored([...values.values()]);
    if (process.hasCrashed || process.client.status.getState().isStorageFull) {
      ledger.markUnstoredExpendable(deviceIndex);
    }
    process = await startProcess();
  }

  return {
    deviceIndex,
    profile,
    link,
    settings,
    restart,
    getClient: () => process.client,
    restartIfCrashed: () => (process.hasCrashed ? restart() : undefined),
    crashAfterWrites(writeCount: number) {
      process.writesUntilCrash = writeCount;
    },
    setOffline(isOffline: boolean) {
      link.isOffline = isOffline;
      process.client.setConnected(!isOffline);
    },
    setFreeSpace(characterCount: number) {
      settings.capacity = process.storage.getSize() + characterCount;
      process.storage.capacity = settings.capacity;
    },
    openThread(threadId: string) {
      if (process.releases.has(threadId)) return;
      process.releases.set(threadId, process.client.retainThread(threadId, { isLive: true }));
    },
    closeThreads() {
      for (const release of process.releases.values()) release();
      process.releases.clear();
    },
  };
}
