import type { ThreadType } from '../../src/domain/entities';
import type { Operation } from '../../src/domain/operations/operation';
import { ALEX, createSyncFixture } from '../support/syncFixture';
import { addBlock, saveTask, writeBlock } from './operations';

async function listEntriesAfter(
  batches: Operation[][],
  kind: string,
  threadType: ThreadType = 'document',
) {
  const fixture = createSyncFixture();
  const threadId = await fixture.createThread(threadType);
  for (const batch of batches) await fixture.submitAs(ALEX, threadId, batch);
  return fixture.database
    .listEntities('changeLog', threadId)
    .filter((entry) => entry.kind === kind);
}

it('groups consecutive edits and counts each block once', async () => {
  const batches = [[addBlock('b1', 'H')], [writeBlock('b1', 'Hi')], [addBlock('b2', 'There')]];

  expect(await listEntriesAfter(batches, 'edited')).toMatchObject([{ count: 2, excerpt: 'There' }]);
});

it('records a paste of 1,000 cells as one entry', async () => {
  const sheet: Operation = { type: 'saveSheet', id: 's1', fields: { name: 'Sheet1', order: 1 } };
  const cells = Array.from({ length: 1000 }, (_, index): Operation => ({
    type: 'saveCell',
    id: `s1-A${index + 1}`,
    fields: { raw: '1' },
  }));

  expect(await listEntriesAfter([[sheet], cells], 'edited')).toMatchObject([{ count: 1000 }]);
});

it('keeps the text of every task that one batch deletes', async () => {
  const ids = ['Milk', 'Eggs'];
  const tasks = ids.map((id) => saveTask(id, { text: id, order: 1 }));
  const deletions = ids.map((id): Operation => ({ type: 'deleteEntity', collection: 'tasks', id }));

  expect(await listEntriesAfter([tasks, deletions], 'deleted', 'tasklist')).toMatchObject([
    { lostValues: [{ value: 'Milk' }, { value: 'Eggs' }] },
  ]);
});

it('keeps the notes that one batch replaces in one entry', async () => {
  const sheet: Operation = { type: 'saveSheet', id: 's', fields: { name: 'Costs', order: 1 } };
  const saveNotes = (note: string) =>
    ['s-A1', 's-A2'].map((id): Operation => ({ type: 'saveCell', id, fields: { note } }));

  const entries = await listEntriesAfter(
    [[sheet, ...saveNotes('Old')], saveNotes('New')],
    'noteChanged',
  );

  expect(entries.map(({ lostValues }) => lostValues.map(({ value }) => value))).toEqual([
    [],
    ['Old', 'Old'],
  ]);
});

it('splits deleted text over entries that each fit in a Firestore document', async () => {
  const blocks = Array.from({ length: 20 }, (_, index) =>
    addBlock(`b${index}`, 'x'.repeat(90_000)),
  );
  const deletions = blocks.map(({ id }): Operation => ({
    type: 'deleteEntity',
    collection: 'blocks',
    id,
  }));

  const entries = await listEntriesAfter([blocks, deletions], 'deleted');

  expect(entries.map(({ lostValues }) => lostValues.length)).toEqual(Array(10).fill(2));
});
