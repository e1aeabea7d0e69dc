import { createChange, type Change } from '../changes';
import type { WriteContext } from '../createEntities';
import type { Block, Cell, Task } from '../entities';
import { EMPTY_CONTENT } from '../inlineContent';

export type TextRecord =
  | { collection: 'blocks'; entity: Block }
  | { collection: 'tasks'; entity: Task }
  | { collection: 'cells'; entity: Cell };

/** The value that a conflict or a deletion would lose; null when the entity has no text. */
function getTextValue({ collection, entity }: TextRecord): string | null {
  if (collection === 'blocks') return entity.content === EMPTY_CONTENT ? null : entity.content;
  return (collection === 'tasks' ? entity.text : entity.raw) || null;
}

export function listLostValues(record: TextRecord): Change['lostValues'] {
  const value = getTextValue(record);
  return value === null ? [] : [{ targetId: record.entity.id, value }];
}

/**
 * The conflict, if any, caused by replacing the text of `record`. A device never conflicts with
 * its own edits: it saw them, even before they were confirmed.
 */
export function listConflicts(
  record: TextRecord,
  baseVersion: number | undefined,
  context: WriteContext,
): Change[] {
  const { collection, entity } = record;
  const lostValues = listLostValues(record);
  const wasSeen =
    entity.contentVersion <= (baseVersion ?? 0) || entity.contentDeviceId === context.deviceId;
  if (wasSeen || lostValues.length === 0) return [];
  return [
    createChange('conflict', collection, entity.id, {
      subjectId: entity.contentUserId,
      lostValues,
    }),
  ];
}
