import { createSyncFixture, type TestDevice } from '../../../tests/support/syncFixture';
import { serializeRuns } from '../../domain/inlineContent';
import type { Operation } from '../../domain/operations/operation';
import { createSearchIndex } from './searchIndex';
import { MAX_MATCHES_PER_THREAD, searchThreads } from './searchThreads';

const SHEET: Operation = { type: 'saveSheet', id: 'sheet1', fields: { name: 'Costs', order: 1 } };

function createTask(id: string, text: string): Operation {
  return { type: 'saveTask', id, fields: { text, order: 1 } };
}

function runSearch(
  { client }: TestDevice,
  query: string,
  index = createSearchIndex(client, 'en-US'),
) {
  const options = { index, signal: new AbortController().signal, onProgress: () => {} };
  return searchThreads(query, client.inbox.getState().items, options);
}

describe('searchThreads', () => {
  it('ranks a title match above a more recent content match', async () => {
    const fixture = createSyncFixture();
    await fixture.createThread('chat', { title: 'Budget' });
    await fixture.createThread('tasklist', {
      title: 'Errands',
      operations: [createTask('task1', 'Check the budget')],
    });

    const results = await runSearch(await fixture.startDevice(), 'budget');

    expect(results.map(({ thread }) => thread.title)).toEqual(['Budget', 'Errands']);
  });

  it('reads the threads for a blank query, and not again for the next one', async () => {
    const fixture = createSyncFixture();
    await fixture.createThread('tasklist', { operations: [createTask('task1', 'Lemons')] });
    const device = await fixture.startDevice();
    const readThread = jest.spyOn(device.client, 'readThread');
    const index = createSearchIndex(device.client, 'en-US');

    expect(await runSearch(device, '', index)).toEqual([]);
    expect(readThread).toHaveBeenCalledTimes(1);

    expect(await runSearch(device, 'lemons', index)).toHaveLength(1);
    expect(readThread).toHaveBeenCalledTimes(1);
  });

  it('matches document text across formats', async () => {
    const fixture = createSyncFixture();
    const content = serializeRuns([{ text: 'Lis' }, { text: 'bon', bold: true }]);
    await fixture.createThread('document', {
      operations: [
        { type: 'saveBlock', id: 'block1', fields: { kind: 'paragraph', order: 1, content } },
      ],
    });

    const [result] = await runSearch(await fixture.startDevice(), 'lisbon');

    expect(result?.matches).toMatchObject([{ target: { collection: 'blocks', id: 'block1' } }]);
  });

  it('matches the calculated value of a cell', async () => {
    const fixture = createSyncFixture();
    await fixture.createThread('spreadsheet', {
      operations: [SHEET, { type: 'saveCell', id: 'sheet1-B7', fields: { raw: '=100+23' } }],
    });

    const [result] = await runSearch(await fixture.startDevice(), '123');

    expect(result?.matches).toMatchObject([{ label: 'Costs · B7', target: { id: 'sheet1-B7' } }]);
  });

  it('skips a sheet that is no longer embedded in its document', async () => {
    const fixture = createSyncFixture();
    await fixture.createThread('document', {
      operations: [SHEET, { type: 'saveCell', id: 'sheet1-A1', fields: { raw: 'Hotel' } }],
    });

    expect(await runSearch(await fixture.startDevice(), 'hotel')).toEqual([]);
  });

  it('skips deleted content', async () => {
    const fixture = createSyncFixture();
    const threadId = await fixture.createThread('tasklist', {
      operations: [createTask('task1', 'Lemons')],
    });
    const device = await fixture.startDevice();
    device.client.retainThread(threadId, { isLive: false });
    const index = createSearchIndex(device.client, 'en-US');
    expect(await runSearch(device, 'lemons', index)).toHaveLength(1);

    device.client.submit(threadId, [{ type: 'deleteEntity', collection: 'tasks', id: 'task1' }]);

    expect(await runSearch(device, 'lemons', index)).toEqual([]);
  });

  it('limits the passages of a thread but counts all matches', async () => {
    const fixture = createSyncFixture();
    const operations = Array.from({ length: 30 }, (_, index) =>
      createTask(`task${index}`, 'Lemons'),
    );
    await fixture.createThread('tasklist', { operations });

    const [result] = await runSearch(await fixture.startDevice(), 'lemons');

    expect(result?.matches).toHaveLength(MAX_MATCHES_PER_THREAD);
    expect(result?.matchCount).toBe(30);
  });
});
