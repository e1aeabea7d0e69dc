import type { ChangeLogEntry, Membership } from '../../domain/entities';
import { useEntities, useSubmit } from '../sync';

interface ConflictNotice {
  hasConflict: boolean;
  dismissConflicts: () => void;
}

function isUnseenConflict(entry: ChangeLogEntry, { userId, conflictsSeenAt }: Membership): boolean {
  const isConflict = entry.kind === 'conflict' || entry.kind === 'editOrphaned';
  const involvesUser = entry.actorId === userId || entry.subjectId === userId;
  return isConflict && involvesUser && entry.at > conflictsSeenAt;
}

/** Whether the member won or lost a conflict that they have not reviewed on any device. */
export function useConflictNotice(membership: Membership): ConflictNotice {
  const submit = useSubmit(membership.threadId);
  const latestConflict = useEntities(membership.threadId, 'changeLog')
    .filter((entry) => isUnseenConflict(entry, membership))
    .at(-1);

  function dismissConflicts(): void {
    if (latestConflict)
      submit([{ type: 'saveMembership', fields: { conflictsSeenAt: latestConflict.at } }]);
  }

  return { hasConflict: latestConflict !== undefined, dismissConflicts };
}
