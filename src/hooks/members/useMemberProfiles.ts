import { useState } from 'react';

import type { Membership } from '../../domain/entities';
import { useEntities } from '../sync';

const PROFILE_FIELDS = ['userId', 'displayName', 'avatarUrl', 'removedAt'] as const;

function hasSameProfiles(left: readonly Membership[], right: readonly Membership[]): boolean {
  return (
    left.length === right.length &&
    left.every((member, index) =>
      PROFILE_FIELDS.every((key) => member[key] === right[index]?.[key]),
    )
  );
}

/**
 * Current and former members, for their names and avatars only. The list keeps its identity when
 * a read position changes, which happens after every message and every edit.
 */
export function useMemberProfiles(threadId: string): readonly Membership[] {
  const memberships = useEntities(threadId, 'memberships');
  const [profiles, setProfiles] = useState(memberships);
  if (!hasSameProfiles(profiles, memberships)) setProfiles(memberships);
  return profiles;
}
