import { isLive, type Block, type EntityKey } from '../domain/entities';
import type { Operation } from '../domain/operations/operation';
import { sortByOrder } from '../domain/order';
import type { ThreadView } from '../sync/types';
import type { BlockEdit, EditorBlock, HostMessage, PageSettings } from './protocol';

/** The page reports every keystroke, and the session collects them for this long. */
const SUBMIT_DELAY_MS = 200;
/** Enough one-line blocks to fill a tablet's screen. */
const FIRST_SCREEN_BLOCK_COUNT = 50;
const LOAD_PATCH_BLOCK_COUNT = 512;

/** The host's half of the synchronization, for one load of the page. */
export type EditorSession = {
  receiveEdit(edit: BlockEdit): void;
  receiveTitle(title: string): void;
  /** Submits the collected edits at once. */
  flush(): void;
  /** Flushes, and stops sending changes to the page. */
  close(): void;
};

type SessionOptions = {
  view: ThreadView;
  settings: PageSettings;
  /** What the first screen shows besides blocks. The rest of a long document follows them. */
  firstScreenMessages?: readonly HostMessage[];
  submit(operations: Operation[]): void;
  postMessage(message: HostMessage): void;
};

export function toEditorBlock(block: Block): EditorBlock {
  const { id, kind, order, content, level, depth, ordered, checked, sheetId, contentVersion } =
    block;
  return { id, kind, order, content, level, depth, ordered, checked, sheetId, contentVersion };
}

function listEditOperations({ saves, deletions }: BlockEdit): Operation[] {
  return [
    ...saves.map((save): Operation => ({ type: 'saveBlock', ...save })),
    ...deletions.map((deletion): Operation => ({
      type: 'deleteEntity',
      collection: 'blocks',
      ...deletion,
    })),
  ];
}

/** The first screen, then patches with the rest, so that the page paints and scrolls meanwhile. */
export function listLoadMessages(
  blocks: readonly EditorBlock[],
  settings: PageSettings,
): [HostMessage, ...HostMessage[]] {
  const remainingBlocks = sortByOrder(blocks);
  const messages: [HostMessage, ...HostMessage[]] = [
    { type: 'load', blocks: remainingBlocks.splice(0, FIRST_SCREEN_BLOCK_COUNT), settings },
  ];
  while (remainingBlocks.length > 0) {
    const patchBlocks = remainingBlocks.splice(0, LOAD_PATCH_BLOCK_COUNT);
    messages.push({ type: 'patch', blocks: patchBlocks, deletedIds: [], sequence: 0 });
  }
  return messages;
}

/** Loads the document into the page, then sends it each block that changes. */
export function openEditorSession({
  view,
  settings,
  firstScreenMessages = [],
  submit,
  postMessage,
}: SessionOptions): EditorSession {
  const changedIds = new Set<string>();
  let edits: BlockEdit[] = [];
  let title: string | null = null;
  let sequence = 0;
  let isSubmitting = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function postChangedBlocks(): void {
    if (changedIds.size === 0) return;
    const blocks: EditorBlock[] = [];
    const deletedIds: string[] = [];
    for (const id of changedIds) {
      const block = view.getEntity('blocks', id);
      if (block && isLive(block)) blocks.push(toEditorBlock(block));
      else deletedIds.push(id);
    }
    changedIds.clear();
    postMessage({ type: 'patch', blocks, deletedIds, sequence });
  }

  function handleViewChange(changedKeys: readonly EntityKey[]): void {
    for (const { collection, id } of changedKeys) if (collection === 'blocks') changedIds.add(id);
    if (!isSubmitting) postChangedBlocks();
  }

  function flush(): void {
    clearTimeout(timer);
    timer = undefined;
    const operations = edits.flatMap(listEditOperations);
    // The page ignores patches older than its own edit, so every edited block is sent back, even
    // one whose edit is refused or changes nothing.
    for (const { saves, deletions } of edits) {
      for (const { id } of [...saves, ...deletions]) changedIds.add(id);
    }
    if (title !== null) operations.push({ type: 'renameThread', title });
    sequence = edits.at(-1)?.sequence ?? sequence;
    edits = [];
    title = null;
    if (operations.length === 0) return;
    isSubmitting = true;
    submit(operations);
    isSubmitting = false;
    postChangedBlocks();
  }

  function scheduleFlush(): void {
    timer ??= setTimeout(flush, SUBMIT_DELAY_MS);
  }

  const blocks = view.listEntities('blocks').filter(isLive).map(toEditorBlock);
  const [loadMessage, ...patches] = listLoadMessages(blocks, settings);
  for (const message of [loadMessage, ...firstScreenMessages, ...patches]) postMessage(message);
  const unsubscribe = view.subscribe(handleViewChange);

  return {
    receiveEdit(edit) {
      edits.push(edit);
      scheduleFlush();
    },
    receiveTitle(newTitle) {
      title = newTitle;
      scheduleFlush();
    },
    flush,
    close() {
      flush();
      unsubscribe();
    },
  };
}
