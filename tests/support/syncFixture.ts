import { DEFAULT_NOTIFICATION_SETTINGS, type User } from '../../src/domain/api';
import { getMemberProfile } from '../../src/domain/createEntities';
import type { Role, ThreadType } from '../../src/domain/entities';
import { createId } from '../../src/domain/ids';
import { listNewThreadOperations } from '../../src/domain/newThread';
import { selectBatchItems, type BatchRequest } from '../../src/domain/operations/batch';
import type { Operation } from '../../src/domain/operations/operation';
import { openSyncClient } from '../../src/sync/openSyncClient';
import { SYSTEM_RUNTIME } from '../../src/sync/runtime';
import type { SyncClient } from '../../src/sync/types';
import { createMemoryDatabase } from './memoryDatabase';
import { createMemoryMembers } from './memoryMembers';
import { createMemoryStorage, type MemoryStorage } from './memoryStorage';
import { createMemoryTransport, handleBatchInMemory, type Network } from './memoryTransport';
import { waitUntil } from './waitUntil';

function createUser(id: string, displayName: string): User {
  const notificationSettings = DEFAULT_NOTIFICATION_SETTINGS;
  return {
    id,
    displayName,
    email: `${id}@example.com`,
    avatarUrl: null,
    notificationSettings,
    createdAt: 0,
  };
}

export const ALEX = createUser('alex', 'Alex Rivera');
export const MAYA = createUser('maya', 'Maya Chen');
export const TOM = createUser('tom', 'Tom Okafor');

const openClients = new Set<SyncClient>();

export async function stopOpenClients() {
  await Promise.all([...openClients].map((client) => client.stop()));
  openClients.clear();
}

// Benchmarks use this module outside Jest.
if (typeof afterEach === 'function') afterEach(stopOpenClients);

function createTestNetwork() {
  const sentBatches: BatchRequest[] = [];
  const faults: ('request' | 'response')[] = [];
  const network: Network = {
    async exchange(handle, batch) {
      const hasOperations = batch !== undefined && batch.operations.length > 0;
      if (hasOperations) sentBatches.push(batch);
      const fault = hasOperations ? faults.shift() : undefined;
      if (fault === 'request') throw new Error('The request was lost');
      const response = await handle();
      if (fault === 'response') throw new Error('The response was lost');
      return response;
    },
    openStream: () => (deliver) => void Promise.resolve().then(deliver),
  };
  return {
    ...network,
    sentBatches,
    dropNextRequest: () => void faults.push('request'),
    dropNextResponse: () => void faults.push('response'),
  };
}

export type TestDevice = {
  user: User;
  client: SyncClient;
  storage: MemoryStorage;
  network: ReturnType<typeof createTestNetwork>;
};

/** The real sync client and the real batch handler, connected in memory. */
export function createSyncFixture() {
  const database = createMemoryDatabase(SYSTEM_RUNTIME);
  const members = createMemoryMembers(database);

  /** Applies operations on the server, as another device of `user` that saw only `baseVersion`. */
  async function submitAs(user: User, threadId: string, operations: readonly Operation[]) {
    const remaining = new Set(operations.map((operation) => ({ id: createId(), operation })));
    while (remaining.size > 0) {
      const batch = selectBatchItems(remaining);
      const request = { threadId, deviceId: user.id, batchId: createId(), operations: batch };
      const response = await handleBatchInMemory(database, request, getMemberProfile(user));
      const [reason] = Object.values(response.refusals);
      if (reason) throw new Error(`An operation of ${user.id} was refused: ${reason}`);
      for (const item of batch) if (!response.deferredIds.includes(item.id)) remaining.delete(item);
    }
  }

  const addMember = (threadId: string, user: User, role: Role = 'editor') =>
    members.addMember(threadId, getMemberProfile(user), role);

  /** Resolves once the device has fetched every thread of `user`, unless it starts offline. */
  async function startDevice(
    user: User = ALEX,
    { storage = createMemoryStorage(), isConnected = true } = {},
  ): Promise<TestDevice> {
    const profile = getMemberProfile(user);
    const network = createTestNetwork();
    const transport = createMemoryTransport(database, profile, network);
    const client = await openSyncClient({ profile, storage, transport });
    openClients.add(client);
    client.setConnected(isConnected);
    if (isConnected) {
      await waitUntil(() => {
        const { isLoaded, items } = client.inbox.getState();
        return isLoaded && items.every(({ lastEvent }) => lastEvent !== null);
      });
    }
    return { user, client, storage, network };
  }

  return {
    ...members,
    database,
    addMember,
    submitAs,
    startDevice,
    /** Creates a thread on the server. `operations` replace the content that a new one starts with. */
    async createThread(
      type: ThreadType,
      {
        title = 'Untitled',
        owner = ALEX,
        editors = [] as User[],
        operations = [] as Operation[],
      } = {},
    ) {
      const threadId = createId();
      const initialOperations = listNewThreadOperations(type, title);
      const creation = operations.length > 0 ? initialOperations.slice(0, 1) : initialOperations;
      await submitAs(owner, threadId, [...creation, ...operations]);
      for (const editor of editors) await addMember(threadId, editor);
      return threadId;
    },
    async restartDevice({ user, client, storage }: TestDevice, { isConnected = true } = {}) {
      await client.stop();
      return startDevice(user, { storage, isConnected });
    },
  };
}

/** Opens the thread as a screen does, and resolves to its view once the content is there. */
export async function openThread(
  { client }: { client: SyncClient },
  threadId: string,
  timeoutMs?: number,
) {
  client.retainThread(threadId, { isLive: true });
  const view = client.getThreadView(threadId);
  await waitUntil(() => view.getLoadState() === 'ready', timeoutMs);
  return view;
}
