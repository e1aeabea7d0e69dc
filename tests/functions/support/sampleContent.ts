import { createId } from '../../../src/domain/ids';
import { serializeRuns } from '../../../src/domain/inlineContent';
import type { Operation } from '../../../src/domain/operations/operation';

/** One message, one block comment and one cell comment, each with `text`. */
export function listDiscussionOperations(text: string): Operation[] {
  const comment = { type: 'addComment', body: text, mentionIds: [] as string[] } as const;
  return [
    { type: 'sendMessage', id: createId(), text, mentionIds: [] },
    { ...comment, collection: 'blockComments', id: createId(), targetId: createId() },
    { ...comment, collection: 'cellComments', id: createId(), targetId: `${createId()}-A1` },
  ];
}

/** One block, and one sheet with a cell. */
export function listDocumentOperations(text: string): Operation[] {
  const sheetId = createId();
  const content = serializeRuns([{ text }]);
  return [
    { type: 'saveBlock', id: createId(), fields: { kind: 'paragraph', order: 1, content } },
    { type: 'saveSheet', id: sheetId, fields: { name: 'Costs', order: 1 } },
    { type: 'saveCell', id: `${sheetId}-A1`, fields: { raw: text } },
  ];
}
