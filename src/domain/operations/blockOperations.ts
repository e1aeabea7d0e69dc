import { createChange, type Change, type ChangeKind } from '../changes';
import { createBlock, createContentMetadata, updateEntity } from '../createEntities';
import { isLive, type Block } from '../entities';
import type { BlockFields } from '../fields';
import { getPlainText } from '../inlineContent';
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

export function describeBlockChange(kind: ChangeKind, block: Block): Change {
  return createChange(kind, 'blocks', block.id, {
    excerpt: createExcerpt(getPlainText(block.content)),
  });
}

function listBlockChanges(block: Block, changedFields: Partial<BlockFields>): Change[] {
  // The editor reorders blocks as a side effect of typing, so a move alone is not history.
  if (isMoveOnly(changedFields)) return [];
  if (isEmpty(changedFields)) return [describeBlockChange('restored', block)];
  const isToggle = changedFields.checked !== undefined && changedFields.kind === undefined;
  const toggleKind = block.checked ? 'checked' : 'unchecked';
  return [describeBlockChange(isToggle ? toggleKind : 'edited', block)];
}

export function applySaveBlock(
  { id, fields, baseVersion }: OperationOf<'saveBlock'>,
  context: OperationContext,
): OperationResult {
  const block = context.getEntity('blocks', id);
  if (!block) {
    if (fields.kind === undefined || fields.order === undefined) return refuseOperation('notFound');
    const newBlock = createBlock(id, fields, context);
    // Writing a new paragraph groups with editing; the sheet's own entry covers an embed.
    const changes = fields.kind === 'sheetEmbed' ? [] : [describeBlockChange('edited', newBlock)];
    return writeEntity('blocks', newBlock, changes);
  }

  const changedFields = pickChangedFields(block, fields);
  const deletedAt = isMoveOnly(fields) ? block.deletedAt : null;
  if (isEmpty(changedFields) && (isLive(block) || deletedAt !== null)) return UNCHANGED;

  const hasNewText = changedFields.content !== undefined;
  const contentMetadata = hasNewText ? createContentMetadata(block.version + 1, context) : {};
  const conflicts = hasNewText
    ? listConflicts({ collection: 'blocks', entity: block }, baseVersion, context)
    : [];
  const savedBlock = updateEntity(
    block,
    { ...changedFields, ...contentMetadata, deletedAt },
    context,
  );
  return writeEntity('blocks', savedBlock, [
    ...listBlockChanges(savedBlock, changedFields),
    ...conflicts,
  ]);
}
