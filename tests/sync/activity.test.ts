import type { Operation } from '../../src/domain/operations/operation';
import { ALEX, createSyncFixture, MAYA } from '../support/syncFixture';
import { saveTask, sendMessage } from './operations';

afterEach(() => jest.restoreAllMocks());

/** Applies `operation` within the throttle interval that follows the thread's creation. */
async function countThreadUpdates(operation: Operation) {
  jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  const fixture = createSyncFixture();
  const operations = [saveTask('t1', { text: 'Milk', order: 1 })];
  const threadId = await fixture.createThread('tasklist', { editors: [MAYA], operations });
  const getVersion = () => fixture.database.getEntity('threads', threadId, threadId)!.version;
  const previousVersion = getVersion();
  await fixture.submitAs(ALEX, threadId, [operation]);
  return getVersion() - previousVersion;
}

it.each([
  ['a message', sendMessage('Hello')],
  ['an assignment', saveTask('t1', { assigneeId: MAYA.id })],
])('publishes %s at once', async (_, operation) => {
  expect(await countThreadUpdates(operation)).toBe(1);
});

it('throttles an edit', async () => {
  expect(await countThreadUpdates(saveTask('t1', { text: 'Oat milk' }))).toBe(0);
});
