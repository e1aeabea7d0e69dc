import { serializeRuns } from '../../src/domain/inlineContent';
import type { OperationOf } from '../../src/domain/operations/operation';
import type { TestDevice } from '../support/syncFixture';

// Shorthands for the operations that the sync tests submit.

export const writeBlock = (id: string, text: string): OperationOf<'saveBlock'> => ({
  type: 'saveBlock',
  id,
  fields: { content: serializeRuns([{ text }]) },
});

export const addBlock = (id: string, text: string): OperationOf<'saveBlock'> => ({
  type: 'saveBlock',
  id,
  fields: { ...writeBlock(id, text).fields, kind: 'paragraph', order: 1 },
});

export const saveTask = (
  id: string,
  fields: OperationOf<'saveTask'>['fields'],
): OperationOf<'saveTask'> => ({ type: 'saveTask', id, fields });

export const sendMessage = (id: string, text = id): OperationOf<'sendMessage'> => ({
  type: 'sendMessage',
  id,
  text,
  mentionIds: [],
});

export const getInboxItem = ({ client }: TestDevice, threadId: string) =>
  client.inbox.getState().itemsById.get(threadId);

export const getPendingCount = ({ client }: TestDevice) => client.status.getState().pendingCount;
