import { createChange } from '../../../src/domain/changes';
import {
  createBlock,
  createChangeLogEntry,
  type WriteContext,
} from '../../../src/domain/createEntities';
import type { EntityRecord } from '../../../src/domain/entities';
import { createId } from '../../../src/domain/ids';
import { getInitialOrder } from '../../../src/domain/order';
import { createSheetRecords } from '../../../src/domain/spreadsheet';
import { createExcerpt } from '../../../src/domain/text';
import type { ConvertedThread } from './convertFile';

/** Appears as the device of imported text, so that no real device takes it for its own edit. */
const IMPORT_DEVICE_ID = 'import';

export function createImportContext(threadId: string, userId: string): WriteContext {
  return { threadId, userId, deviceId: IMPORT_DEVICE_ID, now: Date.now() };
}

/** Every entity of an imported thread, except the thread itself and its membership. */
export function createContentRecords(thread: ConvertedThread, userId: string): EntityRecord[] {
  const context = createImportContext(thread.id, userId);
  const change = createChange('threadImported', 'threads', thread.id, {
    excerpt: createExcerpt(thread.title),
  });
  return [
    ...thread.blocks.map((block, index): EntityRecord => {
      const fields = { ...block, order: getInitialOrder(index) };
      return { collection: 'blocks', entity: createBlock(createId(), fields, context) };
    }),
    ...createSheetRecords(thread.sheets, context),
    { collection: 'changeLog', entity: createChangeLogEntry(createId(), change, context) },
  ];
}
