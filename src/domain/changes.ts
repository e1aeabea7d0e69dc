import type { CollectionName, Role } from './entities';

export type ChangeKind =
  | 'threadCreated'
  | 'threadImported'
  | 'threadRenamed'
  | 'threadRestored'
  | 'memberJoined'
  | 'memberLeft'
  | 'memberRemoved'
  | 'roleChanged'
  // The target is a block, cell, task or sheet.
  | 'added'
  | 'edited'
  | 'moved'
  | 'deleted'
  | 'restored'
  // The target is a block or a task.
  | 'checked'
  | 'unchecked'
  // The target is a task.
  | 'assigned'
  | 'dueDateChanged'
  // The target is a cell.
  | 'formatted'
  | 'noteChanged'
  // The target is a sheet.
  | 'renamed'
  | 'rowsInserted'
  | 'rowsDeleted'
  | 'columnsInserted'
  | 'columnsDeleted'
  // The target is a comment. These entries hold none of its text.
  | 'commented'
  | 'commentResolved'
  | 'commentReopened'
  /** The actor overwrote text by `subjectId` that they had not seen. */
  | 'conflict'
  /** The actor's edit arrived after its row, column or sheet was deleted. */
  | 'editOrphaned';

/**
 * Text that is no longer shown: a block's `content`, a task's `text` or a cell's `raw`. In a
 * `noteChanged` change it is the cell's `note`.
 */
export type LostValue = { targetId: string; value: string };

/** What an operation did, as data, so that each device words it in its own language. */
export type Change = {
  kind: ChangeKind;
  targetCollection: CollectionName;
  targetId: string;
  /** The start of the target's text or name; empty for a cell. */
  excerpt: string;
  /** The other person: the member affected, the assignee or the author of the losing text. */
  subjectId: string | null;
  role: Role | null;
  /** The rows or columns that were inserted or deleted. */
  lineIds: string[];
  lostValues: LostValue[];
};

export function createChange(
  kind: ChangeKind,
  targetCollection: CollectionName,
  targetId: string,
  details: Partial<Change> = {},
): Change {
  return {
    kind,
    targetCollection,
    targetId,
    excerpt: '',
    subjectId: null,
    role: null,
    lineIds: [],
    lostValues: [],
    ...details,
  };
}
