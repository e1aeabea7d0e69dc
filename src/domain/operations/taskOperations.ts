import { createChange, type Change, type ChangeKind } from '../changes';
import { createContentMetadata, createMetadata, updateEntity } from '../createEntities';
import type { Task } from '../entities';
import type { TaskFields } from '../fields';
import { createExcerpt } from '../text';
import { listConflicts } from './conflicts';
import type { OperationOf } from './operation';
import {
  isEmpty,
  isMoveOnly,
  pickChangedFields,
  refuseOperation,
  UNCHANGED,
  writeEntity,
  type OperationContext,
  type OperationResult,
} from './result';

export function describeTaskChange(kind: ChangeKind, task: Task): Change {
  return createChange(kind, 'tasks', task.id, {
    excerpt: createExcerpt(task.text),
    subjectId: kind === 'assigned' ? task.assigneeId : null,
  });
}

function listChangeKinds(changedFields: Partial<TaskFields>): ChangeKind[] {
  if (isEmpty(changedFields)) return ['restored'];
  if (isMoveOnly(changedFields)) return ['moved'];
  const { text, assigneeId, dueDate, done } = changedFields;
  const kinds: ChangeKind[] = [];
  if (text !== undefined) kinds.push('edited');
  if (assigneeId !== undefined) kinds.push('assigned');
  if (dueDate !== undefined) kinds.push('dueDateChanged');
  if (done !== undefined) kinds.push(done ? 'checked' : 'unchecked');
  return kinds;
}

function getCompletion(
  done: boolean,
  context: OperationContext,
): Pick<Task, 'done' | 'doneBy' | 'doneAt'> {
  return { done, doneBy: done ? context.userId : null, doneAt: done ? context.now : null };
}

function addTask(
  id: string,
  fields: Partial<TaskFields>,
  context: OperationContext,
): OperationResult {
  const { text, order, done = false, assigneeId = null, dueDate = null } = fields;
  if (text === undefined || order === undefined) return refuseOperation('notFound');
  const task: Task = {
    ...createMetadata(id, context),
    ...createContentMetadata(1, context),
    ...getCompletion(done, context),
    text,
    order,
    assigneeId,
    dueDate,
  };
  const kinds: ChangeKind[] = assigneeId === null ? ['added'] : ['added', 'assigned'];
  return writeEntity(
    'tasks',
    task,
    kinds.map((kind) => describeTaskChange(kind, task)),
  );
}

export function applySaveTask(
  { id, fields, baseVersion }: OperationOf<'saveTask'>,
  context: OperationContext,
): OperationResult {
  const task = context.getEntity('tasks', id);
  if (!task) return addTask(id, fields, context);

  const changedFields = pickChangedFields(task, fields);
  const deletedAt = isMoveOnly(fields) ? task.deletedAt : null;
  // The last write wins even between two checks, so that `doneBy` is that writer.
  if (fields.done && task.doneBy !== context.userId) changedFields.done = true;
  if (isEmpty(changedFields) && deletedAt === task.deletedAt) return UNCHANGED;

  const hasNewText = changedFields.text !== undefined;
  const contentMetadata = hasNewText ? createContentMetadata(task.version + 1, context) : {};
  const completion =
    changedFields.done === undefined ? {} : getCompletion(changedFields.done, context);
  const conflicts = hasNewText
    ? listConflicts({ collection: 'tasks', entity: task }, baseVersion, context)
    : [];
  const savedTask = updateEntity(
    task,
    { ...changedFields, ...contentMetadata, ...completion, deletedAt },
    context,
  );
  return writeEntity('tasks', savedTask, [
    ...listChangeKinds(changedFields).map((kind) => describeTaskChange(kind, savedTask)),
    ...conflicts,
  ]);
}
