import { isLive, type EntityMap, type Sheet, type ThreadType } from '../../../src/domain/entities';
import { createId, getCellId, type RandomSource } from '../../../src/domain/ids';
import { serializeRuns } from '../../../src/domain/inlineContent';
import type { Operation } from '../../../src/domain/operations/operation';
import { createLineId, listLiveLineIds, type AxisName } from '../../../src/domain/sheetAxis';
import type { ThreadView } from '../../../src/sync/types';

export type EditContext = {
  view: ThreadView;
  userId: string;
  random: RandomSource;
  createToken(): string;
};

/** `replaced` is the text on screen that the operation overwrites. */
type Edit = { operation: Operation; replaced?: unknown };
type EditFactory = (context: EditContext) => Edit | undefined;

// Edits pick among the first few entities, so that devices often touch the same one.
const CONTENDED_COUNT = 2;

function pickItem<Item>(items: readonly Item[], random: RandomSource): Item | undefined {
  return items[random(Math.min(items.length, CONTENDED_COUNT))];
}

function editEntity<Name extends 'blocks' | 'tasks' | 'sheets' | 'messages' | 'cellComments'>(
  collection: Name,
  createEdit: (entity: EntityMap[Name], context: EditContext) => Edit | undefined,
): EditFactory {
  return (context) => {
    const entities = context.view.listEntities(collection).filter(isLive);
    const entity = pickItem(
      entities.sort((left, right) => (left.id < right.id ? -1 : 1)),
      context.random,
    );
    return entity && createEdit(entity, context);
  };
}

const createContent = ({ createToken }: EditContext) => serializeRuns([{ text: createToken() }]);

const pickLineId = (sheet: Sheet, axis: AxisName, random: RandomSource) =>
  pickItem(listLiveLineIds(axis, sheet[axis]), random)!;

const pickCellId = (sheet: Sheet, random: RandomSource) =>
  getCellId({
    sheetId: sheet.id,
    rowId: pickLineId(sheet, 'rows', random),
    columnId: pickLineId(sheet, 'columns', random),
  });

const pickAxis = (random: RandomSource): AxisName => (random(2) === 0 ? 'rows' : 'columns');

const COMMON_EDITS: EditFactory[] = [
  ({ random, createToken }) => ({
    operation: { type: 'sendMessage', id: createId(random), text: createToken(), mentionIds: [] },
  }),
  editEntity('messages', ({ id, authorId, text }, { userId }) =>
    authorId === userId ? { operation: { type: 'deleteMessage', id }, replaced: text } : undefined,
  ),
  ({ random }) => ({ operation: { type: 'renameThread', title: createId(random) } }),
  ({ random }) => ({ operation: { type: 'saveMembership', fields: { lastReadAt: random(1000) } } }),
];

const editBlockText = editEntity('blocks', ({ id, content }, context) => ({
  operation: { type: 'saveBlock', id, fields: { content: createContent(context) } },
  replaced: content,
}));

const BLOCK_EDITS: EditFactory[] = [
  editBlockText,
  editBlockText,
  editBlockText,
  (context) => ({
    operation: {
      type: 'saveBlock',
      id: createId(context.random),
      fields: { kind: 'paragraph', order: context.random(100), content: createContent(context) },
    },
  }),
  editEntity('blocks', ({ id }, { random }) => ({
    operation: { type: 'saveBlock', id, fields: { order: random(100) } },
  })),
  editEntity('blocks', ({ id }) => ({
    operation: { type: 'deleteEntity', collection: 'blocks', id },
  })),
  editEntity('blocks', ({ id: targetId }, { random, createToken }) => ({
    operation: {
      type: 'addComment',
      collection: 'blockComments',
      id: createId(random),
      targetId,
      body: createToken(),
      mentionIds: [],
    },
  })),
];

const editTaskText = editEntity('tasks', ({ id, text }, { createToken }) => ({
  operation: { type: 'saveTask', id, fields: { text: createToken() } },
  replaced: text,
}));

const TASK_EDITS: EditFactory[] = [
  editTaskText,
  editTaskText,
  ({ random, createToken }) => ({
    operation: {
      type: 'saveTask',
      id: createId(random),
      fields: { text: createToken(), order: random(100) },
    },
  }),
  editEntity('tasks', ({ id, done }) => ({
    operation: { type: 'saveTask', id, fields: { done: !done } },
  })),
  editEntity('tasks', ({ id }) => ({
    operation: { type: 'deleteEntity', collection: 'tasks', id },
  })),
];

const editCellText = editEntity('sheets', (sheet, { view, random, createToken }) => {
  const id = pickCellId(sheet, random);
  return {
    operation: { type: 'saveCell', id, fields: { raw: createToken() } },
    replaced: view.getEntity('cells', id)?.raw,
  };
});

const SHEET_EDITS: EditFactory[] = [
  editCellText,
  editCellText,
  editCellText,
  editEntity('sheets', (sheet, { random }) => ({
    operation: {
      type: 'saveCell',
      id: pickCellId(sheet, random),
      fields: { format: { bold: random(2) === 0 } },
    },
  })),
  editEntity('sheets', (sheet, { random }) => {
    const axis = pickAxis(random);
    const beforeId = pickLineId(sheet, axis, random);
    const lineIds = [createLineId(axis, random)];
    return { operation: { type: 'insertLines', id: sheet.id, axis, beforeId, lineIds } };
  }),
  editEntity('sheets', (sheet, { random }) => {
    const axis = pickAxis(random);
    const lineIds = [pickLineId(sheet, axis, random)];
    return { operation: { type: 'deleteLines', id: sheet.id, axis, lineIds } };
  }),
  editEntity('sheets', (sheet, { random, createToken }) => ({
    operation: {
      type: 'addComment',
      collection: 'cellComments',
      id: createId(random),
      targetId: pickCellId(sheet, random),
      body: createToken(),
      mentionIds: [],
    },
  })),
  editEntity('cellComments', ({ id }, { view, random }) => ({
    operation: {
      type: 'moveComment',
      collection: 'cellComments',
      id,
      targetId: pickCellId(view.listEntities('sheets')[0]!, random),
    },
  })),
  editEntity('cellComments', ({ id, resolved }) => ({
    operation: { type: 'resolveComment', collection: 'cellComments', id, resolved: !resolved },
  })),
];

const EDITS_BY_THREAD_TYPE: Record<ThreadType, EditFactory[]> = {
  document: [...COMMON_EDITS, ...BLOCK_EDITS],
  tasklist: [...COMMON_EDITS, ...TASK_EDITS],
  spreadsheet: [...COMMON_EDITS, ...SHEET_EDITS],
  chat: COMMON_EDITS,
};

/** A random edit of what the view shows; undefined if the chosen kind has nothing to edit. */
export function createRandomEdit(threadType: ThreadType, context: EditContext) {
  const factories = EDITS_BY_THREAD_TYPE[threadType];
  return factories[context.random(factories.length)]!(context);
}
