import type { Change, ChangeKind } from '../../../src/domain/changes';
import { createChangeLogEntry, type WriteContext } from '../../../src/domain/createEntities';
import type { ChangeLogEntry } from '../../../src/domain/entities';
import { parseCellId } from '../../../src/domain/ids';

const GROUP_INTERVAL_MS = 5 * 60_000;
// Enough to count a target once while someone keeps editing it.
const MAX_TARGET_ID_COUNT = 100;
// In UTF-16 code units; an entry stays under Firestore's 1 MiB for a document.
const MAX_GROUP_LOST_LENGTH = 200_000;

/** Kinds whose entry keeps growing over consecutive batches. They carry no lost values. */
const CONTINUING_KINDS: readonly ChangeKind[] = [
  'edited',
  'added',
  'moved',
  'formatted',
  'threadRenamed',
];
/** Kinds that share an entry within one batch, such as clearing all finished tasks. */
const BATCH_KINDS: readonly ChangeKind[] = [
  'checked',
  'unchecked',
  'deleted',
  'restored',
  'noteChanged',
];

/** The entry that this device's next edits may extend, without its text. */
export type OpenGroup = Pick<ChangeLogEntry, 'id' | 'version' | 'count' | 'at'> & {
  key: string;
  targetIds: string[];
};

export type TimedChange = { change: Change; context: WriteContext };

/** Changes with the same key can share an entry; null if the change always gets its own. */
function getGroupKey({ kind, targetCollection, targetId }: Change): string | null {
  const isGroupable = CONTINUING_KINDS.includes(kind) || BATCH_KINDS.includes(kind);
  if (!isGroupable || targetCollection === 'sheets') return null;
  const sheetId = targetCollection === 'cells' ? parseCellId(targetId).sheetId : '';
  return `${kind}/${targetCollection}/${sheetId}`;
}

function getLostLength({ lostValues }: Change): number {
  return lostValues.reduce((length, { value }) => length + value.length, 0);
}

function addTarget(group: OpenGroup, targetId: string, at: number): OpenGroup {
  const otherIds = group.targetIds.filter((id) => id !== targetId);
  const isNewTarget = otherIds.length === group.targetIds.length;
  return {
    ...group,
    at,
    count: group.count + Number(isNewTarget),
    targetIds: [...otherIds, targetId].slice(-MAX_TARGET_ID_COUNT),
  };
}

/** Turns a batch's changes into change log entries, grouping one person's consecutive edits. */
export function createChangeLogEntries(
  changes: readonly TimedChange[],
  previousGroup: OpenGroup | null,
  createEntryId: () => string,
): { entries: ChangeLogEntry[]; openGroup: OpenGroup | null } {
  const entries = new Map<string, ChangeLogEntry>();
  const groups = new Map<string, OpenGroup>();
  let openGroup = previousGroup;
  if (previousGroup) {
    groups.set(previousGroup.key, { ...previousGroup, version: previousGroup.version + 1 });
  }

  function findGroup(key: string, change: Change, now: number): OpenGroup | undefined {
    const group = groups.get(key);
    if (!group || now - group.at > GROUP_INTERVAL_MS) return undefined;
    const entry = entries.get(group.id);
    const lostLength = getLostLength(change) + (entry ? getLostLength(entry) : 0);
    return lostLength <= MAX_GROUP_LOST_LENGTH ? group : undefined;
  }

  for (const { change, context } of changes) {
    const key = getGroupKey(change);
    if (key === null) {
      const entry = createChangeLogEntry(createEntryId(), change, context);
      entries.set(entry.id, entry);
      continue;
    }
    const group = addTarget(
      findGroup(key, change, context.now) ?? {
        key,
        id: createEntryId(),
        version: 1,
        count: 0,
        at: context.now,
        targetIds: [],
      },
      change.targetId,
      context.now,
    );
    groups.set(key, group);
    if (CONTINUING_KINDS.includes(change.kind)) openGroup = group;
    entries.set(group.id, {
      ...createChangeLogEntry(group.id, change, context),
      version: group.version,
      count: group.count,
      lostValues: [...(entries.get(group.id)?.lostValues ?? []), ...change.lostValues],
    });
  }
  return { entries: [...entries.values()], openGroup };
}
