import type { Membership, Role } from './entities';

export type Permission = 'comment' | 'edit' | 'manage';

const PERMISSIONS_BY_ROLE: Record<Role, readonly Permission[]> = {
  owner: ['comment', 'edit', 'manage'],
  editor: ['comment', 'edit'],
  commenter: ['comment'],
};

/** False once the member has left or been removed, and while the thread is in Trash. */
export function isActiveMember(membership: Membership | undefined): membership is Membership {
  return membership?.removedAt === null && membership.deletedAt === null;
}

export function hasPermission(membership: Membership | undefined, permission: Permission): boolean {
  return isActiveMember(membership) && PERMISSIONS_BY_ROLE[membership.role].includes(permission);
}
