import type { ThreadType } from './entities';
import { createId, type RandomSource } from './ids';
import type { Operation } from './operations/operation';
import { getInitialOrder } from './order';

const FIRST_SHEET_NAME = 'Sheet1';

/** The operations that create a thread with the content that an empty one starts with. */
export function listNewThreadOperations(
  threadType: ThreadType,
  title: string,
  random?: RandomSource,
): Operation[] {
  const creation: Operation = { type: 'createThread', threadType, title };
  if (threadType !== 'spreadsheet') return [creation];
  const fields = { name: FIRST_SHEET_NAME, order: getInitialOrder(0) };
  return [creation, { type: 'saveSheet', id: createId(random), fields }];
}
