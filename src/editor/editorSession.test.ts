import { joinBackward } from '@tiptap/pm/commands';
import { undo } from '@tiptap/pm/history';
import fc from 'fast-check';

import {
  createTextOperation,
  listBlockOperations,
  PAGE_SETTINGS,
  toContent,
} from '../../tests/support/editor/blocks';
import { createPageModel, type PageModel } from '../../tests/support/editor/pageModel';
import {
  ALEX,
  createSyncFixture,
  MAYA,
  openThread,
  stopOpenClients,
  TOM,
  type TestDevice,
} from '../../tests/support/syncFixture';
import { waitUntil } from '../../tests/support/waitUntil';
import { isLive } from '../domain/entities';
import { sortByOrder } from '../domain/order';
import { openEditorSession, toEditorBlock } from './editorSession';
import { splitBlock, toggleStyle } from './page/editing/blockCommands';
import type { BlockPatch } from './protocol';

/** A page and a session whose messages wait until the test delivers them. */
async function openEditor(device: TestDevice, threadId: string) {
  const view = await openThread(device, threadId);
  const patches: BlockPatch[] = [];
  let page!: PageModel;
  const session = openEditorSession({
    view,
    settings: PAGE_SETTINGS,
    submit: (operations) => device.client.submit(threadId, operations),
    postMessage(message) {
      if (message.type === 'load') page = createPageModel(message.blocks);
      if (message.type === 'patch') patches.push(message);
    },
  });
  return {
    view,
    page,
    session,
    patches,
    deliverEdits: () => page.edits.splice(0).forEach(session.receiveEdit),
    deliverPatches: () => patches.splice(0).forEach((patch) => page.receivePatch(patch)),
    listStoredBlocks: () =>
      sortByOrder(view.listEntities('blocks').filter(isLive))
        .map(toEditorBlock)
        .map(({ order, contentVersion, ...fields }) => fields),
  };
}

async function setUpDocument() {
  const fixture = createSyncFixture();
  const operations = listBlockOperations(['One', 'Two', 'Three']);
  const threadId = await fixture.createThread('document', { editors: [MAYA], operations });
  const device = await fixture.startDevice(ALEX);
  return { fixture, threadId, device, editor: await openEditor(device, threadId) };
}

it('sends the page only the block that changed', async () => {
  const { fixture, threadId, editor } = await setUpDocument();
  editor.patches.length = 0;

  await fixture.submitAs(MAYA, threadId, [createTextOperation('b1', 'Dos')]);
  await waitUntil(() => editor.patches.length > 0);

  expect(editor.patches.flatMap(({ blocks }) => blocks.map(({ id }) => id))).toEqual(['b1']);
});

it('loads a long document as its first screen, then patches with the rest', async () => {
  const fixture = createSyncFixture();
  const operations = listBlockOperations(Array.from({ length: 600 }, (_, index) => `${index}`));
  const threadId = await fixture.createThread('document', { operations });
  const editor = await openEditor(await fixture.startDevice(ALEX), threadId);
  expect(editor.page.listBlocks()).toHaveLength(50);

  editor.deliverPatches();
  expect(editor.page.listBlocks()).toEqual(editor.listStoredBlocks());
});

it('submits typing within 300 ms', async () => {
  const { editor } = await setUpDocument();
  jest.useFakeTimers();
  editor.page.typeText('A');
  editor.deliverEdits();
  jest.advanceTimersByTime(299);
  jest.useRealTimers();

  expect(editor.view.getEntity('blocks', 'b0')?.content).toBe(toContent('AOne'));
});

it('submits the last typing when it closes', async () => {
  const { editor } = await setUpDocument();
  editor.page.typeText('A');
  editor.deliverEdits();
  editor.session.close();

  expect(editor.view.isPending('blocks', 'b0')).toBe(true);
});

it('reverts the page when the edit is refused', async () => {
  const { fixture, threadId } = await setUpDocument();
  await fixture.addMember(threadId, TOM, 'commenter');
  const editor = await openEditor(await fixture.startDevice(TOM), threadId);
  editor.page.typeText('A');
  editor.deliverEdits();
  editor.session.flush();
  editor.deliverPatches();

  expect(editor.page.listTexts()).toEqual(['One', 'Two', 'Three']);
});

it('logs remote text that reached the device but not the page before an edit replaced it', async () => {
  const { fixture, threadId, device, editor } = await setUpDocument();
  await fixture.submitAs(MAYA, threadId, [createTextOperation('b0', 'Uno')]);
  await waitUntil(() => editor.view.getEntity('blocks', 'b0')?.content === toContent('Uno'));

  editor.page.typeText('A');
  editor.deliverEdits();
  editor.session.flush();
  await device.client.waitUntilSynced(threadId);

  const listLostValues = () =>
    editor.view.listEntities('changeLog').flatMap(({ lostValues }) => lostValues);
  await waitUntil(() => listLostValues().length > 0);
  expect(listLostValues()).toEqual([{ targetId: 'b0', value: toContent('Uno') }]);
});

type TestEditor = Awaited<ReturnType<typeof openEditor>>;

const ACTIONS: Record<string, (editor: TestEditor, seed: number) => unknown> = {
  moveCaret: ({ page }, seed) => page.setCaret(seed % page.listTexts().length, 0),
  type: ({ page }, seed) => page.typeText(String(seed)),
  split: ({ page }) => page.runCommand(splitBlock),
  join: ({ page }) => page.runCommand(joinBackward),
  format: ({ page }) => page.runCommand(toggleStyle('checklist')),
  deleteAll: ({ page }) =>
    page.dispatch(page.getState().tr.delete(0, page.getState().doc.content.size)),
  undo: ({ page }) => page.runCommand(undo),
  deliverEdits: (editor) => editor.deliverEdits(),
  deliverPatches: (editor) => editor.deliverPatches(),
  flush: (editor) => (editor.deliverEdits(), editor.session.flush()),
  exchange: () => new Promise((resolve) => setTimeout(resolve, 2)),
};

it('shows two people the stored document after any interleaving of their edits', async () => {
  const stepArbitrary = fc.tuple(fc.nat(1), fc.constantFrom(...Object.keys(ACTIONS)), fc.nat(9));
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 20, maxLength: 60 }), async (steps) => {
      const { fixture, threadId, device, editor } = await setUpDocument();
      const otherDevice = await fixture.startDevice(MAYA);
      const otherEditor = await openEditor(otherDevice, threadId);
      const editors = [editor, otherEditor];
      for (const [index, name, seed] of steps) await ACTIONS[name]?.(editors[index]!, seed);

      for (const { deliverEdits, session } of editors) {
        deliverEdits();
        session.flush();
      }
      for (const { client } of [device, otherDevice]) await client.waitUntilSynced(threadId);
      await waitUntil(
        () =>
          JSON.stringify(editor.listStoredBlocks()) ===
          JSON.stringify(otherEditor.listStoredBlocks()),
      );

      for (const { deliverPatches, page, listStoredBlocks } of editors) {
        deliverPatches();
        const storedBlocks = listStoredBlocks();
        expect(page.listBlocks()).toMatchObject(
          storedBlocks.length > 0 ? storedBlocks : [{ content: '[]' }],
        );
      }
      await stopOpenClients();
    }),
    { seed: 4, numRuns: 60 },
  );
});
