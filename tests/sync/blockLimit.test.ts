import { writeExportFile } from '../../functions/src/export/writeExportFile';
import { isLive } from '../../src/domain/entities';
import { getPlainText } from '../../src/domain/inlineContent';
import { LIMITS } from '../../src/domain/limits';
import type { ThreadView } from '../../src/sync/types';
import { listBlockOperations } from '../support/editor/blocks';
import { readPdfPages } from '../support/export/readPdf';
import { createThreadContent } from '../support/export/threadContent';
import { ALEX, createSyncFixture, MAYA, openThread } from '../support/syncFixture';
import { addBlock, writeBlock } from './operations';

const OPEN_TIMEOUT_MS = 30_000;

const listLiveBlocks = (view: ThreadView) => view.listEntities('blocks').filter(isLive);

/** Alex and Maya each add a last block while Maya is offline. The device is Maya's. */
async function exceedBlockLimit() {
  const fixture = createSyncFixture();
  const operations = listBlockOperations(Array(LIMITS.blockCount - 1).fill('Text'));
  const threadId = await fixture.createThread('document', { editors: [MAYA], operations });
  // A connected start would wait for the first fetch with the default timeout.
  const device = await fixture.startDevice(MAYA, { isConnected: false });
  const { client } = device;
  client.setConnected(true);
  const view = await openThread(device, threadId, OPEN_TIMEOUT_MS);
  client.setConnected(false);
  client.submit(threadId, [addBlock('maya', 'By Maya')]);
  await fixture.submitAs(ALEX, threadId, [addBlock('alex', 'By Alex')]);
  client.setConnected(true);
  await client.waitUntilSynced(threadId);
  const getServerBlock = (id: string) => fixture.database.getEntity('blocks', threadId, id)!;
  return { fixture, threadId, device, client, view, getServerBlock };
}

describe('a document that concurrent inserts took past the block limit', () => {
  it('opens from the local store with both inserts', async () => {
    const { fixture, device, threadId } = await exceedBlockLimit();

    const restarted = await fixture.restartDevice(device, { isConnected: false });
    const view = await openThread(restarted, threadId, OPEN_TIMEOUT_MS);

    expect(listLiveBlocks(view)).toHaveLength(LIMITS.blockCount + 1);
  });

  it('accepts an edit', async () => {
    const { client, threadId, getServerBlock } = await exceedBlockLimit();

    client.submit(threadId, [writeBlock('maya', 'Edited')]);
    await client.waitUntilSynced(threadId);

    expect(getPlainText(getServerBlock('maya').content)).toBe('Edited');
  });

  it('accepts a deletion', async () => {
    const { client, threadId, getServerBlock } = await exceedBlockLimit();

    client.submit(threadId, [{ type: 'deleteEntity', collection: 'blocks', id: 'b0' }]);
    await client.waitUntilSynced(threadId);

    expect(isLive(getServerBlock('b0'))).toBe(false);
  });

  it('exports every block', async () => {
    const { view } = await exceedBlockLimit();
    const content = { ...createThreadContent('document', {}), blocks: listLiveBlocks(view) };

    const bytes = await writeExportFile(content, { format: 'pdf', locale: 'en-US' });

    const text = readPdfPages(bytes).join('\n');
    expect(text.match(/^(Text|By Alex|By Maya)$/gm)).toHaveLength(LIMITS.blockCount + 1);
  });
});
