import assert from 'node:assert/strict';

import type { MemberProfile } from '../../../src/domain/createEntities';
import { createMemoryDatabase } from '../../support/memoryDatabase';
import { createMemoryMembers } from '../../support/memoryMembers';
import { createRandomEdit } from './edits';
import { assertConverged, assertNoTextLost, watchForDuplicateCommits } from './invariants';
import type { Schedule, Step } from './schedule';
import { startSimulatedDevice, type SimulatedDevice } from './simulatedDevice';
import { createTextLedger } from './textLedger';
import { createVirtualRuntime } from './virtualRuntime';

const HOUR_MS = 3_600_000;
// Longer than every delayed commit of a schedule, every timeout and every backoff together.
const CONVERGENCE_DURATION_MS = 2 * HOUR_MS;

const createProfile = (userId: string): MemberProfile => ({
  userId,
  displayName: userId,
  email: `${userId}@example.com`,
  avatarUrl: null,
});
const OWNER = createProfile('owner');
const GUEST = createProfile('guest');

/** The owner's two devices and a guest's one, sharing a document, a task list and a spreadsheet. */
async function createSimulation(seed: number) {
  const runtime = createVirtualRuntime(seed);
  const ledger = createTextLedger();
  const commitDelays: number[] = [];
  const database = createMemoryDatabase(runtime, async () => {
    const delayMs = commitDelays.pop();
    if (delayMs) await runtime.sleep(delayMs);
  });
  const members = createMemoryMembers(database);
  const devices: SimulatedDevice[] = [];
  for (const [deviceIndex, profile] of [OWNER, OWNER, GUEST].entries()) {
    devices.push(await startSimulatedDevice({ deviceIndex, profile, database, runtime, ledger }));
  }

  const client = devices[0]!.getClient();
  const sharedThreadIds = (['document', 'tasklist', 'spreadsheet'] as const).map((type) =>
    client.createThread(type, type),
  );
  client.submit(sharedThreadIds[0]!, [
    { type: 'saveBlock', id: 'first', fields: { kind: 'paragraph', order: 0 } },
  ]);
  client.submit(sharedThreadIds[1]!, [
    { type: 'saveTask', id: 'first', fields: { text: 'First', order: 0 } },
  ]);
  await runtime.advance(1_000);
  for (const threadId of sharedThreadIds) await members.addMember(threadId, GUEST);
  await runtime.advance(1_000);
  return { runtime, ledger, database, members, devices, commitDelays, sharedThreadIds };
}

type Simulation = Awaited<ReturnType<typeof createSimulation>>;

async function editThread(simulation: Simulation, device: SimulatedDevice, threadIndex: number) {
  const { runtime, ledger, sharedThreadIds } = simulation;
  const { items } = device.getClient().inbox.getState();
  const newThreadId = items.find(({ thread }) => !sharedThreadIds.includes(thread.id))?.thread.id;
  const threadId = sharedThreadIds[threadIndex] ?? newThreadId ?? sharedThreadIds[0]!;
  device.openThread(threadId);
  await runtime.advance(0);

  const client = device.getClient();
  const view = client.getThreadView(threadId);
  const item = client.inbox.getState().itemsById.get(threadId);
  if (!item || view.getLoadState() !== 'ready') return;
  const edit = createRandomEdit(item.thread.type, {
    view,
    userId: client.userId,
    random: runtime.getRandomInteger,
    createToken: () => ledger.createToken(device.deviceIndex),
  });
  if (!edit) return;
  const { status } = client.submit(threadId, [edit.operation]);
  if (status === 'queued') ledger.markExpendable(edit.replaced);
}

async function changeAccess(simulation: Simulation, step: Extract<Step, { type: 'changeAccess' }>) {
  const threadId = simulation.sharedThreadIds[step.threadIndex] ?? simulation.sharedThreadIds[0]!;
  if (step.access === 'deleted') return simulation.members.deleteThread(threadId);
  await simulation.members.restoreThread(threadId);
  if (step.access === 'removed') return simulation.members.removeMember(threadId, GUEST.userId);
  return simulation.members.addMember(threadId, GUEST, step.access);
}

async function runStep(simulation: Simulation, step: Step) {
  if (step.type === 'wait') return simulation.runtime.advance(step.durationMs);
  if (step.type === 'delayNextCommit') return void simulation.commitDelays.push(step.delayMs);
  // Not awaited: it queues behind a delayed commit, which needs the clock to advance.
  if (step.type === 'changeAccess') return void changeAccess(simulation, step);

  const device = simulation.devices[step.deviceIndex]!;
  await device.restartIfCrashed();
  switch (step.type) {
    case 'edit':
      return editThread(simulation, device, step.threadIndex);
    case 'createThread':
      return void device.getClient().createThread(step.threadType, 'New');
    case 'closeThreads':
      return device.closeThreads();
    case 'setOffline':
      return device.setOffline(step.isOffline);
    case 'setFaultPercent':
      return void (device.link.faultPercent = step.faultPercent);
    case 'setTokenExpired':
      return void (device.link.isTokenExpired = step.isTokenExpired);
    case 'setClockOffset':
      return void (device.settings.clockOffsetMs = step.hours * HOUR_MS);
    case 'restart':
      return device.restart();
    case 'crashAfterWrites':
      return device.crashAfterWrites(step.writeCount);
    case 'setFreeSpace':
      return device.setFreeSpace(step.characterCount);
  }
}

/** Ends every fault, and gives the devices time to sync with all threads closed. */
async function runUntilIdle({ runtime, devices }: Simulation) {
  for (const device of devices) {
    Object.assign(device.link, { faultPercent: 0, isTokenExpired: false });
    device.setFreeSpace(Infinity);
    await device.restartIfCrashed();
    device.crashAfterWrites(Infinity);
    // Background fetching resumes after full storage at the next start.
    if (device.getClient().status.getState().isStorageFull) await device.restart();
    device.closeThreads();
    device.setOffline(false);
  }
  await runtime.advance(CONVERGENCE_DURATION_MS);
  assert.equal(runtime.getTimerCount(), 0, 'A device is still polling or retrying');
}

/** Throws if the schedule breaks one of the sync path's guarantees. */
export async function runSchedule({ seed, steps }: Schedule) {
  const simulation = await createSimulation(seed);
  const assertNothingRepeated = watchForDuplicateCommits(simulation.database);
  for (const step of steps) {
    await runStep(simulation, step);
    await simulation.runtime.advance(0);
  }
  await runUntilIdle(simulation);

  for (const device of simulation.devices) {
    await assertConverged(device, simulation.database);
    // The same again from storage alone.
    device.setOffline(true);
    await device.restart();
    await assertConverged(device, simulation.database);
  }
  assertNoTextLost(simulation.devices, simulation.database, simulation.ledger);
  assertNothingRepeated(simulation.devices);
}
