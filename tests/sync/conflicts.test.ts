import type { ThreadType } from '../../src/domain/entities';
import { getPlainText, serializeRuns } from '../../src/domain/inlineContent';
import type { Operation } from '../../src/domain/operations/operation';
import { listLiveLineIds } from '../../src/domain/sheetAxis';
import { ALEX, createSyncFixture, MAYA, openThread } from '../support/syncFixture';
import { addBlock, saveTask, writeBlock } from './operations';

const BLOCK = [addBlock('b1', 'First')];
const TASK = [saveTask('t1', { text: 'Milk', order: 1 })];
const SHEET: Operation[] = [{ type: 'saveSheet', id: 's1', fields: { name: 'Sheet1', order: 1 } }];
const writeCell = (id: string, raw: string): Operation => ({
  type: 'saveCell',
  id,
  fields: { raw },
});

/** Maya edits offline while Alex edits online, and Maya's edit arrives last. */
async function editConcurrently(
  type: ThreadType,
  operations: Operation[],
  edits: { alex: Operation; maya: Operation },
) {
  const fixture = createSyncFixture();
  const threadId = await fixture.createThread(type, { editors: [MAYA], operations });
  const device = await fixture.startDevice(MAYA);
  const view = await openThread(device, threadId);
  device.client.setConnected(false);
  device.client.submit(threadId, [edits.maya]);
  await fixture.submitAs(ALEX, threadId, [edits.alex]);
  device.client.setConnected(true);
  await device.client.waitUntilSynced(threadId);
  const listEntries = (kind: string) =>
    fixture.database.listEntities('changeLog', threadId).filter((entry) => entry.kind === kind);
  return { view, listEntries };
}

it('lets the last writer of a block win and logs the losing text', async () => {
  const { view, listEntries } = await editConcurrently('document', BLOCK, {
    alex: writeBlock('b1', 'By Alex'),
    maya: writeBlock('b1', 'By Maya'),
  });

  expect(getPlainText(view.getEntity('blocks', 'b1')!.content)).toBe('By Maya');
  expect(listEntries('conflict')).toMatchObject([
    {
      actorId: MAYA.id,
      subjectId: ALEX.id,
      lostValues: [{ value: serializeRuns([{ text: 'By Alex' }]) }],
    },
  ]);
});

it('does not treat a move as a conflict', async () => {
  const { view, listEntries } = await editConcurrently('document', BLOCK, {
    alex: { type: 'saveBlock', id: 'b1', fields: { order: 7 } },
    maya: writeBlock('b1', 'By Maya'),
  });

  expect(view.getEntity('blocks', 'b1')!.order).toBe(7);
  expect(listEntries('conflict')).toEqual([]);
});

it('restores a deleted block that someone edited', async () => {
  const { view } = await editConcurrently('document', BLOCK, {
    alex: { type: 'deleteEntity', collection: 'blocks', id: 'b1' },
    maya: writeBlock('b1', 'By Maya'),
  });

  expect(view.getEntity('blocks', 'b1')!.deletedAt).toBeNull();
});

it('does not restore a deleted task that someone only moved', async () => {
  const { view } = await editConcurrently('tasklist', TASK, {
    alex: { type: 'deleteEntity', collection: 'tasks', id: 't1' },
    maya: saveTask('t1', { order: 7 }),
  });

  expect(view.getEntity('tasks', 't1')!.deletedAt).not.toBeNull();
});

it('logs unseen text as a conflict when its block is deleted', async () => {
  const { listEntries } = await editConcurrently('document', BLOCK, {
    alex: writeBlock('b1', 'By Alex'),
    maya: { type: 'deleteEntity', collection: 'blocks', id: 'b1' },
  });

  expect(listEntries('conflict')).toHaveLength(1);
});

it('keeps both a check and a concurrent rename', async () => {
  const { view } = await editConcurrently('tasklist', TASK, {
    alex: saveTask('t1', { text: 'Oat milk' }),
    maya: saveTask('t1', { done: true }),
  });

  expect(view.getEntity('tasks', 't1')).toMatchObject({
    text: 'Oat milk',
    done: true,
    doneBy: MAYA.id,
  });
});

it('lands an offline cell edit in its row after a row was inserted above', async () => {
  const { view } = await editConcurrently('spreadsheet', SHEET, {
    alex: { type: 'insertLines', id: 's1', axis: 'rows', beforeId: '1', lineIds: ['111111111111'] },
    maya: writeCell('s1-A2', 'Hotel'),
  });

  const thirdRowId = listLiveLineIds('rows', view.getEntity('sheets', 's1')!.rows)[2];
  expect(view.getEntity('cells', `s1-A${thirdRowId}`)!.raw).toBe('Hotel');
});

it('logs an offline cell edit whose row was deleted', async () => {
  const { listEntries } = await editConcurrently('spreadsheet', SHEET, {
    alex: { type: 'deleteLines', id: 's1', axis: 'rows', lineIds: ['2'] },
    maya: writeCell('s1-A2', 'Hotel'),
  });

  expect(listEntries('editOrphaned')).toMatchObject([{ lostValues: [{ value: 'Hotel' }] }]);
});

it('keeps two formats set on one cell at the same time', async () => {
  const { view } = await editConcurrently('spreadsheet', SHEET, {
    alex: { type: 'saveCell', id: 's1-A1', fields: { format: { bold: true } } },
    maya: { type: 'saveCell', id: 's1-A1', fields: { format: { fillColor: 'blue' } } },
  });

  expect(view.getEntity('cells', 's1-A1')!.format).toEqual({ bold: true, fillColor: 'blue' });
});
