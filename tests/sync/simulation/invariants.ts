import assert from 'node:assert/strict';

import { CONTENT_COLLECTIONS, type Entity, type EntityRecord } from '../../../src/domain/entities';
import { isActiveMember } from '../../../src/domain/permissions';
import type { MemoryDatabase } from '../../support/memoryDatabase';
import type { SimulatedDevice } from './simulatedDevice';
import { findTokens, type TextLedger } from './textLedger';

/** Another member's read position is not activity, so only `role` and `removedAt` must converge. */
function indexById(entities: readonly Entity[], userId: string) {
  const getSharedState = (entity: Entity) =>
    'removedAt' in entity && entity.userId !== userId ? [entity.role, entity.removedAt] : entity;
  return Object.fromEntries(entities.map((entity) => [entity.id, getSharedState(entity)]));
}

/** The device shows exactly the server's threads and content, and nothing of other threads. */
export async function assertConverged(device: SimulatedDevice, database: MemoryDatabase) {
  const client = device.getClient();
  assert.equal(client.status.getState().pendingCount, 0, 'pendingCount');

  for (const threadId of database.listThreadIds()) {
    const thread = database.getEntity('threads', threadId, threadId)!;
    const isMember = isActiveMember(database.getEntity('memberships', threadId, client.userId));
    const item = client.inbox.getState().itemsById.get(threadId);
    assert.deepEqual(item?.thread, isMember ? thread : undefined);

    for (const collection of CONTENT_COLLECTIONS[thread.type]) {
      if (!isMember && collection === 'memberships') continue;
      const expected = isMember ? database.listEntities(collection, threadId) : [];
      const actual = await client.readThread(threadId, (view) => view.listEntities(collection));
      assert.deepEqual(indexById(actual, client.userId), indexById(expected, client.userId));
    }
  }
}

/** Each text is on the server, in the change log, or kept on its device as a refused edit. */
export function assertNoTextLost(
  devices: readonly SimulatedDevice[],
  database: MemoryDatabase,
  ledger: TextLedger,
) {
  const serverText = database.listThreadIds().flatMap((threadId) =>
    Object.values(CONTENT_COLLECTIONS)
      .flat()
      .flatMap((collection) => database.listEntities(collection, threadId))
      .map((entity) => ('lostValues' in entity ? entity.lostValues : entity)),
  );
  const refusedText = devices.map((device) => device.getClient().status.getState().refusedEdits);
  const keptTokens = new Set(findTokens([serverText, refusedText]));
  const lostTokens = ledger.listRequiredTokens().filter((token) => !keptTokens.has(token));
  assert.deepEqual(lostTokens, [], `Lost text: ${lostTokens}`);
}

/** Records the commits, to tell afterwards whether an edit took effect twice. */
export function watchForDuplicateCommits(database: MemoryDatabase) {
  const lastTokenByEntity = new Map<string, string | undefined>();
  const appliedTokens = new Set<string>();
  const repeatedTokens: string[] = [];

  function recordCommit({ collection, entity }: EntityRecord) {
    const [token] = collection === 'changeLog' ? [] : findTokens(entity);
    const key = `${collection}/${entity.threadId}/${entity.id}`;
    if (token && token !== lastTokenByEntity.get(key)) {
      if (appliedTokens.has(token)) repeatedTokens.push(token);
      appliedTokens.add(token);
    }
    lastTokenByEntity.set(key, token);
  }
  database.subscribeToCommits((records) => records.forEach(recordCommit));

  return function assertNothingRepeated(devices: readonly SimulatedDevice[]) {
    assert.deepEqual(repeatedTokens, [], `Applied twice: ${repeatedTokens}`);
    // The second attempt to create a thread, message or comment would find the first one.
    const reasons = devices
      .flatMap((device) => device.getClient().status.getState().refusedEdits)
      .map(({ reason }) => reason);
    assert.ok(!reasons.includes('alreadyExists'), 'A creation was attempted twice');
  };
}
